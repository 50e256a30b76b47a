import type {DateTimeInputProps} from '../../src/platform/dateTimeInput';

/** Uncontrolled, because the browser reports each incomplete value while the user types. */
export function DateTimeInput({
  mode,
  value,
  label,
  onChange,
}: DateTimeInputProps) {
  return (
    <input
      required
      className="date-time-input"
      type={mode}
      aria-label={label}
      {...(mode === 'date' && {min: '1901-01-01', max: '2998-12-31'})}
      ref={input => {
        if (input && input !== document.activeElement) {
          input.value = value;
        }
      }}
      onChange={({target}) => target.validity.valid && onChange(target.value)}
      onBlur={({target}) => {
        target.value = value;
      }}
    />
  );
}
