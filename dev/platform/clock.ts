import {millisecondsInDay} from 'date-fns/constants';
import type {Clock} from '../../src/platform/clock';
import {getDevState} from '../devState';

export const clock: Clock = {
  getTime: () => Date.now() + getDevState().dayOffset * millisecondsInDay,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  getUtcOffsetMinutes: () => 0 - new Date(clock.getTime()).getTimezoneOffset(),
};
