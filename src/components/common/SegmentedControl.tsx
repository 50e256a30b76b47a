import {View} from 'react-native';
import {radii, sizes, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import type {Option} from '../../types/option';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

const SEGMENT_GAP = 6;

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly (Option<Value> & {isDisabled?: boolean})[];
  value: Value | null;
  onChange(value: Value): unknown;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  // Segments share the width equally, and wrap when a label needs more.
  const minWidth = `${Math.floor(100 / options.length)}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <View key={option.value} style={[styles.cell, {minWidth}]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              disabled={option.isDisabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                isSelected
                  ? styles.selectedSegment
                  : option.isDisabled && styles.disabledSegment,
              ]}>
              <AppText
                variant="label"
                color={isSelected ? 'accent' : 'text'}
                align="center">
                {option.label}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', margin: -SEGMENT_GAP / 2},
  cell: {flexGrow: 1, padding: SEGMENT_GAP / 2},
  segment: {
    paddingHorizontal: spacing.xs,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  selectedSegment: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  disabledSegment: {opacity: 0.45},
}));
