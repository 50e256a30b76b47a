import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {radii, spacing, type Tone, TONES} from '../../styles/theme';
import {useTheme} from '../../styles/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({label, tone = 'neutral', icon}: BadgeProps) {
  const {colors} = useTheme();
  const {color, tint} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[tint]}]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
  },
});
