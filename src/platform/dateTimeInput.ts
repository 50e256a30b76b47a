import type {LocalDate, Locale, LocalTime} from '@tallygoose/core';

/** Props of the platform's date or time control. Values are wall-clock values, independent of any time zone. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  value: LocalDate | LocalTime;
  /** The accessible name. */
  label: string;
  locale: Locale;
  onChange(value: LocalDate | LocalTime): void;
}
