import {View} from 'react-native';
import {radii, sizes, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import type {Option} from '../../types/option';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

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
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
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
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  group: {flexDirection: 'row', gap: spacing.sm - 2},
  segment: {
    flex: 1,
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
