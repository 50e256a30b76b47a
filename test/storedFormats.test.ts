import sql, {raw} from 'sql-template-tag';
import {readClaimDetails} from '../src/database/claimRepository';
import {commentDraftTable} from '../src/database/commentDraftTable';
import {FORMAT_VERSION} from '../src/database/migrations';
import {findPinnedTag} from '../src/database/tagRepository';
import {
  findComposerText,
  readThreadPage,
} from '../src/database/threadRepository';
import {readTimelinePage} from '../src/database/timelineRepository';
import {signIn} from '../src/services/account/accounts';
import {
  deleteUnusedFiles,
  findAttachmentUris,
} from '../src/services/attachments/attachmentFiles';
import {loadPreferences} from '../src/services/preferences';
import {createFakeServer} from './fakeApi/fakeServer';
import {readStorage} from './fixtures/storedDevice';
import {
  getBacklog,
  listRecords,
  listUnsentChanges,
} from './support/deviceRecords';
import {createTestRateSet} from './support/testContext';
import {
  createSignedInDevice,
  createTestDevice,
  syncDevices,
} from './support/testDevice';

const FORMAT_VERSIONS = Array.from(
  {length: FORMAT_VERSION},
  (_, index) => index + 1,
);

let server, storage, device, database, ledger;

async function openFixture(formatVersion) {
  server = createFakeServer();
  storage = readStorage(formatVersion);
  device = await createTestDevice(server, 'Lin', storage.services);
  ({database} = device.context);
  [ledger] = await device.listLedgers();
}

/** Without comments and line breaks, which do not change the format. */
async function readSchema({context}) {
  const rows = await context.database.queryRows(
    sql`SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name`,
  );
  return rows.map(row => row.sql.replace(/(--.*|\s)+/g, ' '));
}

it('has rows in every table of the current fixture', async () => {
  await openFixture(FORMAT_VERSION);
  const tables = await database.queryRows(
    sql`SELECT name FROM sqlite_schema WHERE type = 'table'`,
  );
  const selections = tables.map(
    ({name}) =>
      `SELECT '${name}' AS name WHERE NOT EXISTS (SELECT 1 FROM ${name})`,
  );
  expect(await database.queryRows(raw(selections.join(' UNION ')))).toEqual([]);
});

describe.each(FORMAT_VERSIONS)('a device of format %i', formatVersion => {
  beforeEach(() => openFixture(formatVersion));

  it('gets the schema of a new device, so every change of schema needs a migration', async () => {
    expect(await readSchema(device)).toEqual(
      await readSchema(await createTestDevice(server, 'Lin')),
    );
    expect(await database.queryRows(sql`PRAGMA integrity_check`)).toEqual([
      {integrity_check: 'ok'},
    ]);
  });

  it('keeps its account, Settings and RateSet', async () => {
    expect(device.context.accountManager.getState()).toMatchObject({
      account: {displayName: 'Lin'},
      isSyncEnabled: true,
      needsSignIn: false,
    });
    expect(
      await loadPreferences(device.platform.keyValueStorage),
    ).toMatchObject({
      settings: JSON.parse(storage.items.settings),
      rateSet: createTestRateSet(),
    });
  });

  it('keeps its ledger, and finds an expense by tag, note and receipt text', async () => {
    const readTimeline = async filter =>
      (
        await readTimelinePage(
          database,
          {ledgerIds: [ledger.id], ...filter},
          null,
        )
      ).items;
    const member = ledger.participants.find(({role}) => role === 'viewer');
    const expectedTaxi = {
      merchant: 'Careem',
      amount: '56.75',
      currency: 'SAR',
      rateToCny: '1.92',
      cnyAmount: '108.96',
      settledCnyAmount: '110.30',
      occurredAt: '2027-01-06T18:00:00.000Z',
      status: 'pending',
      attachments: [{pageCount: 1}, {pageCount: 2}],
      likedBy: [member.id],
      comments: [{body: '到了吗？', createdBy: member.id}],
    };
    expect([ledger.name, member.displayName]).toEqual(['家庭 Family', 'Mum']);
    expect(await readTimeline({})).toMatchObject([
      {cnyAmount: '-1560.00', attachments: [{pageCount: 1}]},
      expectedTaxi,
    ]);
    expect(
      await readTimeline({tag: 'Dubai', searchText: 'cafe latte'}),
    ).toMatchObject([expectedTaxi]);
  });

  it('keeps what exists only on the device', async () => {
    const {items} = await readThreadPage(database, ledger.id, null);
    const taxi = items.find(({merchant}) => merchant === 'Careem');
    expect(items.slice(0, 2)).toMatchObject([
      {amount: '18.00', recognitionStatus: 'pending', attachments: [{}]},
      {text: 'coffee 18'},
    ]);
    expect(await listUnsentChanges(device)).toMatchObject([
      {reason: 'revoked', expense: {cnyAmount: '96.00'}, attachments: [{}]},
    ]);
    expect(await getBacklog(device)).toMatchObject({
      changeCount: 3,
      uploadCount: 1,
    });
    expect([
      await findComposerText(database, ledger.id),
      await findPinnedTag(database, ledger.id),
      (await commentDraftTable.findRow(database, taxi)).body,
      (await readClaimDetails(database)).claimant,
    ]).toEqual(['lunch 4', 'Dubai', '刚到', '林伟']);
  });

  it('finds the images of every attachment, after running the deletion queue', async () => {
    await deleteUnusedFiles(device.context);
    const {items} = await readThreadPage(database, ledger.id, null);
    const attachments = items.flatMap(item => item.attachments ?? []);
    expect(attachments).toHaveLength(4);
    for (const attachment of attachments) {
      const {pageUris} = await findAttachmentUris(device.context, attachment);
      for (const uri of pageUris) {
        expect(await device.platform.externalFiles.readFile(uri, 2)).toEqual(
          Uint8Array.of(0xff, 0xd8),
        );
      }
    }
  });

  it('pushes all records and receipts to an empty server', async () => {
    await Promise.allSettled([device.syncRecords()]);
    await device.restartApp();
    await signIn(device.context, 'sync');
    const newDevice = await createSignedInDevice(server, 'Lin');
    const readRecords = anyDevice =>
      Promise.all(
        ['attachment', 'expense', 'comment', 'like'].map(type =>
          listRecords(anyDevice, type),
        ),
      );
    const expectedRecords = await readRecords(device);
    await syncDevices(device, newDevice);
    expect(await readRecords(newDevice)).toEqual(expectedRecords);
    for (const attachment of expectedRecords[0]) {
      expect(
        await newDevice.context.api.downloadAttachment(attachment),
      ).toHaveLength(attachment.byteSize);
    }
  });
});
