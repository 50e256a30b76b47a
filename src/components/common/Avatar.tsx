import type {HueName} from '../../styles/theme';
import {useTheme} from '../../styles/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Circle} from './IconCircle';

const AVATAR_HUES: HueName[] = [
  'blue',
  'green',
  'pink',
  'orange',
  'violet',
  'teal',
  'fuchsia',
  'cyan',
];

interface AvatarProps {
  /** Selects the colour, which is then the same on every device. */
  userId: string;
  /** Empty for a user who has not signed in, or has no display name. */
  name: string;
  size?: number;
}

export function Avatar({userId, name, size = 28}: AvatarProps) {
  const hueIndex = parseInt(userId.slice(0, 4), 16) % AVATAR_HUES.length;
  const {color, tint} = useTheme().hues[AVATAR_HUES[hueIndex] ?? 'slate'];
  const [initial] = name;
  return (
    <Circle size={size} backgroundColor={tint}>
      {initial ? (
        <AppText
          variant={size < 36 ? 'captionStrong' : 'subheading'}
          allowFontScaling={false}
          style={{color}}>
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <Icon name="user" size={size / 2} color="text" />
      )}
    </Circle>
  );
}
