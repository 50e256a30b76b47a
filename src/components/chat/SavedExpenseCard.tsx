import type {Expense} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLedger} from '../../contexts/LedgerContext';
import {useOpenExpense} from '../../contexts/OpenExpenseContext';
import {useDateFormat} from '../../contexts/TodayContext';
import {getMemberName} from '../../i18n/labels';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {joinDetails} from '../../utils/joinDetails';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {ExpenseRow} from '../expense/ExpenseRow';

export function SavedExpenseCard({expense}: {expense: Expense}) {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const ledger = useLedger();
  const openExpense = useOpenExpense();
  return (
    <Touchable onPress={() => openExpense(expense)}>
      <Card>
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
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: 52,
  },
});
