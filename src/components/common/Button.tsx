import {createContext, useContext} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {layout} from '../../styles/layout';
import {type ColorName, radii, sizes, spacing, TONES} from '../../styles/theme';
import {useTheme} from '../../styles/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const VARIANTS: Record<ButtonVariant, {color: ColorName; tint?: ColorName}> = {
  primary: {color: 'onPrimary', tint: 'primary'},
  secondary: TONES.accent,
  destructive: TONES.danger,
  plain: {color: 'accent'},
};

export const IsInButtonRowContext = createContext(false);

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const {colors} = useTheme();
  const isInRow = useContext(IsInButtonRowContext);
  const {color, tint} = disabled ? TONES.neutral : VARIANTS[variant];
  return (
    <Touchable
      {...props}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        tint && {backgroundColor: colors[tint]},
        style,
        isInRow && (variant === 'primary' ? styles.primaryInRow : layout.grow),
      ]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText
        variant={tint ? 'subheading' : 'bodyStrong'}
        color={color}
        align="center"
        style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  primaryInRow: {flexGrow: 4},
});
