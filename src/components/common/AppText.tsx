import {StyleSheet, Text, type TextProps} from 'react-native';
import {
  FONT_FAMILY,
  sizes,
  typography,
  type ColorName,
} from '../../styles/theme';
import {useTheme} from '../../styles/useTheme';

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
  ...props
}: AppTextProps) {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={sizes.maxFontSize / typography[variant].fontSize}
      {...props}
      style={[
        styles.text,
        styles[variant],
        align && styles[align],
        isTabular && styles.tabular,
        {color: colors[color]},
        style,
      ]}
    />
  );
}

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
