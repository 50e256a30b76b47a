import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {combineDateAndTime, getLocalDate, getLocalTime} from '@tallygoose/core';
import {Pressable, Text} from 'react-native';
import {createDateFormat} from '../../i18n/dateFormat';
import {
  FONT_FAMILY,
  radii,
  sizes,
  spacing,
  typography,
} from '../../styles/theme';
import {createThemedStyles, useTheme} from '../../styles/useTheme';
import type {DateTimeInputProps} from '../dateTimeInput';

/** Both have the 24-hour clock and the order of day and month that the rest of the app shows. */
const PICKER_LOCALES = {en: 'en-GB', zh: 'zh-Hans-CN'};

/** The pickers exchange instants. In UTC, these convert to wall-clock values whatever the device's time zone is. */
function getPickerProps({mode, value, onChange}: DateTimeInputProps) {
  const instant =
    mode === 'date'
      ? combineDateAndTime(value, '12:00', 0)
      : combineDateAndTime('2000-01-01', value, 0);
  const getWallClockValue = mode === 'date' ? getLocalDate : getLocalTime;
  return {
    mode,
    value: new Date(instant),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) =>
      onChange(getWallClockValue(date.toISOString(), 0)),
  };
}

export function IosDateTimeInput(props: DateTimeInputProps) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  return (
    <DateTimePicker
      {...getPickerProps(props)}
      accessibilityLabel={props.label}
      display="compact"
      locale={PICKER_LOCALES[props.locale]}
      accentColor={colors.accent}
      themeVariant={isDark ? 'dark' : 'light'}
      style={styles.compactPicker}
    />
  );
}

export function AndroidDateTimeInput(props: DateTimeInputProps) {
  const styles = useStyles();
  const {mode, value, label, locale} = props;
  const text =
    mode === 'date'
      ? createDateFormat(locale, value).formatPattern(value, 'dayWithYear')
      : value;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      onPress={() =>
        DateTimePickerAndroid.open({...getPickerProps(props), is24Hour: true})
      }
      style={({pressed}) => [styles.field, pressed && styles.pressedField]}>
      <Text style={styles.text}>{text}</Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  compactPicker: {alignSelf: 'flex-start', minHeight: sizes.touchTarget},
  field: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  pressedField: {backgroundColor: colors.accentTint},
  text: {...typography.body, fontFamily: FONT_FAMILY, color: colors.text},
}));
