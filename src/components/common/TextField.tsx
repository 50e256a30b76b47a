import {View} from 'react-native';
import {radii, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {AppText} from './AppText';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';
import {LengthError} from './FieldError';

type TextFieldProps = AppTextInputProps & {value: string; maxLength: number};

/** A boxed input below its label. */
export function TextField({maxLength, ...props}: TextFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textSecondary">
        {props.label}
      </AppText>
      <AppTextInput {...props} style={styles.input} />
      <LengthError text={props.value} maxLength={maxLength} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  field: {gap: spacing.xs},
  input: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
