import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/theme';

/** Puts its children side by side where the width allows, and otherwise below each other. */
export function Columns({children}: PropsWithChildren) {
  return (
    <View style={styles.container}>
      {Children.map(
        children,
        child => child && <View style={styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg},
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 340, gap: spacing.lg},
});
