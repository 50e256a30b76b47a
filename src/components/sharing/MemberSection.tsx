import {hasPermission} from '@tallygoose/core';
import type {MemberRole} from '@tallygoose/core/protocol';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getMemberName} from '../../i18n/labels';
import type {LedgerSummary} from '../../types/ledger';
import {BottomSheet} from '../common/BottomSheet';
import {DestructiveRow} from '../common/DestructiveRow';
import {ListRow} from '../common/ListRow';
import {ListSection} from '../common/Section';
import {MemberAvatar} from '../ledger/MemberAvatar';
import {RoleSelector} from './RoleSelector';

export interface MemberActions {
  changeRole(userId: string, role: MemberRole): unknown;
  revokeAccess(userId: string): unknown;
  leaveLedger(): unknown;
}

export function MemberSection({
  ledger,
  actions,
}: {
  ledger: LedgerSummary;
  actions: MemberActions;
}) {
  const {t} = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const members = ledger.participants.filter(({isActive}) => isActive);
  const selectedMember = members.find(({id}) => id === selectedId);
  if (selectedId && !selectedMember) {
    setSelectedId(undefined);
  }
  const canLeave = hasPermission(ledger.role, 'leaveLedger');
  const canManage = hasPermission(ledger.role, 'manageLedger');
  return (
    <>
      <ListSection
        title={t('sharing.members')}
        footnote={canManage ? undefined : t('sharing.memberHint')}>
        {members.map(({id, role}) => (
          <ListRow
            key={id}
            leading={<MemberAvatar ledger={ledger} userId={id} size={32} />}
            title={getMemberName(t, ledger, id)}
            value={t(`ledgers.roles.${role}`)}
            onPress={
              canManage && role !== 'owner'
                ? () => setSelectedId(id)
                : undefined
            }
          />
        ))}
        {canLeave && (
          <DestructiveRow
            icon="log-out"
            title={t('sharing.leaveLedger')}
            confirmation={{
              title: t('sharing.leaveTitle', {name: ledger.name}),
              message: t('sharing.leaveMessage'),
              confirmLabel: t('sharing.leave'),
            }}
            onConfirm={actions.leaveLedger}
          />
        )}
      </ListSection>
      {selectedMember && selectedMember.role !== 'owner' && (
        <BottomSheet
          title={getMemberName(t, ledger, selectedMember.id)}
          onRequestClose={() => setSelectedId(undefined)}>
          <RoleSelector
            value={selectedMember.role}
            onChange={role => actions.changeRole(selectedMember.id, role)}
          />
          <DestructiveRow
            icon="user-x"
            title={t('sharing.revoke')}
            confirmation={{
              title: t('sharing.revokeTitle', {
                name: getMemberName(t, ledger, selectedMember.id),
              }),
              message: t('sharing.revokeMessage'),
              confirmLabel: t('sharing.remove'),
            }}
            onConfirm={() => actions.revokeAccess(selectedMember.id)}
          />
        </BottomSheet>
      )}
    </>
  );
}
