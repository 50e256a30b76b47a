import type {StackScreenProps} from '@react-navigation/stack';
import {hasPermission} from '@tallygoose/core';
import type {MemberRole} from '@tallygoose/core/protocol';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../contexts/PlatformContext';
import {useRouteLedger} from '../hooks/useRouteLedger';
import {SharingScreen} from '../screens/SharingScreen';
import {useAppSelector} from '../store/hooks';
import {
  useCancelInviteMutation,
  useChangeRoleMutation,
  useCreateInviteMutation,
  useLeaveLedgerMutation,
  useListInvitesQuery,
  useRevokeAccessMutation,
} from '../store/sharingEndpoints';
import type {RootStackParamList} from '../types/routes';
import {useSyncConsent} from './useSyncConsent';

export function SharingContainer({
  route,
  navigation,
}: StackScreenProps<RootStackParamList, 'Sharing'>) {
  const {t} = useTranslation();
  const {shareSheet} = usePlatform();
  const {ledgerId} = route.params;
  const ledger = useRouteLedger(ledgerId);
  const {account, isSyncEnabled} = useAppSelector(state => state.account);
  const {requireSync, consentDialog} = useSyncConsent();
  const canListInvites =
    isSyncEnabled && ledger && hasPermission(ledger.role, 'manageLedger');
  const invitesQuery = useListInvitesQuery(ledgerId, {skip: !canListInvites});
  const [createInvite, {isLoading: isInviting}] = useCreateInviteMutation();
  const [cancelInvite] = useCancelInviteMutation();
  const [changeRole] = useChangeRoleMutation();
  const [revokeAccess] = useRevokeAccessMutation();
  const [leaveLedger] = useLeaveLedgerMutation();

  async function shareInvite(role: MemberRole) {
    const invite =
      (await requireSync()) && (await createInvite({ledgerId, role})).data;
    if (invite) {
      await shareSheet.shareText(
        t('sharing.inviteText', {name: ledger?.name, url: invite.url}),
      );
    }
  }

  return (
    ledger && (
      <>
        <SharingScreen
          ledger={ledger}
          invites={invitesQuery.data ?? []}
          invitesQuery={invitesQuery}
          isInviting={isInviting}
          isNameMissing={account?.displayName === ''}
          memberActions={{
            changeRole: (userId, role) => changeRole({ledgerId, userId, role}),
            revokeAccess: userId => revokeAccess({ledgerId, userId}),
            leaveLedger: () => leaveLedger(ledgerId),
          }}
          onInvite={shareInvite}
          onCancelInvite={inviteId => cancelInvite({ledgerId, inviteId})}
          onOpenSettings={() => navigation.navigate('Settings')}
          onBack={navigation.goBack}
        />
        {consentDialog}
      </>
    )
  );
}
