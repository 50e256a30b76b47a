import {signInAsync} from 'expo-apple-authentication';
import {createTestPlatform} from '../../../test/support/testPlatform';
import {createAppleIdentity} from './appleIdentity';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
  formatFullName: ({givenName}) => givenName ?? '',
}));

function signIn(keyValueStorage, user, givenName) {
  signInAsync.mockImplementationOnce(async ({nonce}) => ({
    user,
    fullName: {givenName},
    identityToken: `jwt:${nonce}`,
    authorizationCode: 'code',
  }));
  return createAppleIdentity(keyValueStorage).requestCredential('nonce');
}

it("returns the name of an account's first authorization with its later ones", async () => {
  const {keyValueStorage} = createTestPlatform();
  await signIn(keyValueStorage, 'first', 'Wei');

  expect(await signIn(keyValueStorage, 'first', null)).toEqual({
    status: 'authorized',
    credential: {
      identityToken: 'jwt:nonce',
      displayName: 'Wei',
      authorizationCode: 'code',
    },
  });
  expect(await signIn(keyValueStorage, 'second', null)).toMatchObject({
    credential: {displayName: null},
  });
});

it.each([
  ['ERR_REQUEST_CANCELED', 'cancelled'],
  ['ERR_REQUEST_FAILED', 'failed'],
])('reports %s as %s', async (code, status) => {
  signInAsync.mockRejectedValueOnce({code});

  expect(await createAppleIdentity({}).requestCredential('nonce')).toEqual({
    status,
  });
});
