import {StyleSheet, View} from 'react-native';
import {Pie, PolarChart} from 'victory-native';
import {spacing} from '../../styles/theme';
import {useIsChartReady} from './useIsChartReady';

interface CategoryPieProps {
  /** The text alternative. */
  label: string;
  slices: {label: string; share: number; color: string}[];
}

export function CategoryPie({label, slices}: CategoryPieProps) {
  const isReady = useIsChartReady();
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {isReady && (
        <PolarChart
          data={slices}
          labelKey="label"
          valueKey="share"
          colorKey="color">
          <Pie.Chart innerRadius="55%" startAngle={-90} />
        </PolarChart>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {height: 190, marginVertical: spacing.sm},
});
