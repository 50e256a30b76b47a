import {StyleSheet, View} from 'react-native';
import {useDateFormat} from '../../contexts/TodayContext';
import {spacing} from '../../styles/theme';
import {joinDetails} from '../../utils/joinDetails';
import type {DayRow} from './timelineRows';
import {TotalLine} from './TotalLine';

export const DAY_MARGIN_WIDTH = 184;

interface DayHeadingProps extends DayRow {
  /** Shows the heading beside the day's first card instead of above it. */
  isInMargin: boolean;
}

export function DayHeading({date, total, isInMargin}: DayHeadingProps) {
  const {formatRelativeDate, formatPattern} = useDateFormat();
  const weekday = formatPattern(date, 'weekday');
  return (
    <View style={styles.row}>
      <TotalLine
        role="heading"
        label={joinDetails(formatRelativeDate(date), weekday)}
        total={total}
        color={isInMargin ? 'text' : 'textSecondary'}
        style={isInMargin && styles.marginHeading}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  marginHeading: {
    position: 'absolute',
    top: spacing.xxl + spacing.xs,
    left: spacing.xl,
    width: DAY_MARGIN_WIDTH - spacing.xxl,
    flexDirection: 'column',
    flexWrap: 'nowrap',
  },
});
