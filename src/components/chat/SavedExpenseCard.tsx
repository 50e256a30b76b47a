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
import {isolateRightToLeftText} from '../../utils/isolateRightToLeftText';
import {joinDetails} from '../../utils/joinDetails';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {ExpenseRow} from '../expense/ExpenseRow';
import {CARD_INDENT, CardAttachments} from './CardAttachments';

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
    <Card>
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
                  name: isolateRightToLeftText(
                    getMemberName(t, ledger, expense.createdBy),
                  ),
                })}
          </AppText>
        </View>
      </Touchable>
      <CardAttachments attachments={expense.attachments} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target includes the card's padding.
  summary: {gap: spacing.sm, margin: -spacing.lg, padding: spacing.lg},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: CARD_INDENT,
  },
});
