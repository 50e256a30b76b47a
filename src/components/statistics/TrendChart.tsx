import {StyleSheet, View} from 'react-native';
import {AppText} from '../common/AppText';
import {TrendPlot, type TrendPlotProps} from './TrendPlot';
import {useIsChartReady} from './useIsChartReady';

const AXIS_LABEL_WIDTH = 56;

export function TrendChart(props: TrendPlotProps) {
  const isReady = useIsChartReady();
  return (
    <View>
      <View style={styles.plot}>{isReady && <TrendPlot {...props} />}</View>
      <View aria-hidden style={styles.slots}>
        {props.bars.map(({axisLabel}, index) => (
          <View key={index} style={styles.axisSlot}>
            {axisLabel !== null && (
              <AppText
                variant="caption"
                color="textSecondary"
                align="center"
                allowFontScaling={false}
                style={styles.axisLabel}>
                {axisLabel}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {height: 120},
  slots: {flexDirection: 'row'},
  axisSlot: {flex: 1, alignItems: 'center'},
  axisLabel: {
    width: AXIS_LABEL_WIDTH,
    maxWidth: AXIS_LABEL_WIDTH,
    marginTop: 4,
  },
});
