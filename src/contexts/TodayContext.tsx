import type {LocalDate} from '@tallygoose/core';
import {type PropsWithChildren, useMemo, useSyncExternalStore} from 'react';
import {createDateFormat, type DateFormat} from '../i18n/dateFormat';
import {useLocale} from '../i18n/useLocale';
import {createRequiredContext} from '../utils/createRequiredContext';
import {getToday} from '../utils/getToday';
import {subscribeToForeground} from '../utils/subscribeToForeground';
import {usePlatform} from './PlatformContext';

const POLL_INTERVAL_MS = 30_000;

const [TodayContext, useToday] =
  createRequiredContext<LocalDate>('TodayContext');

const [TimeZoneContext, useTimeZone] = createRequiredContext<{
  timeZone: string;
  utcOffsetMinutes: number;
}>('TimeZoneContext');

/** Components read the clock only through these hooks, because the React Compiler would memoize a direct read. */
export {useTimeZone, useToday};

/** Polling also covers a change of the device's clock or time zone, which a timer for midnight would miss. */
function subscribeToClock(listener: () => void) {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const unsubscribe = subscribeToForeground(listener);
  return () => {
    clearInterval(interval);
    unsubscribe();
  };
}

export function TodayProvider({children}: PropsWithChildren) {
  const {clock} = usePlatform();
  const today = useSyncExternalStore(subscribeToClock, () => getToday(clock));
  const timeZone = useSyncExternalStore(subscribeToClock, clock.getTimeZone);
  const utcOffsetMinutes = useSyncExternalStore(
    subscribeToClock,
    clock.getUtcOffsetMinutes,
  );
  return (
    <TodayContext value={today}>
      <TimeZoneContext value={{timeZone, utcOffsetMinutes}}>
        {children}
      </TimeZoneContext>
    </TodayContext>
  );
}

export function useDateFormat(): DateFormat {
  const locale = useLocale();
  const today = useToday();
  return useMemo(() => createDateFormat(locale, today), [locale, today]);
}
