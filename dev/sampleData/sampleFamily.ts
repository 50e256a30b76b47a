/** Mum and Dad join a sample ledger, and like and comment, through the real server. */
import type {Expense, Locale} from '@tallygoose/core';
import {findInviteToken} from '@tallygoose/core/protocol';
import {createTestComment, createTestLike} from '@tallygoose/core/testing';
import type {PlatformServices} from '../../src/platform';
import {signIn} from '../../src/services/account/accounts';
import {createHttpApi} from '../../src/services/api/httpApi';
import {saveSession} from '../../src/services/api/session';
import type {ServiceContext} from '../../src/services/serviceContext';
import {createInvite} from '../../src/services/sharing';
import {createSyncRequest} from '../../src/services/sync/batch';
import {getDevState, type TestLogin, updateDevState} from '../devState';
import {createCredential, TEST_LOGINS} from '../platform/identity';
import {createSecureStorage} from '../platform/secureStorage';

const [OWNER_LOGIN, MUM_LOGIN, DAD_LOGIN] = TEST_LOGINS;

/** A member likes the latest expense at each merchant, and comments on it. */
const MEMBERS = [
  {
    login: MUM_LOGIN,
    role: 'viewer',
    comments: {
      Panda: {en: 'Buy some vegetables too!', zh: '记得多买点蔬菜！'},
      京东: {
        en: 'It arrived today. You shouldn’t have!',
        zh: '今天收到了，别老给我们花钱',
      },
    },
  },
  {
    login: DAD_LOGIN,
    role: 'editor',
    comments: {
      Panda: {en: 'Do they have soy sauce there?', zh: '那边买得到酱油吗？'},
      'Al Baik': {
        en: 'Is that the famous chicken?',
        zh: '就是那家很有名的炸鸡？',
      },
    },
  },
] as const;

async function createMemberApi(platform: PlatformServices, login: TestLogin) {
  const secureStorage = createSecureStorage(sessionStorage);
  const api = createHttpApi({...platform, secureStorage});
  const {identityToken} = await createCredential(
    login,
    (await api.createNonce()).nonce,
  );
  const {account, sessionToken} = await api.createSession({
    provider: platform.identity.provider,
    identityToken,
  });
  await saveSession(secureStorage, {accountId: account.id, sessionToken});
  return {api, userId: account.id};
}

export async function shareWithFamily(
  getContext: () => ServiceContext,
  {
    ledgerId,
    expenses,
    locale,
  }: {ledgerId: string; expenses: Expense[]; locale: Locale},
): Promise<void> {
  updateDevState({testLogin: getDevState().testLogin ?? OWNER_LOGIN});
  await signIn(getContext(), 'sync');
  const context = getContext();
  await context.syncClient.syncNow();
  for (const {login, role, comments} of MEMBERS) {
    const {url} = await createInvite(context, {ledgerId, role});
    const {api, userId} = await createMemberApi(context.platform, login);
    await api.acceptInvite(findInviteToken(url)!);
    const changes = Object.entries(comments).flatMap(([merchant, bodies]) => {
      const expense = expenses.find(
        candidate => candidate.merchant === merchant,
      );
      return expense
        ? [
            createTestLike(expense, userId),
            createTestComment(expense, {
              createdBy: userId,
              body: bodies[locale],
            }),
          ]
        : [];
    });
    await api.syncLedgers({
      ...createSyncRequest([]),
      ledgers: [{ledgerId, ownerId: context.userId, cursor: null, changes}],
    });
  }
}
