import {generateKeyPairSync} from 'node:crypto';
import {expect, it} from 'vitest';
import {systemClock} from './clock';
import {parseConfig} from './config';
import {createIntegrations} from './createIntegrations';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://database.invalid/tallygoose',
  PUBLIC_URL: 'https://tallygoose.test/',
};

it('applies the defaults, also to empty variables', () => {
  expect(parseConfig({...REQUIRED_VARIABLES, PORT: ''})).toMatchObject({
    PUBLIC_URL: 'https://tallygoose.test',
    PORT: 3000,
    ATTACHMENT_BYTES_PER_ACCOUNT: 5 * 1024 ** 3,
  });
});

it.each([
  ['DATABASE_URL', 'mysql://user:secret@database.invalid'],
  ['PUBLIC_URL', 'tallygoose.test'],
  ['PORT', '70000'],
  ['REQUESTS_PER_MINUTE', 'many'],
  ['TRUSTED_PROXIES', 'proxy.invalid'],
  ['TRUSTED_PROXIES', '192.0.2.0/33'],
  ['APPLE_PRIVATE_KEY', 'secret'],
  ['PLAY_LICENSE_KEY', 'secret'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
])('names an invalid %s without quoting it', (name, value) => {
  const parseInvalidConfig = () =>
    parseConfig({...REQUIRED_VARIABLES, [name]: value});
  expect(parseInvalidConfig).toThrow(name);
  expect(parseInvalidConfig).not.toThrow(value);
});

it('accepts a list of addresses and ranges as TRUSTED_PROXIES', () => {
  const variables = {TRUSTED_PROXIES: '192.0.2.0/24, 2001:db8::1,loopback'};
  expect(parseConfig({...REQUIRED_VARIABLES, ...variables})).toMatchObject(
    variables,
  );
});

it.each([
  ['AI_MODEL', 'model', 'AI_COMPLETIONS_URL'],
  ['AI_API_KEY', 'key', 'AI_COMPLETIONS_URL'],
  ['APP_STORE_KEY_ID', 'KEY', 'APP_STORE_PRIVATE_KEY'],
  ['PLAY_SERVICE_ACCOUNT_EMAIL', 'server@tallygoose.test', 'PLAY_LICENSE_KEY'],
])('rejects an integration with only %s', (name, value, missingName) => {
  expect(() => parseConfig({...REQUIRED_VARIABLES, [name]: value})).toThrow(
    `${name} requires ${missingName}`,
  );
});

it('enables every integration that is configured', () => {
  const {publicKey, privateKey} = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  const pem = privateKey.export({format: 'pem', type: 'pkcs8'});
  const config = parseConfig({
    ...REQUIRED_VARIABLES,
    APPLE_BUNDLE_ID: 'app.tallygoose',
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: pem,
    APP_STORE_ISSUER_ID: 'issuer-id',
    APP_STORE_KEY_ID: 'KEY',
    APP_STORE_PRIVATE_KEY: pem,
    GOOGLE_WEB_CLIENT_ID: 'client-id',
    ANDROID_PACKAGE_NAME: 'app.tallygoose',
    PLAY_LICENSE_KEY: publicKey
      .export({format: 'der', type: 'spki'})
      .toString('base64'),
    PLAY_SERVICE_ACCOUNT_EMAIL: 'server@tallygoose.test',
    PLAY_SERVICE_ACCOUNT_KEY: pem.replaceAll('\n', '\\n'),
    AI_COMPLETIONS_URL: 'https://ai.invalid/v1/chat/completions',
    AI_MODEL: 'model',
  });
  const {identityProviders, ...otherIntegrations} = createIntegrations(
    config,
    systemClock,
  );
  const enabledNames = Object.entries({
    ...identityProviders,
    ...otherIntegrations,
    appStoreServerApi: otherIntegrations.appStore.serverApi,
  }).flatMap(([name, value]) => (value ? name : []));
  expect(enabledNames).toEqual([
    'apple',
    'google',
    'rateFeed',
    'appleAuthorization',
    'appStore',
    'playStore',
    'aiEndpoint',
    'appStoreServerApi',
  ]);
});
