import {
  addPeriods,
  formatCny,
  getPeriodRange,
  listPeriodStarts,
  type LocalDate,
  type Locale,
} from '@tallygoose/core';
import {
  type GroupTotal,
  listGroupTotals,
} from '../database/statisticsRepository';
import {i18n} from '../i18n';
import type {
  WidgetAmounts,
  WidgetPeriod,
  WidgetSnapshot,
} from '../platform/widgets';
import {sumTotalsByKind} from '../utils/sumTotals';
import type {ServiceContext} from './serviceContext';

const HIDDEN_AMOUNTS: WidgetAmounts = {personal: '••••', business: '••••'};

interface WidgetOptions {
  ledgerId: string;
  ledgerName: string;
  today: LocalDate;
  locale: Locale;
  hidesAmounts: boolean;
}

function formatAmounts(
  dailyTotals: GroupTotal[],
  date: LocalDate,
  period: WidgetPeriod,
): WidgetAmounts {
  const {startDate, endDate} = getPeriodRange(date, period);
  const {personal, business} = sumTotalsByKind(
    dailyTotals.filter(({key}) => startDate <= key && key <= endDate),
  );
  return {personal: formatCny(personal), business: formatCny(business)};
}

/** Has an entry for each day until this month's expenses have left every period, so widgets roll over without the app. */
export async function createWidgetSnapshot(
  {database}: Pick<ServiceContext, 'database'>,
  {ledgerId, ledgerName, today, locale, hidesAmounts}: WidgetOptions,
): Promise<WidgetSnapshot> {
  const t = i18n.getFixedT(locale);
  const month = getPeriodRange(today, 'month');
  const lastExpenseDate = addPeriods(month.endDate, 'week', 1);
  const dateRange = {
    startDate: addPeriods(month.startDate, 'month', -1),
    endDate: lastExpenseDate,
  };
  const dailyTotals = await listGroupTotals(
    database,
    {ledgerIds: [ledgerId], dateRange},
    'day',
  );
  const getAmounts = (date: LocalDate, period: WidgetPeriod) =>
    hidesAmounts ? HIDDEN_AMOUNTS : formatAmounts(dailyTotals, date, period);
  const startDates = [
    ...listPeriodStarts(
      {
        startDate: addPeriods(today, 'day', -1),
        endDate: addPeriods(lastExpenseDate, 'week', 1),
      },
      'day',
    ),
    addPeriods(month.startDate, 'month', 2),
  ];
  return {
    title: ledgerName,
    url: `tallygoose://chat/${ledgerId}`,
    labels: {
      ...t('widgets.periods', {returnObjects: true}),
      ...t('expense.kinds', {returnObjects: true}),
    },
    entries: startDates.map(startDate => ({
      startDate,
      day: getAmounts(startDate, 'day'),
      week: getAmounts(startDate, 'week'),
      month: getAmounts(startDate, 'month'),
    })),
  };
}
