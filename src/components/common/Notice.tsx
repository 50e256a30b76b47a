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
  /** Makes the whole notice a button. */
  onPress?(): unknown;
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
  onPress,
  isBanner,
  children,
}: NoticeProps) {
  const {colors} = useTheme();
  const {color, tint} = TONES[tone];
  const notice = (
    <View
      style={[
        styles.notice,
        onPress && styles.button,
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
        {onPress && <Icon name="chevron-right" size={18} color={color} />}
      </View>
      {children}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{notice}</Touchable> : notice;
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
  button: {justifyContent: 'center', minHeight: sizes.touchTarget},
  banner: {paddingHorizontal: spacing.xl, borderRadius: 0},
  action: {
    ...layout.touchTarget,
    alignItems: 'flex-end',
    marginVertical: -spacing.sm,
  },
  actionLabel: {textDecorationLine: 'underline'},
});
