/**
 * An in-memory server behind the `Api` interface. It shares core's protocol rules with the real server, and
 * test/integration/contract.test.ts runs one suite against both.
 */
import {ApiError, LONG_POLL_TIMEOUT_MS} from '@tallygoose/core/protocol';
import type {Api} from '../../src/services/api/api';
import {TransportError} from '../../src/services/api/errors';
import {createAuthorizer} from '../../src/services/api/session';
import {waitForAbort} from '../../src/services/sync/retryLoop';
import {createTestRateSet} from '../support/testContext';
import {accountHandlers, sessionHandlers} from './accountHandlers';
import {createFakeState} from './fakeState';
import {previewInvite, sharingHandlers} from './sharingHandlers';
import {syncHandlers} from './syncHandlers';

const PUBLIC_HANDLERS = {
  ...sessionHandlers,
  previewInvite,
  getRates: () => createTestRateSet(),
};
const AUTHORIZED_HANDLERS = {
  ...accountHandlers,
  ...sharingHandlers,
  ...syncHandlers,
};

interface Fault {
  /** Without it, the fault applies to every method. */
  method?: keyof Api;
  delayMs?: number;
  /** For example `new ApiError('forbidden', …)` for a 403, or a `TransportError`. */
  error?: Error;
  /** The request takes effect, and its response is lost. */
  losesResponse?: boolean;
}

const copyValue = value =>
  value === undefined || value instanceof Uint8Array
    ? value
    : JSON.parse(JSON.stringify(value));

const mapHandlers = (handlers, createMethod) =>
  Object.fromEntries(
    Object.keys(handlers).map(method => [method, createMethod(method)]),
  );

export function createFakeServer(
  clock = {getTime: () => Date.parse('2027-01-07T06:30:00Z')},
) {
  let state = createFakeState();
  let currentFault: Fault | undefined;
  const waitingPolls = new Set<() => void>();
  /** Every request that reached the server. */
  const requests: {method: string; args: unknown[]}[] = [];

  function runHandler(method: string, args: unknown[], sessionToken?: string) {
    const userId = state.accountIdsBySessionToken[sessionToken];
    if (sessionToken && !userId) {
      throw new ApiError('unauthorized', 'session token is unknown');
    }
    const handler = PUBLIC_HANDLERS[method] ?? AUTHORIZED_HANDLERS[method];
    return copyValue(
      handler(
        {state, userId, serverTime: clock.getTime()},
        ...args.map(copyValue),
      ),
    );
  }

  async function holdLongPoll(checkChanges, signal: AbortSignal) {
    const controller = new AbortController();
    const endPoll = () => controller.abort();
    const endPollIfChanged = () => {
      try {
        return checkChanges().hasChanges && endPoll();
      } catch {
        return endPoll();
      }
    };
    signal.addEventListener('abort', endPoll);
    waitingPolls.add(endPollIfChanged);
    endPollIfChanged();
    await waitForAbort(controller.signal, LONG_POLL_TIMEOUT_MS);
    waitingPolls.delete(endPollIfChanged);
    signal.removeEventListener('abort', endPoll);
  }

  const notifyPolls = () =>
    waitingPolls.forEach(endPollIfChanged => endPollIfChanged());

  async function sendRequest(
    {network},
    method: string,
    allArgs: unknown[],
    sessionToken?: string,
  ) {
    const signal =
      allArgs.find(arg => arg instanceof AbortSignal) ??
      new AbortController().signal;
    const args = allArgs.filter(arg => arg !== signal);
    const fault =
      (currentFault?.method ?? method) === method ? currentFault : undefined;
    const assertConnected = () => {
      if (signal.aborted || !network.isConnected()) {
        throw new TransportError(
          network.isConnected() ? 'unreachable' : 'offline',
          'request was aborted',
        );
      }
    };
    assertConnected();
    requests.push({method, args});
    if (fault?.delayMs) {
      await waitForAbort(signal, fault.delayMs);
      assertConnected();
    }
    if (fault?.error) {
      throw fault.error;
    }
    if (method === 'waitForChanges') {
      await holdLongPoll(() => runHandler(method, args, sessionToken), signal);
      assertConnected();
    }
    const response = runHandler(method, args, sessionToken);
    notifyPolls();
    if (fault?.losesResponse) {
      throw new TransportError('unreachable', 'response was lost');
    }
    return response;
  }

  return {
    requests,
    createApi(platform): Api {
      const publicApi = mapHandlers(
        PUBLIC_HANDLERS,
        method =>
          (...args) =>
            sendRequest(platform, method, args),
      );
      const authorizeRequest = createAuthorizer(platform, publicApi);
      return {
        ...publicApi,
        ...mapHandlers(
          AUTHORIZED_HANDLERS,
          method =>
            (...args) =>
              authorizeRequest(sessionToken =>
                sendRequest(platform, method, args, sessionToken),
              ),
        ),
      };
    },
    signIdentityToken: async claims => JSON.stringify(claims),
    /** Applies `fault` to the requests that start from now on. Without an argument, ends the current fault. */
    setFault(fault?: Fault) {
      currentFault = fault;
    },
    expireSessions() {
      state.accountIdsBySessionToken = {};
    },
    createBackup: async () => copyValue(state),
    async restoreBackup(backup) {
      state = copyValue(backup);
      notifyPolls();
    },
  };
}
