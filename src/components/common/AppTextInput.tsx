import type {ComponentPropsWithRef} from 'react';
import {TextInput} from 'react-native';
import {FONT_FAMILY, radii, sizes, typography} from '../../styles/theme';
import {createThemedStyles, useTheme} from '../../styles/useTheme';
import {useFocusRing} from './useFocusRing';

/** Without `maxLength`, which interrupts IME composition and cuts pasted text silently. */
export type AppTextInputProps = Omit<
  ComponentPropsWithRef<typeof TextInput>,
  'maxLength'
> & {
  /** The accessible name. */
  label: string;
};

/** A parent that passes `onFocus` and `onBlur` draws the focus ring itself. */
export function AppTextInput({label, style, ...props}: AppTextInputProps) {
  const {colors} = useTheme();
  const styles = useStyles();
  const {focusHandlers, ringStyle} = useFocusRing();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      {...focusHandlers}
      {...props}
      style={[styles.input, style, ringStyle]}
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
    borderRadius: radii.sm,
    // The focus ring replaces the default outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
