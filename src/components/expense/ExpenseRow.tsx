import {
  type Amount,
  BASE_CURRENCY,
  formatCny,
  formatMoney,
  isNegativeAmount,
} from '@tallygoose/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {getExpenseTitle} from '../../i18n/labels';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import type {ExpenseFields} from '../../types/draft';
import {AppText} from '../common/AppText';
import {CategoryIcon} from './CategoryIcon';

const MIN_DESCRIPTION_WIDTH = 80;

interface ExpenseRowProps {
  expense: Pick<
    ExpenseFields,
    'amount' | 'currency' | 'merchant' | 'category'
  > & {cnyAmount?: Amount};
  /** The line below the merchant. */
  details: ReactNode;
  hasIcon?: boolean;
}

/** Category, merchant and amounts of an expense or a draft. An amount that does not fit moves to its own line. */
export function ExpenseRow({
  expense,
  details,
  hasIcon = true,
}: ExpenseRowProps) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {amount, currency, cnyAmount} = expense;
  const descriptionStyle = [
    styles.description,
    {flexBasis: MIN_DESCRIPTION_WIDTH * fontScale},
  ];
  return (
    <View style={styles.row}>
      {hasIcon && <CategoryIcon category={expense.category} />}
      <View style={layout.fill}>
        <View style={styles.line}>
          <AppText numberOfLines={2} style={descriptionStyle}>
            {getExpenseTitle(t, expense)}
          </AppText>
          {amount !== null && (
            <AppText
              isTabular
              variant="bodyStrong"
              color={isNegativeAmount(amount) ? 'success' : 'text'}>
              {formatMoney(amount, currency)}
            </AppText>
          )}
        </View>
        <View style={styles.line}>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            style={descriptionStyle}>
            {details}
          </AppText>
          {cnyAmount !== undefined && currency !== BASE_CURRENCY && (
            <AppText isTabular variant="caption" color="textSecondary">
              {formatCny(cnyAmount)}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  line: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  description: {flexGrow: 1, flexShrink: 1},
});
