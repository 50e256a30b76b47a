import {GIGABYTE, LIMITS} from '@tallygoose/core';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useDateFormat} from '../../contexts/TodayContext';
import {getExpenseTitle} from '../../i18n/labels';
import type {UnsentChange} from '../../types/sync';
import {isolateRightToLeftText} from '../../utils/isolateRightToLeftText';
import {joinDetails} from '../../utils/joinDetails';
import {AttachmentStrip} from '../attachments/AttachmentStrip';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Notice} from '../common/Notice';
import {ExpenseRow} from '../expense/ExpenseRow';

/** `children` are the buttons. */
export function UnsentChangeCard({
  change,
  children,
}: PropsWithChildren<{change: UnsentChange}>) {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const {expense, attachments, comments, reason, ledgerName} = change;
  const commentedExpense = expense.type === 'text' && expense.commentedExpense;
  return (
    <Card>
      {expense.type !== 'expense' && (
        <AppText variant="overline" color="accent">
          {t(
            commentedExpense
              ? 'unsentChanges.commentHeading'
              : 'chat.draftHeading',
          )}
        </AppText>
      )}
      {expense.type === 'text' ? (
        <AppText selectable>{isolateRightToLeftText(expense.text)}</AppText>
      ) : (
        <ExpenseRow
          expense={expense}
          details={joinDetails(
            formatDateTime(expense.occurredAt, expense.utcOffsetMinutes),
            expense.note,
          )}
        />
      )}
      {commentedExpense && (
        <AppText variant="caption" color="textSecondary">
          {t('unsentChanges.commentSubject', {
            title: isolateRightToLeftText(getExpenseTitle(t, commentedExpense)),
          })}
        </AppText>
      )}
      <AttachmentStrip attachments={attachments} />
      {comments.map((body, index) => (
        <Notice
          key={index}
          tone="neutral"
          icon="message-circle"
          message={body}
        />
      ))}
      <Notice
        message={t(`unsentChanges.reasons.${reason}`, {
          name: ledgerName,
          limit: LIMITS.attachmentsPerExpense,
          gigabytes: LIMITS.pushedBytesPerAccount / GIGABYTE,
        })}
      />
      {children}
    </Card>
  );
}
