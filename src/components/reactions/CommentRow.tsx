import {hasPermission} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDateFormat, useTimeZone} from '../../contexts/TodayContext';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import type {LedgerSummary} from '../../types/ledger';
import type {CommentItem} from '../../types/timeline';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {MemberAvatar} from '../ledger/MemberAvatar';
import {getAuthorLabel} from './commentLabels';

interface CommentRowProps {
  comment: CommentItem;
  ledger: LedgerSummary;
  onReply(): void;
  onDelete(): void;
}

export function CommentRow({
  comment,
  ledger,
  onReply,
  onDelete,
}: CommentRowProps) {
  const {t} = useTranslation();
  const {utcOffsetMinutes} = useTimeZone();
  const {formatDateTime} = useDateFormat();
  const authorLabel = getAuthorLabel(t, ledger, comment);
  const canDelete =
    comment.createdBy === ledger.userId ||
    hasPermission(ledger.role, 'manageLedger');
  return (
    <View role="group" aria-label={authorLabel} style={styles.row}>
      <MemberAvatar ledger={ledger} userId={comment.createdBy} />
      <View style={layout.fill}>
        <AppText variant="label" color="accent">
          {authorLabel}
        </AppText>
        <AppText selectable>{comment.body}</AppText>
        <View style={[layout.wrap, styles.footer]}>
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(comment.createdAt, utcOffsetMinutes)}
          </AppText>
          <Touchable onPress={onReply} style={styles.action}>
            <AppText variant="captionStrong">{t('reactions.reply')}</AppText>
          </Touchable>
          {canDelete && (
            <Touchable
              aria-label={t('reactions.deleteComment')}
              onPress={onDelete}
              style={styles.action}>
              <AppText variant="captionStrong" color="textSecondary">
                {t('common.delete')}
              </AppText>
            </Touchable>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  footer: {marginVertical: -spacing.sm, columnGap: spacing.xs},
  action: {...layout.touchTarget, alignItems: 'center'},
});
