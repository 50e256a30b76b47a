import {getLocalTime, type RecordKey} from '@tallygoose/core';
import {type ComponentType, memo, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  PaneExpenseIdContext,
  useOpenExpense,
} from '../../contexts/OpenExpenseContext';
import {getMemberName, getTagLabel} from '../../i18n/labels';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import type {LedgerSummary} from '../../types/ledger';
import type {ExpenseEntry, ReactionActions} from '../../types/timeline';
import {joinDetails} from '../../utils/joinDetails';
import {AttachmentStrip} from '../attachments/AttachmentStrip';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Touchable} from '../common/Touchable';
import {ExpenseBadges} from '../expense/ExpenseBadges';
import {ExpenseRow} from '../expense/ExpenseRow';
import {MemberAvatar} from '../ledger/MemberAvatar';
import {CardReactions} from '../reactions/CardReactions';
import {shouldShowReactions} from '../reactions/shouldShowReactions';

export interface TimelineCardProps {
  entry: ExpenseEntry;
  ledger: LedgerSummary;
  showsLedgerName: boolean;
  SyncBadge: ComponentType<{expenseKey: RecordKey}> | undefined;
  onSetLike: ReactionActions['setLike'];
}

export const TimelineCard = memo(function TimelineCardView({
  entry,
  ledger,
  showsLedgerName,
  SyncBadge,
  onSetLike,
}: TimelineCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const openExpense = useOpenExpense();
  const isOpen = useContext(PaneExpenseIdContext) === entry.id;
  const hasAttachments = entry.attachments.length > 0;
  const hasReactions = shouldShowReactions(ledger, entry);
  return (
    <Card role="article" style={isOpen && styles.openCard}>
      {/* Controls cannot be nested, so this takes the presses beside the thumbnails and buttons. */}
      {(hasAttachments || hasReactions) && (
        <Touchable
          role="none"
          aria-hidden
          tabIndex={-1}
          onPress={() => openExpense(entry)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Touchable onPress={() => openExpense(entry)} style={styles.summary}>
        <View style={[layout.wrap, styles.header]}>
          <View style={[layout.row, styles.author]}>
            <MemberAvatar ledger={ledger} userId={entry.createdBy} size={24} />
            <AppText variant="label" numberOfLines={1} style={layout.shrink}>
              {getMemberName(t, ledger, entry.createdBy)}
            </AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={showsLedgerName ? layout.shrink : styles.time}>
              {joinDetails(
                getLocalTime(entry.occurredAt, entry.utcOffsetMinutes),
                showsLedgerName && ledger.name,
              )}
            </AppText>
          </View>
          {SyncBadge && <SyncBadge expenseKey={entry} />}
          <ExpenseBadges expense={entry} />
        </View>
        <ExpenseRow
          expense={entry}
          details={joinDetails(
            entry.merchant
              ? t(`categories.${entry.category}`)
              : t(`expense.kinds.${entry.kind}`),
            ...entry.tags.map(tag => getTagLabel(t, tag)),
          )}
        />
        {entry.note !== '' && (
          <AppText variant="detail" numberOfLines={3}>
            {entry.note}
          </AppText>
        )}
      </Touchable>
      {hasAttachments && (
        <View style={styles.attachments}>
          <AttachmentStrip attachments={entry.attachments} />
        </View>
      )}
      {hasReactions && (
        <CardReactions entry={entry} ledger={ledger} onSetLike={onSetLike} />
      )}
    </Card>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  openCard: {boxShadow: `0 0 0 2px ${colors.accent}`},
  // The card's padding belongs to the touch target.
  summary: {gap: spacing.sm, margin: -spacing.lg, padding: spacing.lg},
  header: {rowGap: spacing.xs},
  author: {flexGrow: 1, flexShrink: 1},
  attachments: {alignSelf: 'flex-start', maxWidth: '100%'},
  time: {flexShrink: 0},
}));
