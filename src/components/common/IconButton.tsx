import {StyleSheet} from 'react-native';
import {type ColorName, radii, sizes} from '../../styles/theme';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  color,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
