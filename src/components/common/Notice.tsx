import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {
  MAX_BAR_FONT_SCALE,
  radii,
  sizes,
  spacing,
  type Tone,
  TONES,
} from '../../styles/theme';
import {useTheme} from '../../styles/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface NoticeProps {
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
  /** Has the margins of the header's summary card. */
  isInHeader?: boolean;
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
  isInHeader,
  children,
}: NoticeProps) {
  const {colors} = useTheme();
  const {color, tint} = TONES[tone];
  const textProps = {
    variant: 'label',
    color,
    ...((isBanner || isInHeader) && {
      maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
    }),
  } as const;
  const notice = (
    <View
      style={[
        styles.notice,
        onPress && styles.button,
        isBanner && styles.banner,
        isInHeader && styles.headerNotice,
        {backgroundColor: colors[tint]},
      ]}>
      <View style={layout.row}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon name={icon} size={16} color={color} />
        )}
        <AppText {...textProps} style={layout.fill}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText {...textProps} style={styles.actionLabel}>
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
  headerNotice: {
    marginHorizontal: spacing.lg - spacing.xl,
    borderRadius: radii.md,
  },
  action: {
    ...layout.touchTarget,
    alignItems: 'flex-end',
    marginVertical: -spacing.sm,
  },
  actionLabel: {textDecorationLine: 'underline'},
});
