import type {Expense} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLedger} from '../../contexts/LedgerContext';
import {useOpenExpense} from '../../contexts/OpenExpenseContext';
import {useDateFormat} from '../../contexts/TodayContext';
import {getMemberName} from '../../i18n/labels';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import type {WithAttachments} from '../../types/attachment';
import {joinDetails} from '../../utils/joinDetails';
import {AttachmentStrip} from '../attachments/AttachmentStrip';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {ExpenseRow} from '../expense/ExpenseRow';

const THUMBNAIL_SIZE = 56;
/** Aligns with the merchant. */
const INDENT = 52;

export function SavedExpenseCard({
  expense,
}: {
  expense: WithAttachments<Expense>;
}) {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const ledger = useLedger();
  const openExpense = useOpenExpense();
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openExpense(expense)} style={styles.summary}>
        <ExpenseRow
          expense={expense}
          details={joinDetails(
            formatDateTime(expense.occurredAt, expense.utcOffsetMinutes),
            t(`expense.kinds.${expense.kind}`),
          )}
        />
        <View style={styles.footer}>
          <Icon name="check-circle" size={14} color="success" />
          <AppText
            variant="caption"
            color="success"
            numberOfLines={1}
            style={layout.shrink}>
            {expense.createdBy === ledger.userId
              ? t('chat.saved')
              : t('chat.savedBy', {
                  name: getMemberName(t, ledger, expense.createdBy),
                })}
          </AppText>
        </View>
      </Touchable>
      {expense.attachments.length > 0 && (
        <View style={styles.attachments}>
          <AttachmentStrip
            attachments={expense.attachments}
            size={THUMBNAIL_SIZE}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0},
  summary: {gap: spacing.sm, padding: spacing.lg},
  attachments: {
    margin: spacing.lg,
    marginTop: -spacing.sm,
    marginLeft: spacing.lg + INDENT,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: INDENT,
  },
});
