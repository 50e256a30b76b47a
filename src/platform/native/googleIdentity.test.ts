import {createGoogleIdentity} from './googleIdentity';

it('requests a token for the web client and the nonce', async () => {
  const getCredential = async (clientId, nonce) => ({
    identityToken: `${clientId}:${nonce}`,
    displayName: 'Wei',
  });
  const credential = {
    identityToken: 'client:nonce',
    displayName: 'Wei',
    authorizationCode: null,
  };

  expect(
    await createGoogleIdentity(
      {requestCredential: getCredential},
      'client',
    ).requestCredential('nonce'),
  ).toEqual({status: 'authorized', credential});
  expect(
    await createGoogleIdentity(
      {getAuthorizedCredential: getCredential},
      'client',
    ).getCredentialSilently('nonce'),
  ).toEqual(credential);
});

it.each([
  ['ERR_CANCELLED', 'cancelled'],
  ['ERR_UNAVAILABLE', 'unavailable'],
  ['ERR_MISSING_ACTIVITY', 'failed'],
])('reports %s as %s, and never rejects', async (code, status) => {
  const rejectCall = () => Promise.reject({code});
  const identity = createGoogleIdentity(
    {
      requestCredential: rejectCall,
      getAuthorizedCredential: rejectCall,
      clearCredentialState: rejectCall,
    },
    'client',
  );

  expect(await identity.requestCredential('nonce')).toEqual({status});
  expect(await identity.getCredentialSilently('nonce')).toBeNull();
  await expect(identity.signOut()).resolves.toBeUndefined();
});

it('is unavailable without a web client ID', async () => {
  expect(
    await createGoogleIdentity({}, undefined).requestCredential('nonce'),
  ).toEqual({status: 'unavailable'});
});
