/** Decides between the readings of a numeric date: day first, month first or year first. */
import {
  type DateOrder,
  getDateOrder,
  type ResolvedDay,
  resolveDate,
  type SenderClock,
} from '../../calendar';
import {getLocalCurrency} from '../../currency';
import {type CalendarDate, createCalendarDate} from '../../datePatterns';

export interface PrintedDate {
  date: CalendarDate;
  dateText: string;
}

export interface DateContext {
  /** The currency of the issuer's country. */
  issuerCurrency: string | null;
  /** How many days after its date such a document is typically recorded. */
  recentDayCount: number;
  isPayment: boolean;
  clock: SenderClock;
}

/** Countries that write `26/11/08` for 8 November 2026, and those where some tills and banks do. */
const YEAR_FIRST_CURRENCIES = ['CNY', 'HUF', 'JPY', 'KRW', 'SEK', 'TWD'];
const MIXED_ORDER_CURRENCIES = ['CAD', 'EUR', 'SAR'];
const STALE_DAY_COUNT = 365;

/** A date such as `12/28/2026` shows the order of the document's other dates. */
export function findEvidentOrder(dates: PrintedDate[]): DateOrder | null {
  const evidence = dates.find(
    ({date, dateText}) =>
      date.day > 12 && /^\d\d?[-/.]\d\d?[-/.]\d\d/.test(dateText),
  );
  if (!evidence) {
    return null;
  }
  return parseInt(evidence.dateText, 10) === evidence.date.day
    ? 'dayFirst'
    : 'monthFirst';
}

function readYearFirst(
  dateText: string,
  clock: SenderClock,
): ResolvedDay | null {
  const [, year, month, day] =
    /^(\d\d)[-/.](\d\d?)[-/.](\d\d)$/.exec(dateText) ?? [];
  const date = year
    ? createCalendarDate(year, Number(month), Number(day))
    : null;
  return date && resolveDate(date, null, clock);
}

/**
 * Returns the issuer's conventional reading, unless it is in the future, or old while another reading is recent. Such
 * a departure from the convention is flagged, unless the country's banks also write the year first and the two readings
 * are over a year apart. An order that only the sender's time zone suggests is flagged too.
 */
export function resolvePrintedDate(
  {date, dateText}: PrintedDate,
  evidentOrder: DateOrder | null,
  {issuerCurrency, recentDayCount, isPayment, clock}: DateContext,
): ResolvedDay {
  const getAge = ({epochDay}: ResolvedDay) => clock.today - epochDay;
  const order = evidentOrder ?? getDateOrder(issuerCurrency);
  const orderedDay = resolveDate(
    date,
    order ?? getDateOrder(getLocalCurrency(clock.timeZone)),
    clock,
  );
  orderedDay.isFlagged ||= date.isOrderAmbiguous && order === null;
  const yearFirstDay = readYearFirst(dateText, clock);
  const conventionalDay =
    (YEAR_FIRST_CURRENCIES.includes(issuerCurrency ?? '') && yearFirstDay) ||
    orderedDay;
  const age = getAge(conventionalDay);
  // An issuer east of the sender can be one day ahead.
  if (age >= -1 && age <= recentDayCount) {
    return conventionalDay;
  }
  const isMixedOrder = MIXED_ORDER_CURRENCIES.includes(issuerCurrency ?? '');
  const readings = [
    resolveDate(date, 'dayFirst', clock),
    resolveDate(date, 'monthFirst', clock),
  ];
  if (
    yearFirstDay &&
    (age < 0 ||
      issuerCurrency === null ||
      isMixedOrder ||
      getAge(yearFirstDay) <= recentDayCount)
  ) {
    readings.push(yearFirstDay);
  }
  const [latestDay] = readings
    .filter(reading => getAge(reading) >= 0)
    .sort((left, right) => right.epochDay - left.epochDay);
  if (!latestDay || latestDay.epochDay === conventionalDay.epochDay) {
    return conventionalDay;
  }
  const isRecent = getAge(latestDay) <= recentDayCount;
  const isEvidentlyYearFirst =
    latestDay === yearFirstDay &&
    isRecent &&
    isPayment &&
    isMixedOrder &&
    Math.abs(age) > STALE_DAY_COUNT;
  return age < 0 || isRecent
    ? {...latestDay, isFlagged: !isEvidentlyYearFirst}
    : {
        ...conventionalDay,
        isFlagged:
          conventionalDay.isFlagged ||
          (age > STALE_DAY_COUNT &&
            [latestDay, conventionalDay].some(day => day === yearFirstDay)),
      };
}
