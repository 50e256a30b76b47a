import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {getLocalDate, type LocalDate, type RecordKey} from '@tallygoose/core';
import {useEffect, useMemo, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import {useDateFormat, useTimeZone} from '../../contexts/TodayContext';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import type {DraftItem, ThreadItem} from '../../types/thread';
import {AppText} from '../common/AppText';
import {Chip} from '../common/Chip';
import {DRAW_DISTANCE} from '../common/drawDistance';
import {useEndAnchor} from '../common/useEndAnchor';
import {MessageBubble} from './MessageBubble';
import {RejectionNotice} from './RejectionNotice';
import {SavedExpenseCard} from './SavedExpenseCard';

type ThreadRow = ThreadItem | {type: 'day'; id: LocalDate};

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
};

const VIEWABILITY = {itemVisiblePercentThreshold: 25};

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
  const {t} = useTranslation();
  const {utcOffsetMinutes} = useTimeZone();
  const {formatRelativeDate} = useDateFormat();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const {scrollProps, followEnd, getIsAnchored, setIsAnchored} = useEndAnchor(
    () => listRef.current?.getNativeScrollRef()?.scrollToEnd({animated: false}),
    {startsAtEnd: true},
  );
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
      setIsAnchored(true);
    }
  }, [lastLocalItemId, setIsAnchored]);

  // A batch of receipts is taller than the screen, and its first drafts are easily overlooked.
  const [firstVisibleId, setFirstVisibleId] = useState<string>();
  const firstVisibleIndex = rows.findIndex(row => row.id === firstVisibleId);
  const earlierDrafts = rows.filter(
    (row, index) => row.type === 'draft' && index < firstVisibleIndex,
  );

  function showFirstDraft() {
    setIsAnchored(false);
    return listRef.current?.scrollToIndex({
      index: rows.findIndex(row => row.type === 'draft'),
    });
  }

  // At a new width FlashList estimates the rows above again, and a browser does not adjust the scroll offset for that.
  const widthRef = useRef<number>(undefined);
  function restorePosition({nativeEvent}: LayoutChangeEvent) {
    const {width} = nativeEvent.layout;
    if (
      width !== widthRef.current &&
      firstVisibleIndex >= 0 &&
      !getIsAnchored()
    ) {
      listRef.current?.scrollToIndex({index: firstVisibleIndex});
    }
    widthRef.current = width;
  }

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
    <View style={layout.fill} onLayout={restorePosition}>
      <FlashList
        {...scrollProps}
        ref={listRef}
        data={rows}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={row => row.id}
        getItemType={row => row.type}
        renderItem={({item}) => (
          <View style={[layout.column, styles.row]}>{renderRow(item)}</View>
        )}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        // The content's new size is reported a frame later than this.
        onCommitLayoutEffect={followEnd}
        onStartReached={onLoadEarlier}
        keyboardShouldPersistTaps="handled"
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={({viewableItems}) =>
          setFirstVisibleId(viewableItems[0]?.key)
        }
        contentContainerStyle={styles.content}
      />
      {earlierDrafts.length > 0 && (
        <View style={styles.shortcut}>
          <Chip
            isSelected
            icon="arrow-up"
            label={t('chat.earlierDrafts', {count: earlierDrafts.length})}
            onPress={showFirstDraft}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.sm},
  row: {paddingVertical: spacing.xs},
  shortcut: {
    position: 'absolute',
    top: spacing.xs,
    alignSelf: 'center',
    maxWidth: '100%',
  },
});
