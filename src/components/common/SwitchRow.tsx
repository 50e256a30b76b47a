import {View} from 'react-native';
import {radii} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {ListRow, type ListRowProps} from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'badge' | 'disabled'
> {
  isOn: boolean;
  onChange(isOn: boolean): unknown;
}

/** The whole row is the control. A `Switch` inside it would be a second one, with a touch target below 44 points. */
export function SwitchRow({isOn, onChange, ...props}: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.switchTrack,
  },
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    backgroundColor: colors.onPrimary,
  },
}));
