import {
  addPeriods,
  EXPENSE_KINDS,
  formatCny,
  getAbsoluteAmount,
  getPeriodRange,
  isNegativeAmount,
  type LocalDate,
  negateAmount,
  sumAmounts,
} from '@tallygoose/core';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDateFormat} from '../../contexts/TodayContext';
import type {DateFormat} from '../../i18n/dateFormat';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import type {Statistics, StatisticsSelection} from '../../types/statistics';
import {AppText} from '../common/AppText';
import {HeaderButton} from '../common/ScreenHeader';
import {SummaryCard, SummaryFigure} from '../common/SummaryCard';

const MIN_CHANGE_WIDTH = 96;

function formatPeriod(
  {formatPattern, formatDateRange}: DateFormat,
  {period, date}: StatisticsSelection,
): string {
  if (period === 'day' || period === 'week') {
    return formatDateRange(getPeriodRange(date, period));
  }
  return formatPattern(date, period === 'month' ? 'monthWithYear' : 'year');
}

function describeChange(
  t: TFunction,
  {selection, total, previousTotal}: Statistics,
): string {
  // The change from an empty period would only repeat the total.
  if (previousTotal === '0.00') {
    return '';
  }
  const baseline = t(`statistics.baselines.${selection.period}`);
  if (total === previousTotal) {
    return t('statistics.unchanged', {baseline});
  }
  const change = sumAmounts([total, negateAmount(previousTotal)]);
  const amount = formatCny(getAbsoluteAmount(change));
  return t(
    isNegativeAmount(change) ? 'statistics.decrease' : 'statistics.increase',
    {amount, baseline},
  );
}

interface PeriodSummaryProps {
  statistics: Statistics;
  onChangeDate(date: LocalDate): void;
}

export function PeriodSummary({statistics, onChangeDate}: PeriodSummaryProps) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const dateFormat = useDateFormat();
  const {selection, total, kindTotals} = statistics;
  const {period, date} = selection;
  return (
    <SummaryCard>
      <View style={styles.stepper}>
        <HeaderButton
          isRepeatable
          icon="chevron-left"
          label={t(`statistics.previous.${period}`)}
          onPress={() => onChangeDate(addPeriods(date, period, -1))}
        />
        <AppText
          aria-live="polite"
          variant="bodyStrong"
          color="onPrimary"
          align="center"
          style={layout.fill}>
          {formatPeriod(dateFormat, selection)}
        </AppText>
        <HeaderButton
          isRepeatable
          icon="chevron-right"
          label={t(`statistics.next.${period}`)}
          onPress={() => onChangeDate(addPeriods(date, period, 1))}
        />
      </View>
      <SummaryFigure
        isPrimary
        label={t('statistics.total')}
        value={formatCny(total)}
      />
      <AppText
        variant="caption"
        color="onPrimary"
        align="right"
        style={[styles.change, {flexBasis: MIN_CHANGE_WIDTH * fontScale}]}>
        {describeChange(t, statistics)}
      </AppText>
      <View style={styles.kindTotals}>
        {EXPENSE_KINDS.map(kind => (
          <AppText key={kind} isTabular variant="detail" color="onPrimary">
            {`${t(`expense.kinds.${kind}`)} ${formatCny(kindTotals[kind])}`}
          </AppText>
        ))}
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    width: '100%',
    margin: -spacing.md,
    marginBottom: -spacing.sm,
  },
  change: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'flex-end',
    paddingBottom: spacing.xs,
  },
  kindTotals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    width: '100%',
  },
});
