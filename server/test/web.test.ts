import {beforeAll, describe, expect, it} from 'vitest';
import {shareTestServer} from './support/serverLifecycle';
import {createInvite, createLedger} from './support/testRecords';

const FINGERPRINT = Array(32).fill('AB').join(':');

const server = shareTestServer({
  environment: {
    APPLE_BUNDLE_ID: 'app.tallygoose.ios',
    APPLE_TEAM_ID: 'TEAM',
    ANDROID_PACKAGE_NAME: 'app.tallygoose.android',
    ANDROID_CERTIFICATE_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`,
    APP_STORE_URL: 'https://store.test/app',
    SUPPORT_EMAIL: 'help@tallygoose.test',
  },
});

async function getPage(path, headers = {}) {
  const response = await server.anonymous.sendRequest(
    'GET',
    path,
    undefined,
    headers,
  );
  expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
  return {...response, html: response.body.toString()};
}

describe('invite landing page', () => {
  let owner, ledger, token;

  beforeAll(async () => {
    owner = await server.signIn('<i>Wei</i>');
    ledger = await createLedger(owner, '<script>{{appUrl}}</script>');
    ({token} = await createInvite(owner, ledger.id));
  });

  it('links to the app and the store in both languages', async () => {
    const {html, headers} = await getPage(`/invite/${token}`);
    expect(html).toContain(`href="tallygoose://invite/${token}"`);
    expect(html).toContain('href="https://store.test/app"');
    expect(html).toMatch(/在鸿雁账中打开.*Open in Tallygoose/s);
    expect(html).not.toContain('WeChat');
    expect(headers.get('referrer-policy')).toBe('no-referrer');
  });

  it('escapes names', async () => {
    const {html} = await getPage(`/invite/${token}`);
    expect(html).toContain('&lt;script&gt;{{appUrl}}&lt;/script&gt;');
    expect(html).not.toMatch(/<script|<i>/);
  });

  it('tells a WeChat user to open the browser, in Chinese first', async () => {
    const {html} = await getPage(`/invite/${token}`, {
      'user-agent': 'Mozilla/5.0 MicroMessenger/8.0',
      'accept-language': 'zh-CN,zh;q=0.9',
    });
    expect(html).toMatch(/<html lang="zh">.*在浏览器打开/s);
  });

  it('explains a used invite without naming the ledger', async () => {
    const invite = await createInvite(owner, ledger.id);
    await (
      await server.signIn()
    ).requestBody('POST', '/invites/accept', invite);
    const {status, html} = await getPage(`/invite/${invite.token}`);
    expect(status).toBe(410);
    expect(html).toContain('has been used');
    expect(html).not.toMatch(/script|Wei/);
  });

  it('explains an incomplete link', async () => {
    const {status, html} = await getPage(`/invite/${token.slice(0, 20)}`);
    expect(status).toBe(404);
    expect(html).toContain('the link is incomplete');
  });
});

it('explains how to delete an account', async () => {
  const {html} = await getPage('/account-deletion');
  expect(html).toMatch(
    /注销账号.*Delete your account.*mailto:help@tallygoose\.test/s,
  );
});

it('serves the app-link files', async () => {
  const getFile = name =>
    server.anonymous.requestBody('GET', `/.well-known/${name}`);
  expect(await getFile('apple-app-site-association')).toEqual({
    applinks: {
      details: [
        {appIDs: ['TEAM.app.tallygoose.ios'], components: [{'/': '/invite/*'}]},
      ],
    },
  });
  expect(await getFile('assetlinks.json')).toMatchObject([
    {
      target: {
        package_name: 'app.tallygoose.android',
        sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
      },
    },
  ]);
});
