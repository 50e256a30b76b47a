import {ATTACHMENT_KINDS, formatCny, formatMoney} from '@tallygoose/core';
import {memo, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLedger, useLedgers} from '../../contexts/LedgerContext';
import {
  PaneExpenseIdContext,
  useOpenExpense,
} from '../../contexts/OpenExpenseContext';
import {useDateFormat} from '../../contexts/TodayContext';
import {
  getExpenseTitle,
  getMemberName,
  getSettledAmountTitle,
} from '../../i18n/labels';
import {spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import type {ClaimControls, ClaimExpense} from '../../types/claim';
import {canEditExpenses} from '../../utils/canEditExpenses';
import {getExpenseDate} from '../../utils/getExpenseDate';
import {hasReceipt} from '../../utils/hasReceipt';
import {joinDetails} from '../../utils/joinDetails';
import {AddAttachmentButton} from '../attachments/AddAttachmentButton';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Notice} from '../common/Notice';
import {Touchable} from '../common/Touchable';
import {ExpenseRow} from '../expense/ExpenseRow';
import {Checkbox} from './Checkbox';

interface ClaimCardProps {
  expense: ClaimExpense;
  isChecked: boolean;
  onSetChecked: ClaimControls['setChecked'];
}

export const ClaimCard = memo(function ClaimCardView({
  expense,
  isChecked,
  onSetChecked,
}: ClaimCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDate} = useDateFormat();
  const openExpense = useOpenExpense();
  const isOpen = useContext(PaneExpenseIdContext) === expense.id;
  const currentLedger = useLedger();
  const ledger = useLedgers().find(({id}) => id === expense.ledgerId);
  if (!ledger) {
    return null;
  }

  const {amount, currency, attachments, createdBy, settledCnyAmount} = expense;
  const canEdit = canEditExpenses(ledger);
  const isMissing = !hasReceipt(expense);
  const date = formatDate(getExpenseDate(expense));
  const description = joinDetails(
    getExpenseTitle(t, expense),
    date,
    formatMoney(amount, currency),
  );
  const attachmentCounts = ATTACHMENT_KINDS.map(kind => {
    const count = attachments.filter(
      attachment => attachment.kind === kind,
    ).length;
    return count > 0 && t(`reimbursement.attachmentCounts.${kind}`, {count});
  });
  return (
    <Card
      role="article"
      style={[
        styles.card,
        isMissing && isChecked && styles.flaggedCard,
        isOpen && styles.openCard,
      ]}>
      <View style={styles.targets}>
        <Checkbox
          label={t('reimbursement.include', {description})}
          isChecked={isChecked}
          onChange={value => onSetChecked([expense], value)}
        />
        <Touchable onPress={() => openExpense(expense)} style={styles.summary}>
          <ExpenseRow
            expense={expense}
            details={joinDetails(
              date,
              createdBy !== ledger.userId &&
                getMemberName(t, ledger, createdBy),
              ...attachmentCounts,
              ledger.id !== currentLedger.id && ledger.name,
            )}
          />
          {settledCnyAmount && (
            <AppText
              isTabular
              variant="captionStrong"
              color="accent"
              align="right">
              {`${getSettledAmountTitle(t, expense)} ${formatCny(settledCnyAmount)}`}
            </AppText>
          )}
        </Touchable>
      </View>
      {isMissing && attachments.length > 0 && (
        <Notice message={t('reimbursement.screenshotOnly')} />
      )}
      {isMissing && canEdit && <AddAttachmentButton expenseKey={expense} />}
    </Card>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  flaggedCard: {borderColor: colors.warningBorder},
  openCard: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  // The card's padding belongs to the touch targets.
  targets: {
    flexDirection: 'row',
    margin: -spacing.md,
  },
  summary: {flex: 1, gap: spacing.xs, padding: spacing.md, paddingLeft: 0},
}));
