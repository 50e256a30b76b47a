import type {ComponentPropsWithRef, PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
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

interface ScreenContentProps extends ComponentPropsWithRef<typeof ScrollView> {
  /** Continues the header but scrolls with the content, so that it cannot fill a small screen. */
  summary?: ReactNode;
}

/** One scrolling column of sections. */
export function ScreenContent({
  summary,
  contentContainerStyle,
  children,
  ...props
}: ScreenContentProps) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={layout.grow}>
      {summary}
      <View
        style={[
          layout.column,
          styles.content,
          {paddingBottom},
          contentContainerStyle,
        ]}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {gap: spacing.lg, paddingTop: spacing.lg},
}));
