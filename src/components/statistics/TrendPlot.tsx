import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Bar, CartesianChart} from 'victory-native';
import {useTheme} from '../../styles/useTheme';
import {findNearestBar} from './findNearestBar';

const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_WIDTH = 32;
const ROUNDED_CORNERS = {topLeft: 3, topRight: 3};
const UNSELECTED_OPACITY = 0.45;
const MIN_DRAG_DISTANCE = 8;

export interface ChartBar {
  value: number;
  /** The text alternative. */
  label: string;
  axisLabel: string | null;
}

export interface TrendPlotProps {
  bars: ChartBar[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** A bar is narrower than a finger, so the whole plot is one target that follows a tap or a horizontal drag. */
export function TrendPlot({bars, selectedIndex, onSelect}: TrendPlotProps) {
  const {colors} = useTheme();
  const [plotWidth, setPlotWidth] = useState(1);
  const values = bars.map(bar => bar.value);
  const isRefund = (index: number) => (values[index] ?? 0) < 0;

  const selectBar = ({x}: {x: number}) =>
    onSelect(findNearestBar(values, x / plotWidth));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
      .onUpdate(selectBar),
    Gesture.Tap().runOnJS(true).onStart(selectBar),
  );

  return (
    <>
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
          };
          return (
            <>
              <Bar
                {...barProps}
                color={colors.accent}
                opacity={UNSELECTED_OPACITY}
                points={points.value.filter((_, index) => !isRefund(index))}
              />
              <Bar
                {...barProps}
                color={colors.success}
                opacity={UNSELECTED_OPACITY}
                points={points.value.filter((_, index) => isRefund(index))}
              />
              <Bar
                {...barProps}
                color={isRefund(selectedIndex) ? colors.success : colors.accent}
                points={points.value.slice(selectedIndex, selectedIndex + 1)}
              />
            </>
          );
        }}
      </CartesianChart>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={bars
            .filter((bar, index) => bar.value !== 0 || index === selectedIndex)
            .map(bar => bar.label)
            .join('; ')}
          onLayout={({nativeEvent}) => setPlotWidth(nativeEvent.layout.width)}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </>
  );
}
