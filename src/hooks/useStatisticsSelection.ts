import {getPeriodRange, type LocalDate} from '@tallygoose/core';
import {useState} from 'react';
import type {StatisticsSelection} from '../types/statistics';

/** Holds the state of the Statistics controls. The date follows `today`, unless another period was chosen. */
export function useStatisticsSelection(today: LocalDate) {
  const [choices, setChoices] = useState<Partial<StatisticsSelection>>({});
  const selection: StatisticsSelection = {
    period: 'month',
    ...choices,
    date: choices.date ?? today,
  };

  function changeSelection(changes: Partial<StatisticsSelection>) {
    const {date} = changes;
    const {startDate, endDate} = getPeriodRange(today, selection.period);
    const isCurrentPeriod =
      date !== undefined && date >= startDate && date <= endDate;
    setChoices({
      ...choices,
      ...changes,
      ...(isCurrentPeriod && {date: undefined}),
    });
  }

  return {selection, changeSelection};
}
