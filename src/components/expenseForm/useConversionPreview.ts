import {
  type Conversion,
  findRate,
  isWithinAmountLimit,
  parseRateInput,
  resolveConversion,
} from '@tallygoose/core';
import type {ParseKeys} from 'i18next';
import {useState} from 'react';
import {useRateSource} from '../../contexts/RateSourceContext';
import {useToday} from '../../contexts/TodayContext';
import type {ExpenseFields} from '../../types/draft';

export type ConversionPreview = ReturnType<typeof useConversionPreview>;

type RequiredFields = Pick<ExpenseFields, 'amount' | 'currency' | 'kind'>;

function findValidationError(
  {amount, currency, kind}: RequiredFields,
  conversion: Conversion | null,
): ParseKeys | null {
  if (amount === null) {
    return 'expenseForm.missing.amount';
  }
  if (currency === null) {
    return 'expenseForm.missing.currency';
  }
  if (conversion === null) {
    return 'expenseForm.missing.rate';
  }
  if (!isWithinAmountLimit(conversion.cnyAmount)) {
    return 'expenseForm.amountErrors.tooLarge';
  }
  return kind === null ? 'expenseForm.missing.kind' : null;
}

/** Converts `fields` as saving them would, and holds the manual rate when one is needed. */
export function useConversionPreview(
  fields: RequiredFields,
  saved?: Conversion,
) {
  const {amount, currency} = fields;
  const {rateSet, manualRates, saveManualRate} = useRateSource();
  const today = useToday();
  const [rateTexts, setRateTexts] = useState<Record<string, string>>({});

  const rateText =
    (currency && (rateTexts[currency] ?? manualRates[currency])) ?? '';
  const manualRate = parseRateInput(rateText);
  const conversion =
    amount && currency
      ? resolveConversion(
          {amount, currency, manualRate},
          {rateSet, today},
          saved,
        )
      : null;
  const keepsSavedRate =
    saved?.amount === amount && saved.currency === currency;

  return {
    conversion,
    keepsSavedRate,
    manualRate,
    /** Why the fields cannot be saved yet. */
    validationError: findValidationError(fields, conversion),
    /** Props for `ManualRateField`, or null when no rate has to be typed. */
    manualRateField:
      currency === null || keepsSavedRate || findRate(rateSet, currency, today)
        ? null
        : {
            currency,
            text: rateText,
            onChangeText(text: string) {
              setRateTexts({...rateTexts, [currency]: text});
              const rate = parseRateInput(text);
              if (rate) {
                saveManualRate(currency, rate);
              }
            },
          },
  };
}
