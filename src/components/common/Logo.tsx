import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '../../styles/useTheme';
import {LOGO_CORNER_RADIUS, LOGO_SHAPES, LOGO_SIZE} from './logoShapes';

/** Hidden from screen readers, so show the app's name beside it. */
export function Logo({size}: {size: number}) {
  const {colors} = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
      <Rect
        width={LOGO_SIZE}
        height={LOGO_SIZE}
        rx={LOGO_CORNER_RADIUS}
        fill={colors.primary}
      />
      {LOGO_SHAPES.map(({path, opacity}) => (
        <Path key={path} d={path} fill={colors.onPrimary} opacity={opacity} />
      ))}
    </Svg>
  );
}
