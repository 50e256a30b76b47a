import {useTranslation} from 'react-i18next';
import {getMemberName} from '../../i18n/labels';
import type {LedgerSummary} from '../../types/ledger';
import {Avatar} from '../common/Avatar';

interface MemberAvatarProps {
  ledger: LedgerSummary;
  userId: string;
  size?: number;
}

export function MemberAvatar({ledger, ...props}: MemberAvatarProps) {
  const {t} = useTranslation();
  const member = ledger.participants.find(({id}) => id === props.userId);
  return (
    <Avatar
      {...props}
      name={member?.displayName || getMemberName(t, ledger, props.userId)}
    />
  );
}
