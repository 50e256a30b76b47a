/** Decides between the readings of a numeric date: day first, month first or year first. */
import {
  type DateOrder,
  type ResolvedDay,
  resolveDate,
  type SenderClock,
} from '../../calendar';
import {type CalendarDate, createCalendarDate} from '../../datePatterns';

export interface DateConvention {
  order: DateOrder | null;
  /** The issuer's country writes `26/11/08` for 8 November 2026. */
  isYearFirst: boolean;
  /** How many days after its date such a document is typically recorded. */
  recentDayCount: number;
}

const STALE_DAY_COUNT = 365;

/**
 * Returns the issuer's conventional reading, unless it is in the future, or old while another reading is recent. Such
 * a departure from the convention is flagged.
 */
export function resolvePrintedDate(
  date: CalendarDate,
  dateText: string,
  {order, isYearFirst, recentDayCount}: DateConvention,
  clock: SenderClock,
): ResolvedDay {
  const [, year, month, day] =
    /^(\d\d)[-/.](\d\d?)[-/.](\d\d?)$/.exec(dateText) ?? [];
  const yearFirstDate = year
    ? createCalendarDate(year, Number(month), Number(day))
    : null;
  const yearFirstDay =
    yearFirstDate && resolveDate(yearFirstDate, order, clock);
  const conventionalDay =
    (isYearFirst && yearFirstDay) || resolveDate(date, order, clock);
  const getAge = ({epochDay}: ResolvedDay) => clock.today - epochDay;
  const [latestDay] = [
    resolveDate(date, 'dayFirst', clock),
    resolveDate(date, 'monthFirst', clock),
    yearFirstDay ?? conventionalDay,
  ]
    .filter(reading => getAge(reading) >= 0)
    .sort((left, right) => right.epochDay - left.epochDay);
  const age = getAge(conventionalDay);
  // An issuer east of the sender can be one day ahead.
  if (
    !latestDay ||
    latestDay.epochDay === conventionalDay.epochDay ||
    (age >= -1 && age <= recentDayCount)
  ) {
    return conventionalDay;
  }
  if (age < 0 || getAge(latestDay) <= recentDayCount) {
    return {...latestDay, isFlagged: true};
  }
  return {
    ...conventionalDay,
    isFlagged:
      conventionalDay.isFlagged ||
      (age > STALE_DAY_COUNT && latestDay === yearFirstDay),
  };
}
