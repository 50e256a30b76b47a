/** Combines the time expressions of one expense into an instant. docs/extraction.md lists the rules. */
import {toInstant} from '../../../dates';
import {
  type DateOrder,
  DAY_MS,
  HALF_DAY_MS,
  HOUR_MS,
  type ResolvedDay,
  type ResolvedTime,
  type SenderClock,
  toOccurredAt,
} from '../../calendar';
import type {ClockTime} from '../../datePatterns';
import {foldText} from '../../normalize';
import {createPhraseMatcher} from '../../phraseMatcher';
import {DAY_PARTS, type DayPart, MEALS} from '../../vocabulary/timeWords';
import type {TimeExpression} from '../timeExpressions';
import {applyYearOffset, DAY_START_MS, resolveDay} from './resolveDay';

/** Local milliseconds since the epoch. */
interface WallClockTime {
  wallClockMs: number;
  isFlagged: boolean;
}

/** Few expenses occur before this time, so `3点` means the afternoon. */
const EARLIEST_LIKELY_TIME_MS = 6 * HOUR_MS;

const mealMatcher = createPhraseMatcher(() => MEALS);

const getWallClockMs = ({today, timeOfDayMs}: SenderClock) =>
  today * DAY_MS + timeOfDayMs;

/** Returns the times of day that `clockTime` can mean, earliest first. A night's times after midnight exceed `DAY_MS`. */
function listReadings(
  {timeOfDayMs, isTwelveHourAmbiguous}: ClockTime,
  dayPart: DayPart | undefined,
  isSpokenTime: boolean,
): number[] {
  const morningMs = timeOfDayMs % HALF_DAY_MS;
  const isBeforeDayStart =
    (isTwelveHourAmbiguous ? morningMs : timeOfDayMs) < DAY_START_MS;
  if (dayPart === 'night' && isBeforeDayStart) {
    return [morningMs + DAY_MS];
  }
  if (!isTwelveHourAmbiguous) {
    return [timeOfDayMs];
  }
  const earliestMs = dayPart
    ? Math.min(DAY_PARTS[dayPart].startHour * HOUR_MS, HALF_DAY_MS)
    : EARLIEST_LIKELY_TIME_MS;
  if (morningMs < earliestMs && dayPart !== 'morning') {
    return [morningMs + HALF_DAY_MS];
  }
  return isSpokenTime && !dayPart
    ? [morningMs, morningMs + HALF_DAY_MS]
    : [morningMs];
}

/** Selects the latest reading that is not in the future, and flags a choice between two on one day. */
function resolveReadings(
  readings: number[],
  day: ResolvedDay | undefined,
  clock: SenderClock,
): WallClockTime {
  const {today} = clock;
  for (const epochDay of day ? [day.epochDay] : [today, today - 1, today - 2]) {
    const pastTimes = readings
      .map(readingMs => epochDay * DAY_MS + readingMs)
      .filter(timeMs => timeMs <= getWallClockMs(clock));
    if (pastTimes.length > 0) {
      return {
        wallClockMs: Math.max(...pastTimes),
        isFlagged: pastTimes.length > 1,
      };
    }
  }
  return {
    wallClockMs: (day?.epochDay ?? today) * DAY_MS + Math.min(...readings),
    isFlagged: true,
  };
}

function resolveDayPart(
  dayPart: DayPart,
  day: ResolvedDay | undefined,
  clock: SenderClock,
): WallClockTime {
  const {startHour, hour} = DAY_PARTS[dayPart];
  const hasStarted = clock.timeOfDayMs >= startHour * HOUR_MS;
  const epochDay = day?.epochDay ?? clock.today - (hasStarted ? 0 : 1);
  const limitMs = epochDay > clock.today ? Infinity : getWallClockMs(clock);
  return {
    wallClockMs: Math.min(epochDay * DAY_MS + hour * HOUR_MS, limitMs),
    isFlagged: true,
  };
}

/** Of several days, the first that is certain, or not in the future, is the day of payment: `昨天买了明天的票`. */
function selectDay(
  expressions: readonly TimeExpression[],
  order: DateOrder | null,
  clock: SenderClock,
): ResolvedDay | undefined {
  const {yearOffset} =
    expressions.find(expression => 'yearOffset' in expression) ?? {};
  const references = expressions.flatMap(({day}) =>
    day ? applyYearOffset(day, yearOffset, clock) : [],
  );
  const hasDate = references.some(({type}) => type === 'date');
  const days = references
    // The weekday of `Friday, 3 May` repeats the date.
    .filter(({type}) => !(hasDate && type === 'weekday'))
    .map(reference => resolveDay(reference, order, clock));
  const day =
    days.find(({isFlagged}) => !isFlagged) ??
    days.find(({epochDay}) => epochDay <= clock.today) ??
    days[0];
  return (
    day && {
      epochDay: day.epochDay,
      isFlagged:
        day.isFlagged ||
        days.some(
          ({epochDay}) => epochDay !== day.epochDay && epochDay <= clock.today,
        ),
    }
  );
}

/** `description` can name a meal, which settles a 12-hour time. */
export function resolveTime(
  expressions: readonly TimeExpression[],
  description: string,
  order: DateOrder | null,
  clock: SenderClock,
): ResolvedTime {
  if (expressions.length === 0) {
    return {occurredAt: toInstant(clock.sentAtMs), isFlagged: false};
  }
  const day = selectDay(expressions, order, clock);
  const {dayPart} = expressions.find(expression => expression.dayPart) ?? {};
  const {clockTime, isSpokenTime = false} =
    expressions.find(expression => expression.clockTime) ?? {};

  let time: WallClockTime;
  if (clockTime) {
    const meal = clockTime.isTwelveHourAmbiguous
      ? mealMatcher.findFirst(foldText(description))
      : null;
    time = resolveReadings(
      listReadings(clockTime, dayPart ?? meal?.value, isSpokenTime),
      day,
      clock,
    );
  } else if (dayPart) {
    time = resolveDayPart(dayPart, day, clock);
  } else if (day) {
    time = {
      wallClockMs: day.epochDay * DAY_MS + clock.timeOfDayMs,
      isFlagged: false,
    };
  } else {
    return {
      occurredAt: toInstant(clock.sentAtMs - (expressions[0]?.elapsedMs ?? 0)),
      isFlagged: expressions.some(
        ({yearOffset, isUncertain}) => yearOffset || isUncertain,
      ),
    };
  }
  return {
    occurredAt: toOccurredAt(0, time.wallClockMs, clock),
    isFlagged:
      time.isFlagged ||
      Boolean(day?.isFlagged) ||
      expressions.some(({isUncertain}) => isUncertain),
  };
}
