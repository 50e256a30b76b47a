import type {StackScreenProps} from '@react-navigation/stack';
import {useState} from 'react';
import {useLedgers} from '../contexts/LedgerContext';
import {useOpenNewLedger} from '../hooks/useOpenNewLedger';
import {JoinScreen} from '../screens/JoinScreen';
import {useAppSelector} from '../store/hooks';
import {
  useAcceptInviteMutation,
  usePreviewInviteQuery,
} from '../store/sharingEndpoints';
import type {RootStackParamList} from '../types/routes';
import {useSyncConsent} from './useSyncConsent';

export function JoinContainer({
  route,
  navigation,
}: StackScreenProps<RootStackParamList, 'Join'>) {
  const [link, setLink] = useState(route.params?.link ?? '');
  const isSyncEnabled = useAppSelector(state => state.account.isSyncEnabled);
  const {requireSync, consentDialog} = useSyncConsent();
  const previewQuery = usePreviewInviteQuery(link, {skip: link === ''});
  const [acceptInvite, {data: ledgerId, isLoading}] = useAcceptInviteMutation();
  useOpenNewLedger(ledgerId ?? undefined);

  // The ledger reaches the device before the join has finished, which must not change the preview.
  const ledgers = useLedgers();
  const [ledgersBeforeJoin, setLedgersBeforeJoin] = useState(ledgers);
  if (ledgers !== ledgersBeforeJoin && !isLoading && !ledgerId) {
    setLedgersBeforeJoin(ledgers);
  }
  const preview = previewQuery.currentData;

  return (
    <>
      <JoinScreen
        link={link}
        preview={preview}
        currentRole={
          ledgersBeforeJoin.find(({id}) => id === preview?.ledgerId)?.role
        }
        previewQuery={previewQuery}
        isJoining={isLoading}
        onChangeLink={setLink}
        onJoin={async () =>
          (isSyncEnabled || (await requireSync())) && acceptInvite(link)
        }
        onBack={navigation.goBack}
      />
      {consentDialog}
    </>
  );
}
