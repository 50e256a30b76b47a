import {BASE_CURRENCY, type Conversion, formatCny} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {estimateAmountWidth} from '../../styles/amountSize';
import {layout} from '../../styles/layout';
import {radii, spacing, typography} from '../../styles/theme';
import {useFittedFontSize} from '../../styles/useFittedFontSize';
import {createThemedStyles} from '../../styles/useTheme';
import {joinDetails} from '../../utils/joinDetails';
import {AppText} from '../common/AppText';
import {AppTextInput} from '../common/AppTextInput';
import {ChipView} from '../common/Chip';
import {FieldError} from '../common/FieldError';
import {Notice} from '../common/Notice';
import {CurrencyPicker} from '../expense/CurrencyPicker';
import type {ExpenseForm} from './useExpenseForm';

const AMOUNT_PLACEHOLDER = '0.00';
const INPUT_PADDING = spacing.sm;
/** The paddings of the sheet, the flag and the input. */
const RESERVED_WIDTH = 2 * (spacing.xl + spacing.md + INPUT_PADDING);

interface AmountFieldProps {
  form: ExpenseForm;
  conversion: Conversion | null;
  /** Empty unless the amount or the currency is flagged. */
  flagLabel: string;
}

export function AmountField({form, conversion, flagLabel}: AmountFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isFlagged = flagLabel !== '';
  const {currency} = form.fields;
  const fontSize = useFittedFontSize(
    form.amountText,
    typography.display,
    RESERVED_WIDTH,
  );
  // The currency moves to its own line when the amount needs the width.
  const flexBasis =
    fontSize * estimateAmountWidth(form.amountText || AMOUNT_PLACEHOLDER) +
    2 * INPUT_PADDING;
  // The input is not a child of the notice, so that it keeps the focus when recognition adds or removes a flag.
  return (
    <View style={isFlagged && styles.flagged}>
      {isFlagged && <Notice message={flagLabel} />}
      <View style={[styles.content, isFlagged && styles.flaggedContent]}>
        <View style={layout.wrap}>
          <AppTextInput
            autoFocus={form.amountText === ''}
            inputMode="decimal"
            label={t('expense.fields.amount')}
            placeholder={AMOUNT_PLACEHOLDER}
            value={form.amountText}
            onChangeText={form.changeAmountText}
            allowFontScaling={false}
            style={[styles.input, {fontSize, flexBasis}]}
          />
          <CurrencyPicker
            value={currency}
            onChange={code => form.changeFields({currency: code})}>
            <ChipView
              label={currency ?? t('expense.fields.currency')}
              trailingIcon="chevron-down"
            />
          </CurrencyPicker>
        </View>
        {form.amountError && (
          <FieldError
            message={t(`expenseForm.amountErrors.${form.amountError}`)}
          />
        )}
        {conversion && currency !== BASE_CURRENCY && (
          <AppText isTabular variant="caption" color="textSecondary">
            {joinDetails(
              formatCny(conversion.cnyAmount),
              t('expense.rate', {currency, rate: conversion.rateToCny}),
            )}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  flagged: {borderRadius: radii.sm, backgroundColor: colors.warningTint},
  content: {gap: spacing.xs},
  flaggedContent: {paddingHorizontal: spacing.md, paddingBottom: spacing.sm},
  input: {
    ...typography.display,
    flexGrow: 1,
    flexShrink: 1,
    marginLeft: -INPUT_PADDING,
    paddingHorizontal: INPUT_PADDING,
    paddingVertical: 0,
    fontVariant: ['tabular-nums'],
  },
}));
