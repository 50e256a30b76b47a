import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {sizes, spacing} from '../../styles/theme';
import type {ClaimControls, ClaimCursor, ClaimExpense} from '../../types/claim';
import type {Page} from '../../types/page';
import {hasReceipt} from '../../utils/hasReceipt';
import {formatRecordKey, includesKey} from '../../utils/recordKeys';
import {AppText} from '../common/AppText';
import {DRAW_DISTANCE} from '../common/drawDistance';
import {Touchable} from '../common/Touchable';
import {useIsContentWide} from '../common/useIsContentWide';
import {ClaimCard} from './ClaimCard';

type SectionName = 'missing' | 'ready';
type ClaimRow = SectionName | ClaimExpense;

/** Anchoring would follow an expense down to Ready when it gets its receipt. */
const SCROLL_ANCHORING = {disabled: true};

function createRows(expenses: ClaimExpense[]): ClaimRow[] {
  const createSection = (name: SectionName, items: ClaimExpense[]) =>
    items.length > 0 ? [name, ...items] : [];
  return [
    ...createSection(
      'missing',
      expenses.filter(expense => !hasReceipt(expense)),
    ),
    ...createSection('ready', expenses.filter(hasReceipt)),
  ];
}

const getRowKey = (row: ClaimRow) =>
  typeof row === 'string' ? row : formatRecordKey(row);

interface ClaimListProps {
  pages: Page<ClaimExpense, ClaimCursor>[];
  controls: ClaimControls;
  header: ReactElement;
  emptyState: ReactElement;
  onLoadMore(): void;
}

export function ClaimList({
  pages,
  controls,
  header,
  emptyState,
  onLoadMore,
}: ClaimListProps) {
  const {t} = useTranslation();
  const columnCount = useIsContentWide() ? 2 : 1;
  const listRef = useRef<FlashListRef<ClaimRow>>(null);
  useScrollToTop(listRef);
  const rows = useMemo(
    () => createRows(pages.flatMap(({items}) => items)),
    [pages],
  );
  const {isCheckedByDefault, toggledKeys} = controls.selection;
  const isChecked = (expense: ClaimExpense) =>
    isCheckedByDefault !== includesKey(toggledKeys, expense);
  // `toggledKeys` can include expenses that were deleted or that the filters exclude.
  const isAllChecked = pages.every(({items}) => items.every(isChecked));

  const renderHeading = (name: SectionName, isFirst: boolean) => (
    <View style={[layout.wrap, styles.heading]}>
      <AppText role="heading" variant="subheading" style={layout.grow}>
        {t(`reimbursement.sections.${name}`)}
      </AppText>
      {isFirst && (
        <Touchable
          onPress={() => controls.setAllChecked(!isAllChecked)}
          style={layout.touchTarget}>
          <AppText variant="label" color="accent" align="right">
            {t(`reimbursement.${isAllChecked ? 'deselectAll' : 'selectAll'}`)}
          </AppText>
        </Touchable>
      )}
    </View>
  );

  const renderExpense = (expense: ClaimExpense) => (
    <View style={styles.cell}>
      <ClaimCard
        expense={expense}
        isChecked={isChecked(expense)}
        onSetChecked={controls.setChecked}
      />
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getRowKey}
      getItemType={row => typeof row}
      // FlashList does not render a row again when only its index changes.
      renderItem={({item: row}) =>
        typeof row === 'string'
          ? renderHeading(row, row === rows[0])
          : renderExpense(row)
      }
      numColumns={columnCount}
      overrideItemLayout={(itemLayout, row) => {
        itemLayout.span = typeof row === 'string' ? columnCount : 1;
      }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      // The dialog in the header is a descendant, so its first tap would otherwise only close the keyboard.
      keyboardShouldPersistTaps="handled"
      onEndReached={onLoadMore}
      onEndReachedThreshold={2}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.sm},
  header: {marginHorizontal: -spacing.sm},
  heading: {
    alignContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  cell: {padding: spacing.sm, paddingTop: 0},
});
