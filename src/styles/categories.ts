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

/** Categories share hues, but the slices of a pie must differ. Earlier rows keep their category's hue. */
export function assignDistinctHues<Row extends {category: Category}>(
  rows: readonly Row[],
): (Row & {hue: HueName})[] {
  const unusedHues = new Set(
    Object.values(CATEGORY_STYLES)
      .map(({hue}) => hue)
      .reverse(),
  );
  return rows.map(row => {
    const ownHue = CATEGORY_STYLES[row.category].hue;
    const [substituteHue = ownHue] = unusedHues;
    const hue = unusedHues.has(ownHue) ? ownHue : substituteHue;
    unusedHues.delete(hue);
    return {...row, hue};
  });
}
