import type {NavigatorScreenParams} from '@react-navigation/native';
import type {RecordKey} from '@tallygoose/core';

export type LedgerTabParamList = {
  Chat: undefined;
};

export type LedgerTabName = keyof LedgerTabParamList;

export type RootStackParamList = {
  LedgerList: undefined;
  Ledger: {ledgerId: string} & Partial<
    NavigatorScreenParams<LedgerTabParamList>
  >;
  ExpenseDetail: RecordKey;
  Settings: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
