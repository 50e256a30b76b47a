import type Ionicons from '@expo/vector-icons/Ionicons';
import type {Category} from '@tallygoose/core';
import type {HueName} from './theme';

export const CATEGORY_STYLES: Record<
  Category,
  {icon: keyof typeof Ionicons.glyphMap; hue: HueName}
> = {
  food: {icon: 'restaurant', hue: 'pink'},
  groceries: {icon: 'cart', hue: 'green'},
  transport: {icon: 'car', hue: 'blue'},
  fuel: {icon: 'speedometer', hue: 'orange'},
  hotels: {icon: 'bed', hue: 'violet'},
  flights: {icon: 'airplane', hue: 'cyan'},
  shopping: {icon: 'bag-handle', hue: 'orange'},
  entertainment: {icon: 'film', hue: 'fuchsia'},
  rent: {icon: 'key', hue: 'teal'},
  mortgage: {icon: 'home', hue: 'lime'},
  car_payment: {icon: 'car-sport', hue: 'slate'},
  utilities: {icon: 'flash', hue: 'amber'},
  internet: {icon: 'wifi', hue: 'lime'},
  healthcare: {icon: 'medkit', hue: 'red'},
  education: {icon: 'school', hue: 'violet'},
  insurance: {icon: 'shield-checkmark', hue: 'cyan'},
  gifts: {icon: 'gift', hue: 'red'},
  fees: {icon: 'receipt', hue: 'amber'},
  office: {icon: 'briefcase', hue: 'teal'},
  other: {icon: 'ellipsis-horizontal', hue: 'slate'},
};
