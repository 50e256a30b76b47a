import {View, type ViewProps} from 'react-native';
import {radii, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';

/** The screen's side margins and a card's own padding. */
export const CARD_MARGINS = 4 * spacing.lg;

export function Card({style, ...props}: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
