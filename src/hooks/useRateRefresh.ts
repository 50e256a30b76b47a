import {useEffect} from 'react';
import {usePlatform} from '../contexts/PlatformContext';
import {useToday} from '../contexts/TodayContext';
import {useAppDispatch} from '../store/hooks';
import {refreshRates} from '../store/ratesSlice';
import {subscribeToForeground} from '../utils/subscribeToForeground';

/** Until today's fetch has succeeded, fetches on start, on a new day, in the foreground and after reconnecting. */
export function useRateRefresh(): void {
  const dispatch = useAppDispatch();
  const {network} = usePlatform();
  const today = useToday();
  useEffect(() => {
    const refreshIfDue = () => dispatch(refreshRates({isForced: false}));
    refreshIfDue();
    const subscriptions = [
      subscribeToForeground(refreshIfDue),
      network.subscribe(isConnected => isConnected && refreshIfDue()),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [dispatch, network, today]);
}
