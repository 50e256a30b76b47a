import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/theme';

/** Puts its children side by side where the width allows, and otherwise below each other. */
export function Columns({
  gap = spacing.lg,
  children,
}: PropsWithChildren<{gap?: number}>) {
  return (
    <View style={[styles.container, {gap}]}>
      {Children.map(
        children,
        child => child && <View style={[styles.column, {gap}]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexDirection: 'row', flexWrap: 'wrap'},
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 340},
});
