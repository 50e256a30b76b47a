/** Test logins. The dev server signs their tokens with a key that the production server does not know. */
import axios from 'axios';
import type {
  IdentityCredential,
  IdentityProvider,
} from '../../src/platform/identity';
import {getDevState, type TestLogin, updateDevState} from '../devState';
import {showSystemPrompt} from './systemPrompt';

export const TEST_LOGINS = [
  {subject: 'lin', name: 'Lin'},
  {subject: 'mum', name: 'Mum'},
  {subject: 'dad', name: 'Dad'},
] as const satisfies TestLogin[];

export async function createCredential(
  {subject, name}: TestLogin,
  nonce: string,
): Promise<IdentityCredential> {
  const {data} = await axios.post<{identityToken: string}>(
    `${getDevState().apiUrl}/dev/identity-tokens`,
    {
      subject,
      name,
      nonce,
    },
  );
  return {...data, displayName: name, authorizationCode: null};
}

async function chooseTestLogin(): Promise<TestLogin | null> {
  const chosenName = await showSystemPrompt(
    'Choose a test login',
    TEST_LOGINS.map(({name}) => name),
  );
  const testLogin = TEST_LOGINS.find(({name}) => name === chosenName) ?? null;
  updateDevState({testLogin});
  return testLogin;
}

export const identity: IdentityProvider = {
  provider: 'google',
  async requestCredential(nonce) {
    const testLogin = getDevState().testLogin ?? (await chooseTestLogin());
    if (!testLogin) {
      return {status: 'cancelled'};
    }
    return createCredential(testLogin, nonce).then(
      credential => ({status: 'authorized', credential}),
      () => ({status: 'failed'}),
    );
  },
  async getCredentialSilently(nonce) {
    const {testLogin} = getDevState();
    return testLogin && createCredential(testLogin, nonce).catch(() => null);
  },
  signOut: async () => updateDevState({testLogin: null}),
};
