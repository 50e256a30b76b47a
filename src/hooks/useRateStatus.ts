import {isRateSetStale} from '@tallygoose/core';
import {useToday} from '../contexts/TodayContext';
import {useAppSelector} from '../store/hooks';
import type {RateStatus} from '../types/rates';

export function useRateStatus(): RateStatus {
  const today = useToday();
  const {rateSet, isFetching} = useAppSelector(state => state.rates);
  const lastFetchDay = useAppSelector(state => state.settings.lastRateFetchDay);
  return {
    rateDate: rateSet?.date ?? null,
    isCurrent:
      rateSet !== null && !isRateSetStale(rateSet, lastFetchDay, today),
    isFetching,
  };
}
