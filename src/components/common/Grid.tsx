import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/theme';
import {useIsContentWide} from './useIsContentWide';

/** Cards of equal width, in two columns on a wide screen. */
export function Grid({children}: PropsWithChildren) {
  const isWide = useIsContentWide();
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={[styles.cell, isWide && styles.halfCell]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
  cell: {width: '100%', paddingHorizontal: spacing.sm},
  halfCell: {width: '50%', paddingBottom: spacing.sm},
});
