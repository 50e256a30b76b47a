import {rateSetSchema} from '@tallygoose/core';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {beforeEach, expect, it} from 'vitest';
import {createFakeRateFeed} from '../../dev/server/fakeRateFeed';
import {createHttpRateFeed} from '../src/rates/rateFeed';
import {startScopedServer} from './support/serverLifecycle';
import {startStubServer} from './support/stubServer';
import {createTestClock} from './support/testClock';

let clock, feed, feedResponse, server;

const getRates = async () =>
  (await server.anonymous.sendRequest('GET', '/rates')).body;

async function publishRates() {
  feedResponse = {body: await createFakeRateFeed(clock).fetchDailyFile()};
}

beforeEach(async () => {
  clock = createTestClock('2027-01-07T06:30:00.000Z');
  await publishRates();
  feed = await startStubServer(() => feedResponse);
  server = await startScopedServer({
    clock,
    integrations: {rateFeed: createHttpRateFeed(feed.url)},
  });
});

it("serves the day's rates from one request to the feed", async () => {
  await Promise.all([getRates(), getRates(), getRates()]);
  clock.advanceTime(10 * millisecondsInMinute);
  expect(rateSetSchema.parse(await getRates())).toMatchObject({
    date: '2027-01-07',
    fetchedAt: '2027-01-07T06:30:00.000Z',
    rates: {SAR: '1.92', USD: '7.2', EUR: '7.8', JPY: '0.047', CNY: '1'},
  });
  expect(feed.requests).toHaveLength(1);
});

it("serves the stored rates while the feed fails, then stores the next day's", async () => {
  const storedRateSet = await getRates();
  const xml = feedResponse.body;
  for (feedResponse of [
    {status: 503},
    {body: '<html></html>'},
    {body: xml.slice(0, -60)},
    {body: xml.replace('CNY', 'XXX')},
  ]) {
    clock.advanceTime(millisecondsInDay);
    expect(await getRates()).toEqual(storedRateSet);
  }
  await publishRates();
  clock.advanceTime(millisecondsInMinute);
  expect((await getRates()).date).toBe('2027-01-11');
  expect(await server.database.queryRows('SELECT FROM rate_sets')).toHaveLength(
    2,
  );
});

it('returns 503 without stored rates, and retries the feed once a minute', async () => {
  feedResponse = {status: 500};
  expect((await getRates()).code).toBe('service_unavailable');
  await publishRates();
  expect((await getRates()).code).toBe('service_unavailable');
  clock.advanceTime(millisecondsInMinute);
  expect((await getRates()).date).toBe('2027-01-07');
});
