import {INVITE_LIFETIME_DAYS, type MemberRole} from '@tallygoose/core/protocol';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Section} from '../common/Section';
import {RoleSelector} from './RoleSelector';

interface InviteSectionProps {
  isBusy: boolean;
  onInvite(role: MemberRole): unknown;
}

export function InviteSection({isBusy, onInvite}: InviteSectionProps) {
  const {t} = useTranslation();
  const [role, setRole] = useState<MemberRole>('viewer');
  return (
    <Section
      title={t('sharing.invite')}
      footnote={t('sharing.inviteHint', {days: INVITE_LIFETIME_DAYS})}>
      <Card>
        <RoleSelector value={role} onChange={setRole} />
        <Button
          icon="share"
          label={t('sharing.shareLink')}
          isBusy={isBusy}
          onPress={() => onInvite(role)}
        />
      </Card>
    </Section>
  );
}
