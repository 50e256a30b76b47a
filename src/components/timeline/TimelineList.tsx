import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactNode, useMemo, useRef} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import type {ExpenseEntry, TimelinePage} from '../../types/timeline';
import {DRAW_DISTANCE} from '../common/drawDistance';
import {useIsContentWide} from '../common/useIsContentWide';
import {DAY_MARGIN_WIDTH, DayHeading} from './DayHeading';
import {createTimelineRows, getRowKey, type TimelineRow} from './timelineRows';

/** At the top of the list a new expense is shown; further down, the visible cards stay in position. */
const SCROLL_ANCHORING = {autoscrollToTopThreshold: spacing.xxl};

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
  const isWide = useIsContentWide();
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={rows}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getRowKey}
      getItemType={row => row.type}
      renderItem={({item: row}) =>
        row.type === 'day' ? (
          <DayHeading {...row} isInMargin={isWide} />
        ) : (
          <View style={[layout.column, styles.row, isWide && styles.wideRow]}>
            {renderEntry(row)}
          </View>
        )
      }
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
  wideRow: {paddingLeft: DAY_MARGIN_WIDTH},
});
