import type {NavigatorScreenParams} from '@react-navigation/native';
import type {RecordKey} from '@tallygoose/core';
import type {TimelineSelection} from './timeline';

export type LedgerTabParamList = {
  Chat: undefined;
  Timeline: {selection?: TimelineSelection} | undefined;
  Statistics: undefined;
  Reimbursement: undefined;
};

export type LedgerTabName = keyof LedgerTabParamList;

/** Opens Expense detail at its comments. `composer` also focuses the input. */
export type DetailFocus = 'comments' | 'composer';

export interface ExpenseDetailParams {
  expenseKey: RecordKey;
  focus?: DetailFocus;
}

export type RootStackParamList = {
  LedgerList: undefined;
  Ledger: {ledgerId: string} & Partial<
    NavigatorScreenParams<LedgerTabParamList>
  >;
  ExpenseDetail: ExpenseDetailParams;
  Sharing: {ledgerId: string};
  Join: {link: string} | undefined;
  UnsentChanges: undefined;
  Settings: undefined;
  Pro: undefined;
  PrivacyPolicy: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
