import {useState} from 'react';
import {createThemedStyles} from '../../styles/useTheme';

/** `focusHandlers` go on an input, and `ringStyle` on the view that stands for it. */
export function useFocusRing() {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return {
    focusHandlers: {
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
    },
    ringStyle: isFocused && styles.ring,
  };
}

const useStyles = createThemedStyles(({colors}) => ({
  ring: {
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
  },
}));
