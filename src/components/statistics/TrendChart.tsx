import {StyleSheet, View} from 'react-native';
import {Bar, CartesianChart} from 'victory-native';
import {layout} from '../../styles/layout';
import {useTheme} from '../../styles/useTheme';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';

const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_WIDTH = 32;
const ROUNDED_CORNERS = {topLeft: 3, topRight: 3};
const AXIS_LABEL_WIDTH = 56;

export interface ChartBar {
  value: number;
  /** The text alternative. */
  label: string;
  axisLabel: string | null;
}

interface TrendChartProps {
  label: string;
  bars: ChartBar[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function TrendChart({
  label,
  bars,
  selectedIndex,
  onSelect,
}: TrendChartProps) {
  const {colors} = useTheme();
  const values = bars.map(bar => bar.value);
  return (
    <View>
      <View style={styles.plot}>
        <CartesianChart
          data={values.map((value, index) => ({index, value}))}
          xKey="index"
          yKeys={['value']}
          domain={{
            x: [-0.5, bars.length - 0.5],
            y: [Math.min(0, ...values), Math.max(0.01, ...values)],
          }}
          xAxis={{lineWidth: 0, labelOffset: 0}}
          yAxis={[{tickValues: [0], lineColor: colors.border, labelOffset: 0}]}>
          {({points, chartBounds}) => {
            const slotWidth =
              (chartBounds.right - chartBounds.left) / bars.length;
            const barProps = {
              chartBounds,
              barWidth: Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH),
              roundedCorners: ROUNDED_CORNERS,
              color: colors.accent,
            };
            return (
              <>
                <Bar {...barProps} points={points.value} opacity={0.45} />
                <Bar
                  {...barProps}
                  points={points.value.slice(selectedIndex, selectedIndex + 1)}
                />
              </>
            );
          }}
        </CartesianChart>
        <View
          role="radiogroup"
          aria-label={label}
          style={[StyleSheet.absoluteFill, styles.slots]}>
          {bars.map((bar, index) => (
            <Touchable
              key={index}
              isRepeatable
              role="radio"
              aria-label={bar.label}
              aria-checked={index === selectedIndex}
              onPress={() => onSelect(index)}
              style={layout.fill}
            />
          ))}
        </View>
      </View>
      <View aria-hidden style={styles.slots}>
        {bars.map(({axisLabel}, index) => (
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
  axisLabel: {width: AXIS_LABEL_WIDTH, marginTop: 4},
});
