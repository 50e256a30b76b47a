import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {radii, sizes, spacing, type Tone, TONES} from '../../styles/theme';
import {useTheme} from '../../styles/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Shows a spinner instead of `icon`. */
  isBusy?: boolean;
  action?: {label: string; onPress(): unknown};
  /** Spans the screen below its header. */
  isBanner?: boolean;
  /** The controls that answer the notice. */
  children?: ReactNode;
}

export function Notice({
  message,
  tone = 'warning',
  icon = 'alert-circle',
  isBusy,
  action,
  isBanner,
  children,
}: NoticeProps) {
  const {colors} = useTheme();
  const {color, tint} = TONES[tone];
  return (
    <View
      style={[
        styles.notice,
        isBanner && styles.banner,
        {backgroundColor: colors[tint]},
      ]}>
      <View style={layout.row}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon name={icon} size={16} color={color} />
        )}
        <AppText variant="label" color={color} style={layout.fill}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={color} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
  banner: {paddingHorizontal: spacing.xl, borderRadius: 0},
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
  actionLabel: {textDecorationLine: 'underline'},
});
