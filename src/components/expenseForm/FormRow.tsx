import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {radii, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {AppText} from '../common/AppText';
import {AppTextInput, type AppTextInputProps} from '../common/AppTextInput';
import {LengthError} from '../common/FieldError';
import {Icon} from '../common/Icon';

interface FormRowProps extends PropsWithChildren {
  label: string;
  /** Highlights the row, and replaces `label`. */
  flagLabel?: string;
}

/** Holds a control that takes the whole width. */
export function FormSection({children}: PropsWithChildren) {
  return <View style={useStyles().separator}>{children}</View>;
}

/** A label and, on the right, a control that has its own accessible name. */
export function FormRow({label, flagLabel, children}: FormRowProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.separator,
        styles.row,
        flagLabel !== undefined && styles.flaggedRow,
      ]}>
      {flagLabel === undefined ? (
        <AppText aria-hidden color="textSecondary">
          {label}
        </AppText>
      ) : (
        <View style={[layout.row, styles.flag]}>
          <Icon name="alert-circle" size={16} color="warning" />
          <AppText variant="label" color="warning" style={layout.fill}>
            {flagLabel}
          </AppText>
        </View>
      )}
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
  separator: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.xs,
  },
  flaggedRow: {
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: 0,
    borderRadius: radii.sm,
    backgroundColor: colors.warningTint,
  },
  flag: {width: '100%', paddingTop: spacing.xs},
  input: {
    flexGrow: 1,
    flexBasis: 160,
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md - 1,
    textAlign: 'right',
  },
}));
