import {View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {useBreakpoints} from '../../styles/useBreakpoints';
import {createThemedStyles} from '../../styles/useTheme';

/** Stays at the bottom of a tab. On a tablet no tab bar keeps it clear of the home indicator. */
export function ActionBar({children, ...props}: ViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isTablet} = useBreakpoints();
  return (
    <View
      {...props}
      style={[styles.bar, isTablet && {paddingBottom: insets.bottom}]}>
      <View style={[layout.column, styles.content]}>{children}</View>
    </View>
  );
}

/** Buttons with `layout.grow` share the row, and wrap when they do not fit. */
export function ButtonRow(props: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={styles.buttons} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {gap: spacing.sm, paddingVertical: spacing.sm},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
}));
