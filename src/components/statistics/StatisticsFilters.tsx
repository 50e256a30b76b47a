import {EXPENSE_KINDS, PERIODS, REIMBURSEMENT_STATUSES} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../styles/layout';
import type {StatisticsSelection} from '../../types/statistics';
import {Chip} from '../common/Chip';
import {FilterChip} from '../common/FilterChip';
import {SegmentedControl} from '../common/SegmentedControl';

interface StatisticsFiltersProps {
  selection: StatisticsSelection;
  onChange(changes: Partial<StatisticsSelection>): void;
}

/** Only business expenses have a status, so each of the two filters adjusts the other. */
export function StatisticsFilters({
  selection,
  onChange,
}: StatisticsFiltersProps) {
  const {t} = useTranslation();
  return (
    <View style={layout.stack}>
      <SegmentedControl
        label={t('statistics.period')}
        options={PERIODS.map(period => ({
          value: period,
          label: t(`statistics.periods.${period}`),
        }))}
        value={selection.period}
        onChange={period => onChange({period})}
      />
      <View style={layout.wrap}>
        <View
          role="radiogroup"
          aria-label={t('expense.fields.kind')}
          style={[layout.wrap, layout.shrink]}>
          {[undefined, ...EXPENSE_KINDS].map(kind => (
            <Chip
              key={String(kind)}
              role="radio"
              label={t(kind ? `expense.kinds.${kind}` : 'common.all')}
              isSelected={kind === selection.kind}
              onPress={() =>
                onChange({
                  kind,
                  status: kind === 'business' ? selection.status : undefined,
                })
              }
            />
          ))}
        </View>
        <FilterChip
          title={t('statistics.status')}
          options={[
            {value: null, label: t('statistics.anyStatus')},
            ...REIMBURSEMENT_STATUSES.map(status => ({
              value: status,
              label: t(`expense.statuses.${status}`),
            })),
          ]}
          value={selection.status ?? null}
          onSelect={status =>
            onChange(status ? {kind: 'business', status} : {status: undefined})
          }
        />
      </View>
    </View>
  );
}
