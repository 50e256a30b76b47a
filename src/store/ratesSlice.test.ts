import {createTestRateSet} from '../../test/support/testContext';
import {createTestPlatform} from '../../test/support/testPlatform';
import {refreshRates} from './ratesSlice';
import {openStore} from './store';

const MILLISECONDS_PER_DAY = 86_400_000;

async function openStoreWithRates() {
  const platform = createTestPlatform();
  const api = {getRates: jest.fn(async () => createTestRateSet())};
  const store = await openStore(platform, api);
  await store.dispatch(refreshRates({isForced: false}));
  return {platform, api, store};
}

it('fetches once a day, also across restarts', async () => {
  const {platform, api} = await openStoreWithRates();
  const restartedStore = await openStore(platform, api);
  await restartedStore.dispatch(refreshRates({isForced: false}));
  expect(restartedStore.getState().rates.rateSet).toEqual(createTestRateSet());
  expect(api.getRates).toHaveBeenCalledTimes(1);

  platform.clock.time += MILLISECONDS_PER_DAY;
  await restartedStore.dispatch(refreshRates({isForced: false}));
  expect(api.getRates).toHaveBeenCalledTimes(2);
});

it('keeps the previous RateSet after a failure, and fetches again on the next call', async () => {
  const {platform, api, store} = await openStoreWithRates();
  platform.clock.time += MILLISECONDS_PER_DAY;
  api.getRates.mockRejectedValueOnce(new Error('Timeout'));
  await store.dispatch(refreshRates({isForced: false}));
  expect(store.getState()).toMatchObject({
    rates: {rateSet: createTestRateSet(), isFetching: false},
    settings: {lastRateFetchDay: '2027-01-07'},
  });
  await store.dispatch(refreshRates({isForced: false}));
  expect(store.getState().settings.lastRateFetchDay).toBe('2027-01-08');
});

it("fetches again after a restart when the day's RateSet was not stored", async () => {
  const {platform, api, store} = await openStoreWithRates();
  const {setItem} = platform.keyValueStorage;
  platform.keyValueStorage.setItem = (key, value) =>
    key === 'rateSet'
      ? Promise.reject(new Error('disk is full'))
      : setItem(key, value);
  platform.clock.time += MILLISECONDS_PER_DAY;
  await store.dispatch(refreshRates({isForced: false}));
  const restartedStore = await openStore(platform, api);
  await restartedStore.dispatch(refreshRates({isForced: false}));
  expect(api.getRates).toHaveBeenCalledTimes(3);
});
