import type {LedgerSummary} from '../../types/ledger';
import {Avatar} from '../common/Avatar';

interface MemberAvatarProps {
  ledger: LedgerSummary;
  userId: string;
  size?: number;
}

export function MemberAvatar({ledger, ...props}: MemberAvatarProps) {
  const member = ledger.participants.find(({id}) => id === props.userId);
  return <Avatar {...props} name={member?.displayName ?? ''} />;
}
