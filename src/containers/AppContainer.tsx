import {type PropsWithChildren, useEffect, useMemo} from 'react';
import {HeaderBannerContext} from '../contexts/HeaderBannerContext';
import {LedgersContext} from '../contexts/LedgerContext';
import {RateSourceContext} from '../contexts/RateSourceContext';
import {useEntitlementUpdates} from '../hooks/useEntitlementUpdates';
import {useLanguageSetting} from '../hooks/useLanguageSetting';
import {useRateRefresh} from '../hooks/useRateRefresh';
import {useStoreNotices} from '../hooks/useStoreNotices';
import {StartFailureScreen} from '../screens/StartFailureScreen';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {useListLedgersQuery} from '../store/ledgerEndpoints';
import {saveManualRate} from '../store/settingsSlice';
import type {RateSource} from '../types/rates';
import {SyncBannerContainer} from './SyncBannerContainer';
import {WidgetContainer} from './WidgetContainer';

const SYNC_BANNER = <SyncBannerContainer />;

/** Runs the app-wide effects, and provides the data that every screen needs. */
export function AppContainer({
  children,
  onReady,
}: PropsWithChildren<{onReady?(): void}>) {
  useLanguageSetting();
  useStoreNotices();
  useRateRefresh();
  useEntitlementUpdates();

  const dispatch = useAppDispatch();
  const ledgersQuery = useListLedgersQuery();
  const rateSet = useAppSelector(state => state.rates.rateSet);
  const manualRates = useAppSelector(state => state.settings.manualRates);
  const rateSource = useMemo<RateSource>(
    () => ({
      rateSet,
      manualRates,
      saveManualRate: (currency, rate) =>
        dispatch(saveManualRate({currency, rate})),
    }),
    [rateSet, manualRates, dispatch],
  );

  useEffect(() => {
    if (!ledgersQuery.isLoading) {
      onReady?.();
    }
  }, [ledgersQuery.isLoading, onReady]);

  if (!ledgersQuery.data) {
    return (
      ledgersQuery.isError && (
        <StartFailureScreen
          failureKey="errors.startFailed"
          onRetry={ledgersQuery.refetch}
        />
      )
    );
  }
  return (
    <LedgersContext value={ledgersQuery.data}>
      <RateSourceContext value={rateSource}>
        <HeaderBannerContext value={SYNC_BANNER}>
          {children}
        </HeaderBannerContext>
      </RateSourceContext>
      <WidgetContainer />
    </LedgersContext>
  );
}
