/** A device that runs the app's services on real SQLite, against the fake server or the real one. */
import {listLedgers} from '../../src/database/ledgerRepository';
import {openAccountManager} from '../../src/services/account/accountManager';
import {signIn} from '../../src/services/account/accounts';
import {createLedger} from '../../src/services/ledgers';
import {acceptInvite, createInvite} from '../../src/services/sharing';
import {SyncClient} from '../../src/services/sync/syncClient';
import {syncRecords} from '../../src/services/sync/syncRecords';
import {uploadNextFile} from '../../src/services/sync/uploads';
import {settingsSchema} from '../../src/types/settings';
import {createTestRateSet} from './testContext';
import {createTestPlatform} from './testPlatform';
import {startTestProcess} from './testProcess';

/** Assign `subject` to change the device's cloud account. Without `isSilent`, it behaves as on iOS. */
export function createTestIdentity(server, subject: string) {
  const createCredential = async nonce => ({
    identityToken: await server.signIdentityToken({
      sub: identity.subject,
      name: identity.subject,
      nonce,
    }),
    displayName: null,
    authorizationCode: null,
  });
  const identity = {
    provider: 'google',
    subject,
    isSilent: true,
    requestCredential: async nonce => ({
      status: 'authorized',
      credential: await createCredential(nonce),
    }),
    getCredentialSilently: async nonce =>
      identity.isSilent ? createCredential(nonce) : null,
    async signOut() {},
  };
  return identity;
}

/** Syncs only when a test, or a use case that waits for the result, asks for it. */
const createManualSyncClient = getContext => ({
  startSync() {},
  async stopSync() {},
  requestSync() {},
  syncNow: () => syncRecords(getContext()),
});

/** With `isAutomatic`, the app's own `SyncClient` schedules the syncs, and the test has to call `stopApp`. */
export async function createTestDevice(
  server,
  subject: string,
  {isAutomatic = false, ...platformOverrides} = {},
) {
  const platform = createTestPlatform({
    identity: createTestIdentity(server, subject),
    ...platformOverrides,
  });
  let services;

  const getContext = () => ({
    ...services,
    ...services.accountManager.getProfile(),
  });

  const device = {
    platform,
    notices: [],
    invalidations: [],
    status: {},
    /** A `ServiceContext` over the profile that is open now. */
    get context() {
      return getContext();
    },
    async startApp() {
      device.process = startTestProcess(platform);
      const processPlatform = device.process.platform;
      const updateStatus = status => Object.assign(device.status, status);
      services = {
        platform: processPlatform,
        api: server.createApi(processPlatform),
        accountManager: await openAccountManager(processPlatform),
        syncClient: isAutomatic
          ? new SyncClient({getContext, updateStatus})
          : createManualSyncClient(getContext),
        settings: settingsSchema.parse({}),
        rateSet: createTestRateSet(),
        invalidateQueries: tags => device.invalidations.push(tags),
        showNotice: notice => device.notices.push(notice),
      };
      services.syncClient.startSync();
    },
    async stopApp() {
      await services.syncClient.stopSync();
      await device.process.killProcess();
    },
    async restartApp() {
      await device.stopApp();
      await device.startApp();
    },
    syncRecords: () => syncRecords(getContext()),
    /** Syncs the records, uploads the files that are due, and syncs again for their confirmation. */
    async syncAll() {
      await device.syncRecords();
      while ((await uploadNextFile(getContext())) === 0) {
        await device.syncRecords();
      }
    },
    listLedgers: () =>
      listLedgers(device.context.database, device.context.userId),
  };
  await device.startApp();
  return device;
}

export async function createSignedInDevice(server, subject: string, options?) {
  const device = await createTestDevice(server, subject, options);
  await signIn(device.context, 'sync');
  return device;
}

export async function shareLedger(owner, member, ledgerId: string, role) {
  const {url} = await createInvite(owner.context, {ledgerId, role});
  await acceptInvite(member.context, url);
  await owner.context.syncClient.syncNow();
}

/** Returns the devices of Lin and Mum, who are the owner and a member with `role` of the ledger "Family". */
export async function createSharedLedger(server, role = 'editor', options?) {
  const owner = await createSignedInDevice(server, 'Lin', options);
  const member = await createSignedInDevice(server, 'Mum', options);
  const ledgerId = await createLedger(owner.context, 'Family');
  await shareLedger(owner, member, ledgerId, role);
  return {
    owner,
    member,
    ledgerId,
    memberKey: {ledgerId, userId: member.context.userId},
  };
}

export async function syncDevices(...devices) {
  for (const device of devices) {
    await device.syncAll();
  }
}
