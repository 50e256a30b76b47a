import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {QueryState, type QueryStatus} from '../components/common/QueryState';
import {Screen} from '../components/common/Screen';
import {LedgerSelectorHeader} from '../components/ledger/LedgerSelectorHeader';
import {
  ClaimActions,
  type ClaimActionsProps,
} from '../components/reimbursement/ClaimActions';
import {ClaimFilters} from '../components/reimbursement/ClaimFilters';
import {ClaimList} from '../components/reimbursement/ClaimList';
import {ClaimOptions} from '../components/reimbursement/ClaimOptions';
import {CoverageSummary} from '../components/reimbursement/CoverageSummary';
import {EmptyClaim} from '../components/reimbursement/EmptyClaim';
import {useLedger} from '../contexts/LedgerContext';
import {layout} from '../styles/layout';
import {spacing} from '../styles/theme';
import type {ClaimCursor, ClaimDetails, ClaimExpense} from '../types/claim';
import type {Page} from '../types/page';

interface ReimbursementScreenProps extends ClaimActionsProps {
  pages: Page<ClaimExpense, ClaimCursor>[] | undefined;
  details: ClaimDetails | undefined;
  availableTags: string[];
  query: QueryStatus;
  /** Shown while nothing is pending. */
  submittedClaim: ReactNode;
  onLoadMore(): void;
  onSaveDetails(details: ClaimDetails): Promise<boolean>;
  onOpenChat(): void;
}

export function ReimbursementScreen({
  pages,
  details,
  availableTags,
  query,
  submittedClaim,
  onLoadMore,
  onSaveDetails,
  onOpenChat,
  ...actionProps
}: ReimbursementScreenProps) {
  const {t} = useTranslation();
  const ledger = useLedger();
  const {controls, summary, exportControls} = actionProps;
  const hasExpenses = Boolean(pages?.[0]?.items.length);
  return (
    <Screen>
      <LedgerSelectorHeader
        title={t('common.tabs.Reimbursement')}
        options={[
          {value: null, label: t('reimbursement.allLedgers')},
          {value: ledger.id, label: ledger.name},
        ]}
        value={controls.view.ledgerId}
        onSelect={ledgerId => controls.changeView({ledgerId})}
      />
      {!pages || !details || query.isError ? (
        <QueryState query={query} />
      ) : (
        <ClaimList
          pages={pages}
          controls={controls}
          header={
            <>
              <CoverageSummary summary={summary} />
              <View style={[layout.column, styles.controls]}>
                <ClaimFilters
                  controls={controls}
                  availableTags={availableTags}
                />
                <ClaimOptions
                  details={details}
                  hasExpenses={hasExpenses}
                  onSave={onSaveDetails}
                />
                {!hasExpenses &&
                  controls.view.status === 'pending' &&
                  submittedClaim}
              </View>
            </>
          }
          emptyState={
            <EmptyClaim controls={controls} onOpenChat={onOpenChat} />
          }
          onLoadMore={onLoadMore}
        />
      )}
      {((hasExpenses && !query.isError) || exportControls.state) && (
        <ClaimActions {...actionProps} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
