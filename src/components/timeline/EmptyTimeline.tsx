import {useTranslation} from 'react-i18next';
import {useLedger, useLedgers} from '../../contexts/LedgerContext';
import type {TimelineView} from '../../types/timeline';
import {canEditExpenses} from '../../utils/canEditExpenses';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';

const CAUSE_ICONS = {
  search: 'search',
  selection: 'filter',
  family: 'users',
  tag: 'tag',
  ledger: 'layers',
} as const;

interface EmptyTimelineProps {
  view: TimelineView;
  hasSelection: boolean;
  onChangeView(changes: Partial<TimelineView>): void;
  onOpenChat(): void;
}

function getCause(view: TimelineView, hasSelection: boolean) {
  if (view.searchText) {
    return 'search';
  }
  if (hasSelection) {
    return 'selection';
  }
  if (view.isFamily) {
    return 'family';
  }
  return view.tag ? 'tag' : 'ledger';
}

export function EmptyTimeline({
  view,
  hasSelection,
  onChangeView,
  onOpenChat,
}: EmptyTimelineProps) {
  const {t} = useTranslation();
  const canRecord = canEditExpenses(useLedger());
  const hasOtherLedgers = useLedgers().length > 1 && view.ledgerId !== null;
  const cause = getCause(view, hasSelection);
  const canWidenSearch =
    hasOtherLedgers || view.isFamily || view.tag !== undefined;
  return (
    <EmptyState
      icon={CAUSE_ICONS[cause]}
      title={t(`timeline.empty.${cause}.title`)}
      message={t(`timeline.empty.${cause}.message`)}>
      {cause === 'ledger' && canRecord && (
        <Button label={t('timeline.recordExpense')} onPress={onOpenChat} />
      )}
      {cause === 'search' && canWidenSearch && (
        <Button
          variant="secondary"
          label={t('timeline.searchAllLedgers')}
          onPress={() =>
            onChangeView({ledgerId: null, isFamily: undefined, tag: undefined})
          }
        />
      )}
    </EmptyState>
  );
}
