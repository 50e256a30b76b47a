/** Places a day reference on the sender's calendar. */
import {
  type DateOrder,
  DAY_MS,
  HOUR_MS,
  resolveDate,
  type ResolvedDay,
  type SenderClock,
} from '../../calendar';
import type {DayReference} from '../timeExpressions';

/** Before this time, people disagree about which day is "today". */
export const DAY_START_MS = 5 * HOUR_MS;
/** An older date without a year may as well be in the coming weeks: `flight for Dec 20`, sent in October. */
const MAX_CERTAIN_AGE_DAYS = 285;
/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 3;

type Reference<Type> = Extract<DayReference, {type: Type}>;

function resolveWeekday(
  {weekday, week}: Reference<'weekday'>,
  today: number,
): number {
  const dayOffset = weekday - ((today + EPOCH_WEEKDAY) % 7);
  if (typeof week === 'number') {
    return today + dayOffset + 7 * week;
  }
  const isInPreviousWeek = week === 'latest' ? dayOffset > 0 : dayOffset >= 0;
  return today + dayOffset - (isInPreviousWeek ? 7 : 0);
}

function resolveDayOfMonth(
  {day, monthOffset}: Reference<'dayOfMonth'>,
  today: number,
): ResolvedDay {
  const now = new Date(today * DAY_MS);
  const statedDay = day ?? now.getUTCDate();
  const month =
    now.getUTCMonth() +
    (monthOffset ?? (statedDay > now.getUTCDate() ? -1 : 0));
  const epochDay = Date.UTC(now.getUTCFullYear(), month, statedDay) / DAY_MS;
  const lastEpochDay = Date.UTC(now.getUTCFullYear(), month + 1, 0) / DAY_MS;
  return {
    epochDay: Math.min(epochDay, lastEpochDay),
    isFlagged: epochDay > Math.min(lastEpochDay, today),
  };
}

export function applyYearOffset(
  reference: DayReference,
  yearOffset: number | undefined,
  {today}: SenderClock,
): DayReference {
  if (reference.type !== 'date' || yearOffset === undefined) {
    return reference;
  }
  const year =
    reference.date.year ??
    new Date(today * DAY_MS).getUTCFullYear() + yearOffset;
  return {type: 'date', date: {...reference.date, year}};
}

export function resolveDay(
  reference: DayReference,
  order: DateOrder | null,
  clock: SenderClock,
): ResolvedDay {
  if (reference.type === 'date') {
    const {epochDay, isFlagged} = resolveDate(reference.date, order, clock);
    const mayBeUpcoming =
      reference.date.year === null &&
      clock.today - epochDay > MAX_CERTAIN_AGE_DAYS;
    return {epochDay, isFlagged: isFlagged || mayBeUpcoming};
  }
  if (reference.type === 'dayOfMonth') {
    return resolveDayOfMonth(reference, clock.today);
  }
  const epochDay =
    reference.type === 'weekday'
      ? resolveWeekday(reference, clock.today)
      : clock.today + reference.dayOffset;
  return {
    epochDay,
    isFlagged: epochDay > clock.today || clock.timeOfDayMs < DAY_START_MS,
  };
}
