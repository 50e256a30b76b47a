import {createTestPlatform} from '../../../test/support/testPlatform';
import {createSyncRequest} from '../sync/batch';
import {createHttpApi} from './httpApi';
import {createHttpClient} from './httpClient';
import {saveSession} from './session';

jest.mock('./httpClient');

it('extends the timeout of a sync until a slow connection completes it, and shortens it again', async () => {
  jest.useFakeTimers();
  const timeouts = [];
  let requiredSeconds;
  createHttpClient.mockReturnValue(async ({timeout}) => {
    timeouts.push(timeout / 1_000);
    jest.advanceTimersByTime(Math.min(timeout, requiredSeconds * 1_000));
    if (timeout < requiredSeconds * 1_000) {
      throw new Error('timeout');
    }
  });
  const platform = createTestPlatform();
  await saveSession(platform.secureStorage, {sessionToken: 'token'});
  const api = createHttpApi(platform);
  for (requiredSeconds of [130, 130, 130, 130, 1, 1]) {
    await Promise.allSettled([api.syncLedgers(createSyncRequest([]))]);
  }
  expect(timeouts).toEqual([60, 120, 240, 240, 240, 60]);
});
