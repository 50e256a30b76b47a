import Feather from '@expo/vector-icons/Feather';
import type {ColorName} from '../../styles/theme';
import {useTheme} from '../../styles/useTheme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({name, size = 20, color = 'textSecondary'}: IconProps) {
  const {colors} = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
