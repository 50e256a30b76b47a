import {useTranslation} from 'react-i18next';
import {Button} from '../components/common/Button';
import {Notice} from '../components/common/Notice';
import {AiBoostChanges} from '../components/pro/AiBoostChanges';
import {AiDisclosureDialog} from '../components/pro/AiDisclosureDialog';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {
  abortAiBoost,
  usePrepareAiDisclosureMutation,
  useRunAiBoostMutation,
} from '../store/proEndpoints';
import type {DraftItem} from '../types/thread';

/** The part of a draft card that offers AI Boost, shows its progress, and lists what it changed. */
export function AiBoostContainer({draft}: {draft: DraftItem}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const needsSignIn = useAppSelector(
    state => !state.account.account || state.account.needsSignIn,
  );
  const [prepareDisclosure, {data: disclosure, reset: closeDisclosure}] =
    usePrepareAiDisclosureMutation();
  // The state outlives the card, which the list unmounts on scrolling. Another first attachment is a new request.
  const fixedCacheKey = [draft.id, draft.attachments[0]?.id].join();
  const [runAiBoost, {data: result, isLoading}] = useRunAiBoostMutation({
    fixedCacheKey,
  });

  const hasContent =
    draft.sourceMessageId !== null || draft.attachments.length > 0;
  if (!hasContent || draft.recognitionStatus === 'pending') {
    return null;
  }
  if (isLoading) {
    const action = {
      label: t('common.cancel'),
      onPress: () => abortAiBoost(dispatch, fixedCacheKey),
    };
    return (
      <Notice
        isBusy
        tone="accent"
        message={t('aiBoost.running')}
        action={action}
      />
    );
  }
  if (result) {
    return <AiBoostChanges {...result} />;
  }
  return (
    <>
      <Button
        variant="plain"
        icon="zap"
        label={t('aiBoost.title')}
        onPress={() =>
          prepareDisclosure({ledgerId: draft.ledgerId, id: draft.id})
        }
      />
      {disclosure && (
        <AiDisclosureDialog
          disclosure={disclosure}
          needsSignIn={needsSignIn}
          onSend={() => {
            closeDisclosure();
            runAiBoost(disclosure);
          }}
          onCancel={closeDisclosure}
        />
      )}
    </>
  );
}
