/** The actions that reach the server. */
import {findInviteToken} from '@tallygoose/core/protocol';
import {makeUploadsDue} from '../../../src/database/uploadRepository';
import {signIn} from '../../../src/services/account/accounts';
import {syncRecords} from '../../../src/services/sync/syncRecords';
import {uploadNextFile} from '../../../src/services/sync/uploads';
import {defineLedgerAction} from './actionTargets';

function pickMember({random, devices}, owner) {
  return random.pickElement(
    devices.filter(({context}) => context.userId !== owner.context.userId),
  );
}

/** Defines an owner's action on the access of a random member. */
const defineAccessAction = changeAccess =>
  defineLedgerAction('manageLedger', (simulation, owner, ledgerId) => {
    const {userId} = pickMember(simulation, owner).context;
    simulation.oracle.recordAccessChange(userId);
    return changeAccess(
      owner.context.api,
      {ledgerId, userId},
      simulation.random,
    );
  });

export async function renewSession({context}) {
  await context.accountManager.checkSession();
  await signIn(context, 'sync');
}

export async function inviteMember(owner, member, ledgerId, role) {
  const {url} = await owner.context.api.createInvite(ledgerId, role);
  await member.context.api.acceptInvite(findInviteToken(url));
}

/** Each name with its relative frequency and its function. */
export const NETWORK_ACTIONS = {
  syncRecords: [
    22,
    ({network}, device) => network.runExclusive(device, 'sync', syncRecords),
  ],
  uploadFile: [
    7,
    ({network}, device) =>
      network.runExclusive(device, 'upload', async context => {
        await context.database.runTransaction(makeUploadsDue);
        await uploadNextFile(context);
      }),
  ],
  repeatRequest: [3, ({network}) => network.deliverStaleRequest()],
  renewSession: [2, (_simulation, device) => renewSession(device)],
  inviteMember: [
    4,
    defineLedgerAction('manageLedger', (simulation, owner, ledgerId) =>
      inviteMember(owner, pickMember(simulation, owner), ledgerId, 'editor'),
    ),
  ],
  changeRole: [
    6,
    defineAccessAction((api, memberKey, random) =>
      api.changeRole(memberKey, random.pickElement(['editor', 'viewer'])),
    ),
  ],
  revokeAccess: [
    2,
    defineAccessAction((api, memberKey) => api.removeParticipant(memberKey)),
  ],
  createBackup: [
    3,
    async ({server, backups}) => backups.push(await server.createBackup()),
  ],
  restoreBackup: [
    2,
    async ({server, backups, oracle, random}) => {
      const backup = random.pickElement(backups);
      await oracle.recordRestore(() => server.restoreBackup(backup));
    },
  ],
};
