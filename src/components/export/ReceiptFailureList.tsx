import {formatMoney} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useDateFormat} from '../../contexts/TodayContext';
import {getExpenseTitle, translateMessage} from '../../i18n/labels';
import {layout} from '../../styles/layout';
import type {ReceiptFailure} from '../../types/export';
import {getExpenseDate} from '../../utils/getExpenseDate';
import {isolateRightToLeftText} from '../../utils/isolateRightToLeftText';
import {joinDetails} from '../../utils/joinDetails';
import {AppText} from '../common/AppText';

/** Each reason once, above the expenses that it applies to. */
export function ReceiptFailureList({failures}: {failures: ReceiptFailure[]}) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const linesByReason = new Map<string, string[]>();
  for (const {expense, reason} of failures) {
    const message = translateMessage(t, reason);
    const line = joinDetails(
      formatDate(getExpenseDate(expense)),
      isolateRightToLeftText(getExpenseTitle(t, expense)),
      formatMoney(expense.amount, expense.currency),
    );
    linesByReason.set(message, [...(linesByReason.get(message) ?? []), line]);
  }
  return (
    <ScrollView
      tabIndex={0}
      style={styles.list}
      contentContainerStyle={layout.stack}>
      {Array.from(linesByReason, ([message, lines]) => (
        <View key={message}>
          <AppText variant="detail" color="textSecondary">
            {message}
          </AppText>
          <AppText variant="label">{lines.join('\n')}</AppText>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The last visible line is cut in half, which shows that the list scrolls.
  list: {maxHeight: 130},
});
