import {useLedgers} from '../contexts/LedgerContext';
import {useCommentDraft} from '../hooks/useCommentDraft';
import {useExpenseActions} from '../hooks/useExpenseActions';
import {useExpenseEntry} from '../hooks/useExpenseEntry';
import {useHasSyncBacklog} from '../hooks/useHasSyncBacklog';
import {useReactionActions} from '../hooks/useReactionActions';
import {ExpenseDetailScreen} from '../screens/ExpenseDetailScreen';
import {MissingExpenseScreen} from '../screens/MissingExpenseScreen';
import {useListTagsQuery} from '../store/tagEndpoints';
import type {ExpenseDetailParams} from '../types/routes';
import {SyncBadgeContainer} from './SyncBadgeContainer';

export function ExpenseDetailContainer({
  expenseKey,
  focus,
  onClose,
}: ExpenseDetailParams & {onClose(): void}) {
  const ledger = useLedgers().find(({id}) => id === expenseKey.ledgerId);
  const {entry, query} = useExpenseEntry(expenseKey);
  const {data: availableTags = []} = useListTagsQuery([expenseKey.ledgerId]);
  const actions = useExpenseActions(expenseKey);
  const reactionActions = useReactionActions();
  const hasSyncBacklog = useHasSyncBacklog();
  const commentDraft = useCommentDraft(expenseKey);

  if (!ledger || !entry) {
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
      syncBadge={
        hasSyncBacklog && <SyncBadgeContainer expenseKey={expenseKey} />
      }
      actions={actions}
      reactionActions={reactionActions}
      initialDraft={commentDraft.initialDraft}
      onChangeDraft={commentDraft.saveDraft}
      onClose={onClose}
    />
  );
}
