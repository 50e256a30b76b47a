import {useTranslation} from 'react-i18next';
import {useLedgers} from '../../contexts/LedgerContext';
import {getMemberName, getStatusOptions, getTagLabel} from '../../i18n/labels';
import type {ClaimControls} from '../../types/claim';
import {ChipBar} from '../common/ChipBar';
import {FilterChip} from '../common/FilterChip';
import {DateRangeChip} from './DateRangeChip';

interface ClaimFiltersProps {
  controls: ClaimControls;
  availableTags: string[];
}

export function ClaimFilters({controls, availableTags}: ClaimFiltersProps) {
  const {t} = useTranslation();
  const {view, ledgers, changeView} = controls;
  // A chosen tag or member stays an option after a change of ledgers, so that no condition is hidden.
  const tags = new Set(availableTags.concat(view.tag ?? []));
  const memberNames = new Map(
    useLedgers().flatMap(ledger =>
      ledger.participants
        .filter(({id}) => ledgers.includes(ledger) || id === view.authorId)
        .map(({id}) => [id, getMemberName(t, ledger, id)] as const),
    ),
  );
  return (
    <ChipBar>
      <DateRangeChip
        value={view.dateRange}
        onChange={dateRange => changeView({dateRange})}
      />
      <FilterChip
        title={t('reimbursement.filters.status')}
        options={getStatusOptions(t)}
        value={view.status}
        onSelect={status => changeView({status})}
      />
      <FilterChip
        title={t('reimbursement.filters.tag')}
        options={[
          {value: null, label: t('reimbursement.filters.allTags')},
          ...Array.from(tags, value => ({value, label: getTagLabel(t, value)})),
        ]}
        value={view.tag ?? null}
        onSelect={tag => changeView({tag: tag ?? undefined})}
      />
      {memberNames.size > 1 && (
        <FilterChip
          title={t('reimbursement.filters.author')}
          options={[
            {value: null, label: t('reimbursement.filters.allAuthors')},
            ...Array.from(memberNames, ([value, label]) => ({value, label})),
          ]}
          value={view.authorId ?? null}
          onSelect={authorId => changeView({authorId: authorId ?? undefined})}
        />
      )}
    </ChipBar>
  );
}
