import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IncomingShareSheet} from '../components/chat/IncomingShareSheet';
import {useTrackImport} from '../contexts/FileImportContext';
import {useHasOpenModal} from '../contexts/LayerStackContext';
import {useLedgers} from '../contexts/LedgerContext';
import {usePlatform} from '../contexts/PlatformContext';
import {useShowToast} from '../contexts/ToastContext';
import type {IncomingShare} from '../platform/incomingShares';
import {
  useImportShareMutation,
  useListPendingSharesMutation,
} from '../store/chatEndpoints';
import {hasSucceeded} from '../store/hasSucceeded';
import {canEditExpenses} from '../utils/canEditExpenses';

/** Imports each share into the only writable ledger, or asks for one. Without a ledger, shares stay queued. */
export function IncomingShareContainer() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {incomingShares} = usePlatform();
  const showToast = useShowToast();
  const trackImport = useTrackImport();
  const hasOpenModal = useHasOpenModal();
  const ledgers = useLedgers().filter(canEditExpenses);
  const [listPendingShares] = useListPendingSharesMutation();
  const [importShare] = useImportShareMutation();
  const [shares, setShares] = useState<IncomingShare[]>([]);
  const [handledIds, setHandledIds] = useState<string[]>([]);
  const nextShare = shares.find(({id}) => !handledIds.includes(id));

  useEffect(() => {
    const loadShares = async () =>
      setShares((await listPendingShares()).data ?? []);
    loadShares();
    return incomingShares.subscribe(loadShares);
  }, [incomingShares, listPendingShares]);

  const startImport = useCallback(
    async (share: IncomingShare, ledgerId: string) => {
      setHandledIds(ids => [...ids, share.id]);
      const isImported = await trackImport(
        {targetId: ledgerId, fileCount: share.files.length},
        observer => hasSucceeded(importShare({...observer, ledgerId, share})),
      );
      // A failed share is tried again when the queue is next read.
      if (!isImported) {
        setShares([]);
        setHandledIds(ids => ids.filter(id => id !== share.id));
      }
    },
    [trackImport, importShare],
  );
  const openChat = useCallback(
    (ledgerId: string) =>
      navigation.navigate('Ledger', {ledgerId, screen: 'Chat'}, {pop: true}),
    [navigation],
  );

  const onlyLedgerId = ledgers.length === 1 ? ledgers[0]?.id : undefined;
  useEffect(() => {
    if (nextShare && onlyLedgerId) {
      startImport(nextShare, onlyLedgerId);
      // Navigating would close a form, and lose what was typed in it.
      if (!hasOpenModal) {
        openChat(onlyLedgerId);
      }
    }
  }, [nextShare, onlyLedgerId, hasOpenModal, startImport, openChat]);

  const needsLedger = nextShare !== undefined && ledgers.length === 0;
  useEffect(() => {
    if (needsLedger) {
      showToast({message: t('incomingShares.needsLedger')});
    }
  }, [needsLedger, shares, showToast, t]);

  return (
    nextShare &&
    ledgers.length > 1 && (
      <IncomingShareSheet
        share={nextShare}
        ledgers={ledgers}
        onSelectLedger={ledgerId => {
          startImport(nextShare, ledgerId);
          openChat(ledgerId);
        }}
        onDiscard={() => {
          setHandledIds([...handledIds, nextShare.id]);
          return incomingShares.acknowledgeShare(nextShare.id);
        }}
        onClose={() => {
          setShares([]);
          showToast({message: t('incomingShares.postponed')});
        }}
      />
    )
  );
}
