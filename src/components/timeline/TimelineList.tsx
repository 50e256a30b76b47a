import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactNode, useMemo, useRef} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useDateFormat} from '../../contexts/TodayContext';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import type {ExpenseEntry, TimelinePage} from '../../types/timeline';
import {joinDetails} from '../../utils/joinDetails';
import {
  createTimelineRows,
  type DayRow,
  getRowKey,
  type TimelineRow,
} from './timelineRows';
import {TotalLine} from './TotalLine';

/** At the top of the list a new expense is shown; further down, the visible cards stay in position. */
const SCROLL_ANCHORING = {autoscrollToTopThreshold: spacing.xxl};

function DayHeading({date, total}: DayRow) {
  const {formatRelativeDate, formatPattern} = useDateFormat();
  const weekday = formatPattern(date, 'weekday');
  return (
    <TotalLine
      role="heading"
      label={joinDetails(formatRelativeDate(date), weekday)}
      total={total}
      color="textSecondary"
      style={styles.dayHeading}
    />
  );
}

interface TimelineListProps {
  pages: readonly TimelinePage[];
  renderEntry(entry: ExpenseEntry): ReactNode;
  onLoadMore(): void;
}

export function TimelineList({
  pages,
  renderEntry,
  onLoadMore,
}: TimelineListProps) {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const rows = useMemo(() => createTimelineRows(pages), [pages]);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={row => row.type}
      renderItem={({item: row}) => (
        <View style={[layout.column, styles.row]}>
          {row.type === 'day' ? <DayHeading {...row} /> : renderEntry(row)}
        </View>
      )}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={onLoadMore}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.md},
  row: {paddingVertical: spacing.xs},
  dayHeading: {paddingHorizontal: spacing.xs, paddingTop: spacing.sm},
});
