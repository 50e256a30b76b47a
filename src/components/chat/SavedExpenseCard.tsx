import {getLocalDate, getLocalTime, type Expense} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLedger} from '../../contexts/LedgerContext';
import {useOpenExpense} from '../../contexts/OpenExpenseContext';
import {useDateFormat, useTimeZone} from '../../contexts/TodayContext';
import {getMemberName} from '../../i18n/labels';
import {spacing} from '../../styles/theme';
import type {WithAttachments} from '../../types/attachment';
import {getExpenseDate} from '../../utils/getExpenseDate';
import {isolateRightToLeftText} from '../../utils/isolateRightToLeftText';
import {joinDetails} from '../../utils/joinDetails';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {CardSummary} from './CardSummary';

export function SavedExpenseCard({
  expense,
}: {
  expense: WithAttachments<Expense>;
}) {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const timeZone = useTimeZone();
  const ledger = useLedger();
  const openExpense = useOpenExpense();
  const {occurredAt, createdAt, createdBy, utcOffsetMinutes} = expense;
  // The thread's day heading already has the date on which the expense was added.
  const isSameDay =
    getExpenseDate(expense) ===
    getLocalDate(createdAt, timeZone.utcOffsetMinutes);

  const details = (
    <>
      <AppText variant="captionStrong" color="success">
        {createdBy === ledger.userId
          ? t('chat.saved')
          : t('chat.savedBy', {
              name: isolateRightToLeftText(getMemberName(t, ledger, createdBy)),
            })}
      </AppText>
      {' · '}
      {joinDetails(
        (isSameDay ? getLocalTime : formatDateTime)(
          occurredAt,
          utcOffsetMinutes,
        ),
        t(`expense.kinds.${expense.kind}`),
      )}
    </>
  );

  return (
    <Card style={styles.card}>
      <CardSummary
        expense={expense}
        details={details}
        attachments={expense.attachments}
        onPress={() => openExpense(expense)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.md},
});
