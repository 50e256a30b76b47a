import {
  type Conversion,
  findRate,
  parseRateInput,
  type Rate,
} from '@tallygoose/core';
import {useState} from 'react';
import {useRateSource} from '../../contexts/RateSourceContext';
import {useToday} from '../../contexts/TodayContext';
import {
  checkRequiredFields,
  type RequiredFields,
} from '../../utils/checkRequiredFields';

interface RateInput {
  currency: string;
  text: string;
  /** The stored rate of `currency` after `text` was typed. */
  storedRate: Rate | undefined;
}

/** Converts `fields` as saving them would, and holds the manual rate when one is needed. */
export function useConversionPreview(
  fields: RequiredFields,
  saved?: Conversion,
) {
  const {amount, currency} = fields;
  const {rateSet, manualRates, saveManualRate} = useRateSource();
  const today = useToday();
  const [rateInput, setRateInput] = useState<RateInput>();

  // A draft's card and its sheet each have a field, so a rate that is typed in one replaces the text of the other.
  const storedRate = currency === null ? undefined : manualRates[currency];
  const rateText =
    rateInput?.currency === currency && rateInput.storedRate === storedRate
      ? rateInput.text
      : (storedRate ?? '');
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
              const rate = parseRateInput(text);
              setRateInput({currency, text, storedRate: rate ?? undefined});
              saveManualRate(currency, rate);
            },
          },
  };
}
