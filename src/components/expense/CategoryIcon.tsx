import Ionicons from '@expo/vector-icons/Ionicons';
import type {Category} from '@tallygoose/core';
import {CATEGORY_STYLES} from '../../styles/categories';
import {useTheme} from '../../styles/useTheme';
import {Circle} from '../common/IconCircle';

export function CategoryIcon({
  category,
  size = 40,
}: {
  category: Category;
  size?: number;
}) {
  const {icon, hue} = CATEGORY_STYLES[category];
  const {color, tint} = useTheme().hues[hue];
  return (
    <Circle size={size} backgroundColor={tint}>
      <Ionicons name={icon} size={size / 2} color={color} />
    </Circle>
  );
}
