import {formatCny, type Period} from '@tallygoose/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDateFormat} from '../../contexts/TodayContext';
import type {DateFormat} from '../../i18n/dateFormat';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import type {Statistics} from '../../types/statistics';
import {joinDetails} from '../../utils/joinDetails';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Stepper} from '../common/Stepper';
import {TrendChart} from './TrendChart';
import type {ChartBar} from './TrendPlot';

const AXIS_LABEL_INTERVALS: Record<Period, number> = {
  day: 6,
  week: 1,
  month: 7,
  year: 2,
};

function formatBarStart(
  {formatDate, formatPattern}: DateFormat,
  period: Period,
  start: string,
) {
  switch (period) {
    case 'day':
      return {name: start, axisLabel: start};
    case 'week':
      return {
        name: formatDate(start),
        axisLabel: formatPattern(start, 'weekday'),
      };
    case 'month':
      return {
        name: formatDate(start),
        axisLabel: formatPattern(start, 'dayOfMonth'),
      };
    case 'year':
      return {
        name: formatPattern(start, 'month'),
        axisLabel: formatPattern(start, 'shortMonth'),
      };
  }
}

export function TrendCard({
  statistics: {selection, bars, dailyAverage},
}: {
  statistics: Statistics;
}) {
  const {t} = useTranslation();
  const dateFormat = useDateFormat();
  const [tapped, setTapped] = useState<{period: Period; start?: string}>();
  const {period} = selection;

  const chartBars = bars.map(({start, total}, index): ChartBar => {
    const {name, axisLabel} = formatBarStart(dateFormat, period, start);
    return {
      value: Number(total),
      label: joinDetails(name, formatCny(total)),
      axisLabel: index % AXIS_LABEL_INTERVALS[period] === 0 ? axisLabel : null,
    };
  });

  // Until a bar is tapped, the value of the tallest one gives the chart its scale.
  const values = chartBars.map(bar => Math.abs(bar.value));
  const tappedIndex = bars.findIndex(
    bar => period === tapped?.period && bar.start === tapped.start,
  );
  const selectedIndex =
    tappedIndex < 0 ? values.indexOf(Math.max(...values)) : tappedIndex;
  const selectBar = (index: number) =>
    setTapped({period, start: bars[index]?.start});

  return (
    <Card>
      <View style={layout.wrap}>
        <AppText role="heading" variant="subheading" style={layout.grow}>
          {t('statistics.trend')}
        </AppText>
        {period !== 'day' && (
          <AppText variant="caption" color="textSecondary">
            {t('statistics.dailyAverage', {amount: formatCny(dailyAverage)})}
          </AppText>
        )}
      </View>
      <TrendChart
        bars={chartBars}
        selectedIndex={selectedIndex}
        onSelect={selectBar}
      />
      <View style={styles.stepper}>
        <Stepper
          label={chartBars[selectedIndex]?.label ?? ''}
          previousLabel={t('statistics.previousBar')}
          nextLabel={t('statistics.nextBar')}
          index={selectedIndex}
          itemCount={bars.length}
          onChangeIndex={selectBar}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The card's padding belongs to the touch targets.
  stepper: {margin: -spacing.md, marginTop: -spacing.sm},
});
