import {
  BASE_CURRENCY,
  type Expense,
  formatCny,
  formatMoney,
  isNegativeAmount,
} from '@tallygoose/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getExpenseTitle} from '../../i18n/labels';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Card} from '../common/Card';
import {CategoryIcon} from '../expense/CategoryIcon';
import {ExpenseBadges} from '../timeline/ExpenseBadges';

/** The largest type in which the amount fits one line at 320 points. */
const getAmountVariant = ({length}: string) =>
  length <= 12 ? 'display' : length <= 17 ? 'figure' : 'subheading';

interface AmountCardProps {
  expense: Expense;
  syncBadge: ReactNode;
}

export function AmountCard({expense, syncBadge}: AmountCardProps) {
  const {t} = useTranslation();
  const amountText = formatMoney(expense.amount, expense.currency);
  return (
    <Card>
      <View style={styles.icon}>
        <CategoryIcon category={expense.category} size={52} />
      </View>
      <View>
        <AppText selectable role="heading" variant="bodyStrong" align="center">
          {getExpenseTitle(t, expense)}
        </AppText>
        <AppText
          selectable
          isTabular
          variant={getAmountVariant(amountText)}
          color={isNegativeAmount(expense.amount) ? 'success' : 'text'}
          align="center">
          {amountText}
        </AppText>
        {expense.currency !== BASE_CURRENCY && (
          <AppText selectable isTabular color="textSecondary" align="center">
            {formatCny(expense.cnyAmount)}
          </AppText>
        )}
      </View>
      <View style={[layout.wrap, styles.badges]}>
        <Badge tone="accent" label={t(`expense.kinds.${expense.kind}`)} />
        <ExpenseBadges expense={expense} />
        {syncBadge}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: {alignSelf: 'center'},
  badges: {justifyContent: 'center', rowGap: spacing.xs},
});
