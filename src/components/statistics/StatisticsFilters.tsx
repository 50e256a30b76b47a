import {EXPENSE_KINDS, PERIODS} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getStatusOptions} from '../../i18n/labels';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import type {StatisticsSelection} from '../../types/statistics';
import {Chip} from '../common/Chip';
import {ChipBar} from '../common/ChipBar';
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
      <ChipBar>
        <View
          role="radiogroup"
          aria-label={t('expense.fields.kind')}
          style={styles.kinds}>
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
            ...getStatusOptions(t),
          ]}
          value={selection.status ?? null}
          onSelect={status =>
            onChange(status ? {kind: 'business', status} : {status: undefined})
          }
        />
      </ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({
  kinds: {flexDirection: 'row', gap: spacing.xs},
});
