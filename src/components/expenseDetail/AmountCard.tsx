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
import {spacing, typography} from '../../styles/theme';
import {useFittedFontSize} from '../../styles/useFittedFontSize';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Card, CARD_MARGINS} from '../common/Card';
import {CategoryIcon} from '../expense/CategoryIcon';
import {ExpenseBadges} from '../expense/ExpenseBadges';

interface AmountCardProps {
  expense: Expense;
  syncBadge: ReactNode;
}

export function AmountCard({expense, syncBadge}: AmountCardProps) {
  const {t} = useTranslation();
  const amountText = formatMoney(expense.amount, expense.currency);
  const fontSize = useFittedFontSize(
    amountText,
    typography.display,
    CARD_MARGINS,
  );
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
          variant="display"
          color={isNegativeAmount(expense.amount) ? 'success' : 'text'}
          align="center"
          allowFontScaling={false}
          style={{fontSize}}>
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
