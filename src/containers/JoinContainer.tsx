import type {StackScreenProps} from '@react-navigation/stack';
import {useState} from 'react';
import {useOpenNewLedger} from '../hooks/useOpenNewLedger';
import {JoinScreen} from '../screens/JoinScreen';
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
  const {requireSync, consentDialog} = useSyncConsent();
  const previewQuery = usePreviewInviteQuery(link, {skip: link === ''});
  const [acceptInvite, {data: ledgerId, isLoading}] = useAcceptInviteMutation();
  useOpenNewLedger(ledgerId);
  return (
    <>
      <JoinScreen
        link={link}
        preview={previewQuery.currentData}
        previewQuery={previewQuery}
        isJoining={isLoading}
        onChangeLink={setLink}
        onJoin={async () => (await requireSync()) && acceptInvite(link)}
        onBack={navigation.goBack}
      />
      {consentDialog}
    </>
  );
}
