import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface StepperProps {
  /** Describes the item at `index`. */
  label: string;
  previousLabel: string;
  nextLabel: string;
  index: number;
  itemCount: number;
  onChangeIndex(index: number): void;
}

/** Moves through pages or chart bars without a gesture. */
export function Stepper({
  label,
  previousLabel,
  nextLabel,
  index,
  itemCount,
  onChangeIndex,
}: StepperProps) {
  function getStepProps(targetIndex: number) {
    const disabled = targetIndex < 0 || targetIndex >= itemCount;
    return {
      disabled,
      isRepeatable: true,
      color: disabled ? 'border' : 'accent',
      onPress: () => onChangeIndex(targetIndex),
    } as const;
  }

  return (
    <View style={[layout.row, styles.stepper]}>
      <IconButton
        icon="chevron-left"
        label={previousLabel}
        {...getStepProps(index - 1)}
      />
      <AppText
        isTabular
        variant="label"
        align="center"
        aria-live="polite"
        style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={nextLabel}
        {...getStepProps(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {justifyContent: 'center'},
  // The buttons stay under the finger while the label's length changes.
  label: {flex: 1, maxWidth: 280},
});
