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
  fullWidth: {maxWidth: '100%'},
  /** One centred column with the screen's side margins. */
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
});
