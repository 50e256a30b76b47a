import {hasPermission} from '@tallygoose/core';
import type {Invite, MemberRole} from '@tallygoose/core/protocol';
import {useTranslation} from 'react-i18next';
import {Columns} from '../components/common/Columns';
import {Notice} from '../components/common/Notice';
import type {QueryStatus} from '../components/common/QueryState';
import {Screen, ScreenContent} from '../components/common/Screen';
import {ScreenHeader} from '../components/common/ScreenHeader';
import {InviteSection} from '../components/sharing/InviteSection';
import {
  type MemberActions,
  MemberSection,
} from '../components/sharing/MemberSection';
import {PendingInviteSection} from '../components/sharing/PendingInviteSection';
import type {LedgerSummary} from '../types/ledger';

interface SharingScreenProps {
  ledger: LedgerSummary;
  invites: Invite[];
  invitesQuery: QueryStatus;
  isInviting: boolean;
  isNameMissing: boolean;
  memberActions: MemberActions;
  onInvite(role: MemberRole): unknown;
  onCancelInvite(inviteId: string): unknown;
  onOpenSettings(): void;
  onBack(): void;
}

export function SharingScreen({
  ledger,
  invites,
  invitesQuery,
  isInviting,
  isNameMissing,
  memberActions,
  onInvite,
  onCancelInvite,
  onOpenSettings,
  onBack,
}: SharingScreenProps) {
  const {t} = useTranslation();
  const canInvite = hasPermission(ledger.role, 'manageLedger');
  return (
    <Screen>
      <ScreenHeader
        title={t('sharing.title')}
        subtitle={ledger.name}
        onBack={onBack}
        hasBanner
      />
      {isNameMissing && (
        <Notice
          isBanner
          message={t('sharing.nameMissing')}
          action={{label: t('settings.title'), onPress: onOpenSettings}}
        />
      )}
      <ScreenContent>
        <Columns>
          {canInvite && (
            <>
              <InviteSection isBusy={isInviting} onInvite={onInvite} />
              <PendingInviteSection
                invites={invites}
                query={invitesQuery}
                onCancelInvite={onCancelInvite}
              />
            </>
          )}
          <MemberSection ledger={ledger} actions={memberActions} />
        </Columns>
      </ScreenContent>
    </Screen>
  );
}
