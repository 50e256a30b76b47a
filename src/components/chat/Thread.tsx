import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {getLocalDate, type LocalDate, type RecordKey} from '@tallygoose/core';
import {type ReactNode, useEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDateFormat, useTimeZone} from '../../contexts/TodayContext';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import type {DraftItem, ThreadItem} from '../../types/thread';
import {AppText} from '../common/AppText';
import {MessageBubble} from './MessageBubble';
import {RejectionNotice} from './RejectionNotice';
import {SavedExpenseCard} from './SavedExpenseCard';
import {useEndAnchor} from './useEndAnchor';

type ThreadRow = ThreadItem | {type: 'day'; id: LocalDate};

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

function insertDayRows(
  items: readonly ThreadItem[],
  utcOffsetMinutes: number,
): ThreadRow[] {
  const dates = items.map(item =>
    getLocalDate(item.createdAt, utcOffsetMinutes),
  );
  return items.flatMap((item, index) => {
    const date = dates[index];
    return date && date !== dates[index - 1]
      ? [{type: 'day', id: date}, item]
      : item;
  });
}

interface ThreadProps {
  /** Oldest first. */
  items: readonly ThreadItem[];
  renderDraft(draft: DraftItem): ReactNode;
  onDeleteMessage(key: RecordKey): unknown;
  onLoadEarlier(): void;
}

export function Thread({
  items,
  renderDraft,
  onDeleteMessage,
  onLoadEarlier,
}: ThreadProps) {
  const {utcOffsetMinutes} = useTimeZone();
  const {formatRelativeDate} = useDateFormat();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const endAnchorProps = useEndAnchor(listRef);
  const rows = useMemo(
    () => insertDayRows(items, utcOffsetMinutes),
    [items, utcOffsetMinutes],
  );

  // A new draft or reply is shown even when the user has scrolled up.
  const lastItem = items.at(-1);
  const lastLocalItemId =
    lastItem?.type === 'expense' ? undefined : lastItem?.id;
  useEffect(() => {
    if (lastLocalItemId) {
      listRef.current?.scrollToEnd();
    }
  }, [lastLocalItemId]);

  function renderRow(row: ThreadRow) {
    switch (row.type) {
      case 'day':
        return (
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.row}>
            {formatRelativeDate(row.id)}
          </AppText>
        );
      case 'message':
        return row.rejections.length > 0 ? (
          <RejectionNotice
            rejections={row.rejections}
            onDismiss={() => onDeleteMessage(row)}
          />
        ) : (
          <MessageBubble text={row.text} />
        );
      case 'draft':
        return renderDraft(row);
      case 'expense':
        return <SavedExpenseCard expense={row} />;
    }
  }

  return (
    <FlashList
      {...endAnchorProps}
      ref={listRef}
      data={rows}
      keyExtractor={row => row.id}
      getItemType={row => row.type}
      renderItem={({item}) => (
        <View style={[layout.column, styles.row]}>{renderRow(item)}</View>
      )}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={onLoadEarlier}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.sm},
  row: {paddingVertical: spacing.xs},
});
