import type {HueName} from '../../styles/theme';
import {useTheme} from '../../styles/useTheme';
import type {LedgerSummary} from '../../types/ledger';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Circle} from '../common/IconCircle';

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

interface MemberAvatarProps {
  ledger: LedgerSummary;
  /** Selects the colour, which is then the same on every device. */
  userId: string;
  size?: number;
}

export function MemberAvatar({ledger, userId, size = 28}: MemberAvatarProps) {
  const hueIndex = parseInt(userId.slice(0, 4), 16) % AVATAR_HUES.length;
  const {color, tint} = useTheme().hues[AVATAR_HUES[hueIndex] ?? 'slate'];
  const member = ledger.participants.find(({id}) => id === userId);
  const [initial] = member?.displayName ?? '';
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
