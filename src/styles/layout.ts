import {StyleSheet} from 'react-native';
import {spacing} from './theme';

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
  /** Has the screen's side margins, and is centred when it is given a maximum width. */
  column: {width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg},
});
