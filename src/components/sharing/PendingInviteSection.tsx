import type {Invite} from '@tallygoose/core/protocol';
import {useTranslation} from 'react-i18next';
import {useDateFormat, useTimeZone} from '../../contexts/TodayContext';
import {IconButton} from '../common/IconButton';
import {ListRow} from '../common/ListRow';
import {QueryErrorNotice, type QueryStatus} from '../common/QueryState';
import {ListSection, Section} from '../common/Section';

interface PendingInviteSectionProps {
  invites: Invite[];
  query: QueryStatus;
  onCancelInvite(inviteId: string): unknown;
}

export function PendingInviteSection({
  invites,
  query,
  onCancelInvite,
}: PendingInviteSectionProps) {
  const {t} = useTranslation();
  const {utcOffsetMinutes} = useTimeZone();
  const {formatDateTime} = useDateFormat();
  if (query.isError) {
    return (
      <Section title={t('sharing.pendingInvites')}>
        <QueryErrorNotice query={query} />
      </Section>
    );
  }
  return (
    invites.length > 0 && (
      <ListSection title={t('sharing.pendingInvites')}>
        {invites.map(({id, role, expiresAt}) => (
          <ListRow
            key={id}
            icon="link"
            title={t(`ledgers.roles.${role}`)}
            subtitle={t('sharing.expires', {
              time: formatDateTime(expiresAt, utcOffsetMinutes),
            })}
            trailing={
              <IconButton
                icon="x"
                label={t('sharing.cancelInvite')}
                onPress={() => onCancelInvite(id)}
              />
            }
          />
        ))}
      </ListSection>
    )
  );
}
