import {getRetryDelayMs} from './backoff';

const MAX_DELAY_MS = 60_000;

it('caps the delay, and applies jitter within its upper half', () => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(0.5);
  expect([
    getRetryDelayMs(3, MAX_DELAY_MS),
    getRetryDelayMs(2_000, MAX_DELAY_MS),
  ]).toEqual([2_000, 45_000]);
});
