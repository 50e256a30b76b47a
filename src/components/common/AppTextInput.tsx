import type {ComponentPropsWithRef} from 'react';
import {TextInput} from 'react-native';
import {FONT_FAMILY, sizes, typography} from '../../styles/theme';
import {createThemedStyles, useTheme} from '../../styles/useTheme';

/** Without `maxLength`, which interrupts IME composition and cuts pasted text silently. */
export type AppTextInputProps = Omit<
  ComponentPropsWithRef<typeof TextInput>,
  'maxLength'
> & {
  /** The accessible name. */
  label: string;
};

export function AppTextInput({label, style, ...props}: AppTextInputProps) {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    color: colors.text,
    fontFamily: FONT_FAMILY,
    fontSize: typography.body.fontSize,
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
