import {signInAsync} from 'expo-apple-authentication';
import {appleIdentity} from './appleIdentity';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
  formatFullName: ({givenName}) => givenName ?? '',
}));

it.each(['Wei', null])(
  'returns the credential with the name %s',
  async givenName => {
    signInAsync.mockImplementationOnce(async ({nonce}) => ({
      fullName: {givenName},
      identityToken: `jwt:${nonce}`,
      authorizationCode: 'code',
    }));

    expect(await appleIdentity.requestCredential('nonce')).toEqual({
      status: 'authorized',
      credential: {
        identityToken: 'jwt:nonce',
        displayName: givenName,
        authorizationCode: 'code',
      },
    });
  },
);

it.each([
  ['ERR_REQUEST_CANCELED', 'cancelled'],
  ['ERR_REQUEST_FAILED', 'failed'],
])('reports %s as %s', async (code, status) => {
  signInAsync.mockRejectedValueOnce({code});

  expect(await appleIdentity.requestCredential('nonce')).toEqual({
    status,
  });
});
