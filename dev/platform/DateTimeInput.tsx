import {ChipView} from '../../src/components/common/Chip';
import {createDateFormat} from '../../src/i18n/dateFormat';
import type {DateTimeInputProps} from '../../src/platform/dateTimeInput';

/**
 * The browser's input formats its value in the browser's language, so it is a transparent overlay on the app's own text.
 * It is uncontrolled, because the browser reports each incomplete value while the user types.
 */
export function DateTimeInput({
  mode,
  value,
  label,
  locale,
  onChange,
}: DateTimeInputProps) {
  const isDate = mode === 'date';
  const text = isDate
    ? createDateFormat(locale, value).formatPattern(value, 'dayWithYear')
    : value;
  return (
    <div className="date-time-input">
      <div aria-hidden>
        <ChipView icon={isDate ? 'calendar' : 'clock'} label={text} />
      </div>
      <input
        required
        type={mode}
        aria-label={label}
        {...(isDate && {min: '1901-01-01', max: '2998-12-31'})}
        ref={input => {
          if (input && input !== document.activeElement) {
            input.value = value;
          }
        }}
        onClick={({currentTarget}) => currentTarget.showPicker()}
        onChange={({target}) => target.validity.valid && onChange(target.value)}
        onBlur={({target}) => {
          target.value = value;
        }}
      />
    </div>
  );
}
