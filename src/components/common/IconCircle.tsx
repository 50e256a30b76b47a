import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, type Tone, TONES} from '../../styles/theme';
import {useTheme} from '../../styles/useTheme';
import {Icon, type IconName} from './Icon';

interface CircleProps {
  size: number;
  backgroundColor: string;
  children: ReactNode;
}

export function Circle({size, backgroundColor, children}: CircleProps) {
  return (
    <View
      aria-hidden
      style={[styles.circle, {width: size, height: size, backgroundColor}]}>
      {children}
    </View>
  );
}

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'accent',
  size = 40,
}: IconCircleProps) {
  const {colors} = useTheme();
  const {color, tint} = TONES[tone];
  return (
    <Circle size={size} backgroundColor={colors[tint]}>
      <Icon name={icon} size={size / 2} color={color} />
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
