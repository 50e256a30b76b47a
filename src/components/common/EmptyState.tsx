import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {sizes, spacing, type Tone} from '../../styles/theme';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The controls for the next step. */
  children?: ReactNode;
}

/** Fills the space of a missing list. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}>
      <View style={styles.content}>
        <IconCircle icon={icon} tone={tone} size={64} />
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText
          variant="detail"
          color="textSecondary"
          align="center"
          style={styles.message}>
          {message}
        </AppText>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  content: {
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.maxMessageWidth,
  },
  message: {marginTop: -spacing.xs, marginBottom: spacing.sm},
});
