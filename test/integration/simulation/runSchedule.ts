/** One seeded schedule: three devices act at random over a faulty network, then the faults end and all must converge. */
import {LIMITS} from '@tallygoose/core';
import {vi} from 'vitest';
import {makeUploadsDue} from '../../../src/database/uploadRepository';
import {deleteUnusedFiles} from '../../../src/services/attachments/attachmentFiles';
import {leaveLedger} from '../../../src/services/sharing';
import {getBacklog} from '../../support/deviceRecords';
import {createSignedInDevice, syncDevices} from '../../support/testDevice';
import {createTestPlatform} from '../../support/testPlatform';
import {createFaultyNetwork, ignoreInjectedFault} from './faultyNetwork';
import {LOCAL_ACTIONS} from './localActions';
import {inviteMember, NETWORK_ACTIONS, renewSession} from './networkActions';
import {createOracle} from './oracle';
import {createRandom} from './random';

const STEP_COUNT = 60;
const MAX_PASS_COUNT = 10;
const SUBJECTS = [
  ['Lin', 'Lin', 'Mum'],
  ['Lin', 'Mum', 'Mum'],
  ['Lin', 'Mum', 'Dad'],
];
const ACTIONS = {...LOCAL_ACTIONS, ...NETWORK_ACTIONS};
const WEIGHTED_ACTION_NAMES = Object.entries(ACTIONS).flatMap(
  ([name, [weight]]) => Array(weight).fill(name),
);

function createSkewedClock(serverClock) {
  const clock = {
    ...createTestPlatform().clock,
    skewMs: 0,
    getTime: () => serverClock.getTime() + clock.skewMs,
  };
  return clock;
}

async function prepareLedger(simulation) {
  const {server, serverClock, random, devices, backups} = simulation;
  backups.push(await server.createBackup());
  for (const subject of random.pickElement(SUBJECTS)) {
    devices.push(
      await createSignedInDevice(server, subject, {
        clock: createSkewedClock(serverClock),
      }),
    );
  }
  const [owner, ...members] = devices;
  for (const name of ['createLedger', 'addExpense', 'addExpense']) {
    await ACTIONS[name][1](simulation, owner);
  }
  await owner.syncRecords();
  const [ledger] = await owner.listLedgers();
  for (const member of members) {
    await inviteMember(owner, member, ledger.id, 'editor');
    await member.syncRecords();
  }
  // In most schedules, the oldest backup has the ledger and its members.
  backups.splice(
    0,
    random.generateBoolean(0.7) ? 1 : 0,
    await server.createBackup(),
  );
}

/** Syncs until a whole pass changes no record. */
async function syncUntilStable(devices) {
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    for (const {context, invalidations} of devices) {
      invalidations.length = 0;
      await context.database.runTransaction(makeUploadsDue);
    }
    await syncDevices(...devices);
    if (
      devices.every(({invalidations}) =>
        invalidations.flat().every(tag => tag === 'outbox'),
      )
    ) {
      return;
    }
  }
  throw new Error(`devices still change after ${MAX_PASS_COUNT} passes`);
}

/** Users sign in again where a restore ended their session, and leave the ledgers whose membership it lost. */
async function recoverDevices({devices, oracle, recordEvent}) {
  for (const device of devices) {
    await device.context.api.getAccount().catch(() => renewSession(device));
  }
  await syncUntilStable(devices);
  for (const device of devices) {
    for (const {ledgerId} of (await getBacklog(device)).ledgerProblems) {
      recordEvent('leaveLedger', device);
      oracle.recordAccessChange(device.context.userId);
      await leaveLedger(device.context, ledgerId);
    }
    await deleteUnusedFiles(device.context);
  }
}

/** Returns the names of the events that happened. A failure's message has the seed and the trace. */
export async function runSchedule(
  server,
  serverClock,
  seed: number,
): Promise<string[]> {
  const random = createRandom(seed);
  const events = [];
  const devices = [];
  let stepIndex = 0;

  const recordEvent = (name, device?, detail = '') =>
    events.push({
      name,
      description: `${device ? `device ${devices.indexOf(device)}: ` : ''}${name} ${detail}`,
    });

  async function runStep() {
    if (stepIndex++ < STEP_COUNT) {
      const name = random.pickElement(WEIGHTED_ACTION_NAMES);
      const device = random.pickElement(devices);
      serverClock.advanceTime(random.pickElement([0, 1, 1_000, 60_000]));
      recordEvent(name, device);
      await Promise.resolve(ACTIONS[name][1](simulation, device)).catch(
        ignoreInjectedFault,
      );
    }
  }

  const simulation = {
    server,
    serverClock,
    random,
    devices,
    backups: [],
    recordEvent,
    runStep,
  };
  simulation.network = createFaultyNetwork(simulation);
  simulation.oracle = createOracle(simulation);

  // Ids decide the order of records, so they come from the seed too.
  const uuidSpy = vi
    .spyOn(crypto, 'randomUUID')
    .mockImplementation(createRandom(`ids:${seed}`).generateUuid);
  const originalLimits = {...LIMITS};
  // Small batches and pages put the faults between the requests of one sync.
  if (random.generateBoolean(0.5)) {
    Object.assign(LIMITS, {changesPerSyncRequest: 4, recordsPerSyncPage: 4});
  }
  try {
    await server.clearDatabase();
    await prepareLedger(simulation);
    while (stepIndex < STEP_COUNT) {
      await runStep();
    }
    await recoverDevices(simulation);
    await simulation.oracle.assertFinalState();
    return events.map(({name}) => name);
  } catch (error) {
    error.message = `Seed ${seed}: ${error.message}\n${events.map(({description}) => description).join('\n')}`;
    throw error;
  } finally {
    uuidSpy.mockRestore();
    Object.assign(LIMITS, originalLimits);
    await Promise.all(devices.map(device => device.stopApp()));
  }
}
