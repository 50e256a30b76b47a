import {createTombstone} from '@tallygoose/core';
import {ApiError} from '@tallygoose/core/protocol';
import {v5 as createNameBasedUuid} from 'uuid';
import {
  commitRecords,
  type FakeRequest,
  listLedgerIds,
  updateParticipant,
} from './fakeState';

/** The requests that need no session. An identity token is its claims as JSON. */
export const sessionHandlers = {
  createNonce({state}: FakeRequest) {
    const nonce = crypto.randomUUID();
    state.nonces.push(nonce);
    return {nonce};
  },

  createSession(
    {state, serverTime}: FakeRequest,
    {provider, identityToken, displayName, isRenewal},
  ) {
    const {sub: subject, name, nonce} = JSON.parse(identityToken);
    if (!state.nonces.includes(nonce)) {
      throw new ApiError('invalid_identity_token', 'nonce is unknown or used');
    }
    state.nonces.splice(state.nonces.indexOf(nonce), 1);
    const id = createNameBasedUuid(
      `${provider}:${subject}`,
      createNameBasedUuid.URL,
    );
    if (isRenewal && !state.accounts[id]) {
      throw new ApiError('unauthorized', 'account does not exist');
    }
    const account = (state.accounts[id] ??= {id, provider, displayName: ''});
    account.displayName ||= displayName ?? name ?? '';
    const sessionToken = crypto.randomUUID();
    state.accountIdsBySessionToken[sessionToken] = id;
    return {sessionToken, account, serverTime};
  },

  deleteSession({state}: FakeRequest, sessionToken: string) {
    delete state.accountIdsBySessionToken[sessionToken];
  },
};

export const accountHandlers = {
  getAccount: ({state, userId}: FakeRequest) => state.accounts[userId],

  updateAccount(request: FakeRequest, {displayName}) {
    const {state, userId, serverTime} = request;
    for (const ledgerId of listLedgerIds(request)) {
      updateParticipant(
        state.ledgers[ledgerId],
        userId,
        {displayName},
        serverTime,
      );
    }
    return Object.assign(state.accounts[userId], {displayName});
  },

  deleteAccount(request: FakeRequest) {
    const {state, userId, serverTime} = request;
    for (const ledgerId of listLedgerIds(request)) {
      const ledger = state.ledgers[ledgerId];
      if (ledger.ownerId === userId) {
        commitRecords(ledger, [
          createTombstone('ledger', {ledgerId, id: ledgerId}),
        ]);
      } else {
        updateParticipant(
          ledger,
          userId,
          {displayName: '', isActive: false},
          serverTime,
        );
      }
    }
    delete state.accounts[userId];
    state.accountIdsBySessionToken = Object.fromEntries(
      Object.entries(state.accountIdsBySessionToken).filter(
        ([, accountId]) => accountId !== userId,
      ),
    );
    return {requiresManualRevocation: false};
  },
};
