import {getLocalDate, type LocalDate, toInstant} from '@tallygoose/core';
import type {Clock} from '../platform/clock';

export function getToday(clock: Clock): LocalDate {
  return getLocalDate(toInstant(clock.getTime()), clock.getUtcOffsetMinutes());
}
