import {View} from 'react-native';
import {radii, sizes} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

interface CheckboxProps {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({label, isChecked, onChange}: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}>
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="check" size={14} color="onPrimary" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderWidth: 1.5,
    borderColor: colors.switchTrack,
    borderRadius: radii.round,
  },
  checkedBox: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
