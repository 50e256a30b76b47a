import {StyleSheet} from 'react-native';
import {sizes, spacing} from './theme';

/** Layout styles that many components need. */
export const layout = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  stack: {gap: spacing.sm},
  /** Enlarges a control that is only a short text. */
  touchTarget: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  /** Widens the only button of a screen, whose label can be two Chinese characters. */
  soleButton: {minWidth: 160},
  /** Has the screen's side margins, and is centred when it is given a maximum width. */
  column: {width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg},
});
