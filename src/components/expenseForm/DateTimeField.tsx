import {combineDateAndTime, getLocalDate, getLocalTime} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePlatform} from '../../contexts/PlatformContext';
import {useLocale} from '../../i18n/useLocale';
import {layout} from '../../styles/layout';
import type {ExpenseForm} from './useExpenseForm';

/** Edits the time on the clock of the place where the expense was entered. */
export function DateTimeField({form}: {form: ExpenseForm}) {
  const {t} = useTranslation();
  const locale = useLocale();
  const {DateTimeInput} = usePlatform();
  const {occurredAt, utcOffsetMinutes} = form.fields;
  const date = getLocalDate(occurredAt, utcOffsetMinutes);
  const time = getLocalTime(occurredAt, utcOffsetMinutes);
  const changeDateTime = (newDate: string, newTime: string) =>
    form.changeFields({
      occurredAt: combineDateAndTime(newDate, newTime, utcOffsetMinutes),
    });
  return (
    <View style={[layout.wrap, layout.shrink]}>
      <DateTimeInput
        mode="date"
        label={t('expense.fields.date')}
        locale={locale}
        value={date}
        onChange={newDate => changeDateTime(newDate, time)}
      />
      <DateTimeInput
        mode="time"
        label={t('expense.fields.time')}
        locale={locale}
        value={time}
        onChange={newTime => changeDateTime(date, newTime)}
      />
    </View>
  );
}
