import {CURRENCY_CODES} from '@tallygoose/core';
import {type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '../../utils/joinDetails';
import {PickerField} from '../common/PickerField';

interface CurrencyPickerProps {
  value: string | null;
  onChange(currency: string): unknown;
  children: ReactNode;
}

/** Lists the common currencies first, with their names. */
export function CurrencyPicker(props: CurrencyPickerProps) {
  const {t} = useTranslation();
  const options = useMemo(() => {
    const names: Record<string, string> = t('currencies', {
      returnObjects: true,
    });
    return [...new Set([...Object.keys(names), ...CURRENCY_CODES])].map(
      code => ({
        value: code,
        label: joinDetails(code, names[code]),
      }),
    );
  }, [t]);
  return (
    <PickerField
      {...props}
      label={t('expense.fields.currency')}
      options={options}
    />
  );
}
