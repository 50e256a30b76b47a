import {useLedgers} from '../contexts/LedgerContext';
import {useCommentDraft} from '../hooks/useCommentDraft';
import {useExpenseActions} from '../hooks/useExpenseActions';
import {useReactionActions} from '../hooks/useReactionActions';
import {ExpenseDetailScreen} from '../screens/ExpenseDetailScreen';
import {MissingExpenseScreen} from '../screens/MissingExpenseScreen';
import {useGetExpenseQuery} from '../store/expenseEndpoints';
import {useListTagsQuery} from '../store/tagEndpoints';
import type {ExpenseDetailParams} from '../types/routes';
import {SyncBadgeContainer} from './SyncBadgeContainer';

export function ExpenseDetailContainer({
  expenseKey,
  focus,
  onClose,
}: ExpenseDetailParams & {onClose(): void}) {
  const ledger = useLedgers().find(({id}) => id === expenseKey.ledgerId);
  const query = useGetExpenseQuery(expenseKey);
  const {data: availableTags = []} = useListTagsQuery([expenseKey.ledgerId]);
  const actions = useExpenseActions(expenseKey);
  const reactionActions = useReactionActions();
  const commentDraft = useCommentDraft(expenseKey);
  const entry = query.currentData;

  if (!ledger || !entry || commentDraft.isLoading) {
    return (
      <MissingExpenseScreen
        missingRecord={
          !ledger ? 'ledger' : entry === null ? 'expense' : undefined
        }
        query={query}
        onClose={onClose}
      />
    );
  }
  return (
    <ExpenseDetailScreen
      key={entry.id}
      entry={entry}
      ledger={ledger}
      focus={focus}
      availableTags={availableTags}
      syncBadge={<SyncBadgeContainer expenseKey={expenseKey} />}
      actions={actions}
      reactionActions={reactionActions}
      initialDraft={commentDraft.initialDraft}
      onChangeDraft={commentDraft.saveDraft}
      onClose={onClose}
    />
  );
}
