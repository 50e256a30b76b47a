import {expect, it} from 'vitest';
import {createTestClock} from '../../server/test/support/testClock';
import {runSchedule} from './simulation/runSchedule';
import {shareRealServer} from './support/realServer';

const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const DEFAULT_SCHEDULE_COUNT = 25;
const SCHEDULE_COUNT = Number(
  process.env.SIMULATION_SCHEDULES ?? DEFAULT_SCHEDULE_COUNT,
);
const TIMEOUT_PER_SCHEDULE_MS = 10_000;
/** A run in which one of these never happens no longer tests it. */
const REQUIRED_EVENTS = [
  'crash',
  'dropped response',
  'partial page',
  'rejection forbidden',
  'status reset',
  'status revoked',
];

const clock = createTestClock();
const server = shareRealServer({clock, environment: {LOG_LEVEL: 'error'}});

it(
  `converges and loses no write in ${SCHEDULE_COUNT} seeded schedules`,
  async () => {
    const eventCounts = {};
    const errorsBySeed = new Map();
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SCHEDULE_COUNT; seed++) {
      try {
        for (const name of await runSchedule(server, clock, seed)) {
          eventCounts[name] = (eventCounts[name] ?? 0) + 1;
        }
      } catch (error) {
        errorsBySeed.set(seed, error);
      }
    }
    if (process.env.SIMULATION_SCHEDULES) {
      console.table(eventCounts);
      console.log(
        `${errorsBySeed.size} failed schedules:`,
        ...errorsBySeed.keys(),
      );
    }
    const [firstError] = errorsBySeed.values();
    if (firstError) {
      throw firstError;
    }
    expect(server.logLines).toEqual([]);
    if (SCHEDULE_COUNT >= DEFAULT_SCHEDULE_COUNT) {
      expect(Object.keys(eventCounts)).toEqual(
        expect.arrayContaining(REQUIRED_EVENTS),
      );
    }
  },
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
