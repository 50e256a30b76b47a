import type {ComponentPropsWithRef, PropsWithChildren} from 'react';
import {KeyboardAvoidingView, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';

/** The root of every screen. It shrinks while the keyboard is open. */
export function Screen({children}: PropsWithChildren) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** One scrolling column of sections. */
export function ScreenContent({
  contentContainerStyle,
  ...props
}: ComponentPropsWithRef<typeof ScrollView>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[
        layout.column,
        styles.content,
        {paddingBottom: insets.bottom + spacing.xl},
        contentContainerStyle,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {gap: spacing.lg, paddingTop: spacing.lg},
}));
