import {ScrollView, StyleSheet, View, type ViewProps} from 'react-native';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

/** One row of chips in a screen's column. It scrolls into the side margins. */
export function ChipBar(props: ViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}>
      <View {...props} style={[layout.row, styles.chips]} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {flexGrow: 0, marginHorizontal: -spacing.lg},
  // With this gap the next chip shows at the edge of a phone, which reveals that the row scrolls.
  chips: {gap: spacing.xs, paddingHorizontal: spacing.lg},
});
