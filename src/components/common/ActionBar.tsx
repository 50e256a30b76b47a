import {View, type ViewProps} from 'react-native';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {IsInButtonRowContext} from './Button';

/** Stays at the bottom of a screen. `style` applies to its content. */
export function ActionBar({style, children, ...props}: ViewProps) {
  const styles = useStyles();
  return (
    <View {...props} style={styles.bar}>
      <View style={[layout.column, styles.content, style]}>{children}</View>
    </View>
  );
}

/** Its buttons wrap when they do not fit, and fill each line. The primary one takes most of the spare width. */
export function ButtonRow(props: ViewProps) {
  const styles = useStyles();
  return (
    <IsInButtonRowContext value={true}>
      <View {...props} style={styles.buttons} />
    </IsInButtonRowContext>
  );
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
