import {StyleSheet, Text, type TextProps} from 'react-native';
import {limitFontScale} from '../../styles/amountSize';
import {
  FONT_FAMILY,
  sizes,
  typography,
  type ColorName,
} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {joinAmountSigns} from '../../utils/joinAmountSigns';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Digits of equal width, for amounts. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  children,
  ...props
}: AppTextProps) {
  const colorStyles = useColorStyles();
  const {fontSize} = typography[variant];
  const text = typeof children === 'string' ? children : '';
  return (
    <Text
      maxFontSizeMultiplier={limitFontScale(
        text,
        fontSize,
        sizes.maxFontSize / fontSize,
      )}
      {...props}
      style={[
        styles.text,
        styles[variant],
        align && styles[align],
        isTabular && styles.tabular,
        colorStyles[color],
        style,
      ]}>
      {text && !props.selectable ? joinAmountSigns(text) : children}
    </Text>
  );
}

const useColorStyles = createThemedStyles(({colors}) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, {color}]),
  ),
);

const styles = StyleSheet.create({
  ...typography,
  text: {
    // A long word or amount breaks instead of leaving its container.
    minWidth: 0,
    maxWidth: '100%',
    fontFamily: FONT_FAMILY,
    // Both UI languages read from the left, also around an Arabic merchant name.
    textAlign: 'left',
  },
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
  tabular: {fontVariant: ['tabular-nums']},
});
