/** Drops, repeats and delays the requests of sync and upload, and crashes the app during them. */
import {ApiError} from '@tallygoose/core/protocol';
import {TransportError} from '../../../src/services/api/errors';
import {CrashError} from '../../support/testProcess';

const DROP_PROBABILITY = 0.08;
const REPEAT_PROBABILITY = 0.15;
const DELAY_PROBABILITY = 0.25;
const CRASH_PROBABILITY = 0.05;
const MAX_OPERATIONS_BEFORE_CRASH = 25;

/** Rethrows every error that the injected faults do not explain. */
export function ignoreInjectedFault(error) {
  const isRejection =
    error instanceof ApiError && [401, 403, 404].includes(error.status);
  if (
    !isRejection &&
    !(error instanceof InjectedTransportError) &&
    !(error instanceof CrashError)
  ) {
    throw error;
  }
}

class InjectedTransportError extends TransportError {}

export function createFaultyNetwork({random, runStep, recordEvent}) {
  const staleRequests = [];
  const runningTasksByProcess = new Map();

  /** While a message is in transit, other steps run, on the same device too. */
  async function transmitMessage(direction) {
    while (random.generateBoolean(DELAY_PROBABILITY)) {
      recordEvent(`delayed ${direction}`);
      await runStep();
    }
    if (random.generateBoolean(DROP_PROBABILITY)) {
      recordEvent(`dropped ${direction}`);
      throw new InjectedTransportError(
        'unreachable',
        `${direction} was dropped`,
      );
    }
  }

  const addFaults =
    (device, appProcess, method) =>
    async (...args) => {
      // The request has left the device, so it arrives even if the app has restarted since.
      const deliverRequest = () => device.context.api[method](...args);
      if (random.generateBoolean(REPEAT_PROBABILITY)) {
        staleRequests.push(deliverRequest);
      }
      if (appProcess === device.process) {
        appProcess.scheduleCrash(Infinity);
      }
      await transmitMessage('request');
      const response = await deliverRequest();
      response?.ledgers.forEach(({status, hasMore, rejections = []}) => {
        recordEvent(hasMore ? 'partial page' : `status ${status}`, device);
        rejections.forEach(({code}) =>
          recordEvent(`rejection ${code}`, device),
        );
      });
      await transmitMessage('response');
      if (
        appProcess === device.process &&
        random.generateBoolean(CRASH_PROBABILITY)
      ) {
        appProcess.scheduleCrash(
          random.generateInteger(MAX_OPERATIONS_BEFORE_CRASH),
        );
      }
      return response;
    };

  return {
    /** Runs `task` over the faulty network, unless the app is already running one with this name. */
    async runExclusive(device, name, task) {
      const {context, process: appProcess} = device;
      const runningTasks = runningTasksByProcess.get(appProcess) ?? new Set();
      if (runningTasks.has(name)) {
        return;
      }
      runningTasksByProcess.set(appProcess, runningTasks.add(name));
      const api = {
        syncLedgers: addFaults(device, appProcess, 'syncLedgers'),
        uploadAttachment: addFaults(device, appProcess, 'uploadAttachment'),
      };
      await task({...context, api}).catch(ignoreInjectedFault);
      runningTasks.delete(name);
      if (device.process.hasCrashed()) {
        recordEvent('crash', device);
        await device.restartApp();
      }
      device.process.scheduleCrash(Infinity);
    },

    async deliverStaleRequest() {
      const [deliverRequest] = staleRequests.splice(
        random.generateInteger(staleRequests.length),
        1,
      );
      await deliverRequest?.();
    },
  };
}
