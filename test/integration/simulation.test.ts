import {expect, it} from 'vitest';
import {createTestClock} from '../../server/test/support/testClock';
import {runSchedule} from './simulation/runSchedule';
import {shareRealServer} from './support/realServer';

const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULES ?? 25);
const TIMEOUT_PER_SCHEDULE_MS = 10_000;

const clock = createTestClock();
const server = shareRealServer({clock, environment: {LOG_LEVEL: 'error'}});

it(
  `converges and loses no write in ${SCHEDULE_COUNT} seeded schedules`,
  async () => {
    const eventCounts = {};
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SCHEDULE_COUNT; seed++) {
      for (const name of await runSchedule(server, clock, seed)) {
        eventCounts[name] = (eventCounts[name] ?? 0) + 1;
      }
    }
    expect(server.logLines).toEqual([]);
    if (process.env.SIMULATION_SCHEDULES) {
      console.table(eventCounts);
    }
  },
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
