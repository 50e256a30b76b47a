import {type Conversion, findRate, parseRateInput} from '@tallygoose/core';
import {useState} from 'react';
import {useRateSource} from '../../contexts/RateSourceContext';
import {useToday} from '../../contexts/TodayContext';
import {
  checkRequiredFields,
  type RequiredFields,
} from '../../utils/checkRequiredFields';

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
  const {conversion, validationError} = checkRequiredFields(
    {...fields, manualRate},
    {rateSet, today},
    saved,
  );
  const keepsSavedRate =
    saved?.amount === amount && saved.currency === currency;

  return {
    conversion,
    keepsSavedRate,
    manualRate,
    /** Why the fields cannot be saved yet. */
    validationError,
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
