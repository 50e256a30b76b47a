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
  userId: string;
  size?: number;
}

/** Colours follow the order of joining, so they differ within a family and are the same on every device. */
export function MemberAvatar({ledger, userId, size = 28}: MemberAvatarProps) {
  const index = ledger.participants.findIndex(({id}) => id === userId);
  const hueName = AVATAR_HUES[index % AVATAR_HUES.length] ?? 'slate';
  const {color, tint} = useTheme().hues[hueName];
  const [initial] = ledger.participants[index]?.displayName ?? '';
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
