import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactNode, useLayoutEffect, useMemo, useRef} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import type {ExpenseEntry, TimelinePage} from '../../types/timeline';
import {DRAW_DISTANCE} from '../common/drawDistance';
import {useIsContentWide} from '../common/useIsContentWide';
import {DAY_MARGIN_WIDTH, DayHeading} from './DayHeading';
import {createTimelineRows, getRowKey, type TimelineRow} from './timelineRows';

const TOP_TOLERANCE = spacing.xxl;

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

  // FlashList keeps the visible cards in position, which would hide a new day above the top of the list.
  const isAtTopRef = useRef(true);
  const firstRowKey = rows[0] && getRowKey(rows[0]);
  const previousKeyRef = useRef(firstRowKey);
  useLayoutEffect(() => {
    if (isAtTopRef.current && firstRowKey !== previousKeyRef.current) {
      listRef.current?.scrollToIndex({index: 0});
    }
    previousKeyRef.current = firstRowKey;
  }, [firstRowKey]);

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
      onScroll={({nativeEvent}) => {
        isAtTopRef.current = nativeEvent.contentOffset.y < TOP_TOLERANCE;
      }}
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
