import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {AppText} from '../common/AppText';
import {AppTextInput, type AppTextInputProps} from '../common/AppTextInput';
import {LengthError} from '../common/FieldError';

/** A label and, on the right, a control that has its own accessible name. */
export function FormRow({label, children}: PropsWithChildren<{label: string}>) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText aria-hidden color="textSecondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}

export function FormTextRow({
  maxLength,
  ...props
}: AppTextInputProps & {value: string; maxLength: number}) {
  const styles = useStyles();
  return (
    <>
      <FormRow label={props.label}>
        <AppTextInput {...props} style={styles.input} />
      </FormRow>
      <LengthError text={props.value} maxLength={maxLength} />
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  input: {
    flex: 1,
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md - 1,
    textAlign: 'right',
  },
}));
