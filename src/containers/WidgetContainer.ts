import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import {useLedgers} from '../contexts/LedgerContext';
import {usePlatform} from '../contexts/PlatformContext';
import {useToday} from '../contexts/TodayContext';
import {useLastLedger} from '../hooks/useLastLedger';
import {useLocale} from '../i18n/useLocale';
import {useAppSelector} from '../store/hooks';
import {useGetWidgetSnapshotQuery} from '../store/statisticsEndpoints';

/** Publishes a new snapshot whenever the widgets' ledger, its expenses, the day or a setting changes. */
export function WidgetContainer() {
  const {widgets} = usePlatform();
  const today = useToday();
  const locale = useLocale();
  const ledgers = useLedgers();
  const lastLedger = useLastLedger();
  const widgetLedgerId = useAppSelector(state => state.settings.widgetLedgerId);
  const hidesAmounts = useAppSelector(state => state.settings.isAppLockOn);
  const ledger =
    ledgers.find(({id}) => id === widgetLedgerId) ?? lastLedger ?? ledgers[0];
  const {currentData} = useGetWidgetSnapshotQuery(
    ledger
      ? {
          ledgerId: ledger.id,
          ledgerName: ledger.name,
          today,
          locale,
          hidesAmounts,
        }
      : skipToken,
  );
  const snapshot = ledger ? currentData : null;
  useEffect(() => {
    if (snapshot !== undefined) {
      widgets
        .publishSnapshot(snapshot)
        .catch(error =>
          console.error('Publishing the widget snapshot failed', error),
        );
    }
  }, [widgets, snapshot]);
  return null;
}
