/** Tracks every write of a schedule, and checks that each is kept, superseded, or listed in Unsent changes. */
import {isTombstone, mergeRecords} from '@tallygoose/core';
import {expect} from 'vitest';
import {formatReference} from '../../../src/database/recordReferences';
import {getBacklog} from '../../support/deviceRecords';
import {readDeviceSnapshot, readServerSnapshot} from './snapshots';

const isErasedBy = (record, tombstone) =>
  [record.ledgerId, record.id, record.expenseId].includes(tombstone.id);

/** Tells whether `snapshot` has the write, or a later one to the same field groups. A receipt needs its bytes too. */
function hasWrite(snapshot, {record}) {
  const storedRecord = snapshot.records.get(formatReference(record));
  return (
    storedRecord !== undefined &&
    (isTombstone(storedRecord) ||
      (coversVersion(storedRecord, record) &&
        (record.type !== 'attachment' || snapshot.hasFile(record))))
  );
}

/** Compares the timestamps itself too, so that a fault in `mergeRecords` cannot hide a lost write. */
function coversVersion(storedRecord, record) {
  return (
    mergeRecords(storedRecord, record) === storedRecord &&
    Object.entries(record.timestamps).every(
      ([group, timestamp]) => storedRecord.timestamps[group] >= timestamp,
    )
  );
}

const isOnServer = (server, write) =>
  hasWrite(server, write) ||
  server.tombstones.some(tombstone => isErasedBy(write.record, tombstone));

const isListedAsUnsent = (deviceSnapshots, write) =>
  deviceSnapshots.some(
    ({unsent}) =>
      hasWrite(unsent, write) ||
      unsent.commentBodies.includes(write.record.body),
  );

/** After a restore, a write has to return if its author, still a member, or one of the owner's devices holds it. */
function isRestorable(server, deviceSnapshots, write) {
  const {ledgerId} = write.record;
  return deviceSnapshots.some(snapshot => {
    const {device, ledgers} = snapshot;
    const isOwner = ledgers.some(
      ({id, role}) => id === ledgerId && role === 'owner',
    );
    const isAuthor =
      device === write.device &&
      server.isMember(ledgerId, device.context.userId);
    return (
      (isOwner || isAuthor) &&
      (isTombstone(write.record) ? isAuthor : hasWrite(snapshot, write))
    );
  });
}

export function createOracle({server, devices, recordEvent}) {
  let writes = [];
  /** Likes and deletions have no content to list in Unsent changes, so these users' may be rejected. */
  const restrictedUserIds = new Set();

  const readDeviceSnapshots = () =>
    Promise.all(devices.map(readDeviceSnapshot));

  function mayBeRejected({device, record}) {
    return (
      (record.type === 'like' || isTombstone(record)) &&
      restrictedUserIds.has(device.context.userId)
    );
  }

  return {
    /** Only the field groups that differ from `previousRecord` count as written. */
    recordWrite(device, record, previousRecord?) {
      const timestamps = Object.entries(record.timestamps).map(
        ([group, timestamp]) => [
          group,
          timestamp === previousRecord?.timestamps?.[group] ? -1 : timestamp,
        ],
      );
      writes.push({
        device,
        record: {...record, timestamps: Object.fromEntries(timestamps)},
      });
      recordEvent('write', device, formatReference(record));
    },

    /** Call before the deletion. It supersedes the writes that the user could see, even if it is rejected later. */
    async recordDeletion(device, tombstone) {
      const snapshot = await readDeviceSnapshot(device);
      const {expenseId} = snapshot.records.get(formatReference(tombstone));
      const isSeen = write =>
        isTombstone(write.record) ||
        hasWrite({...snapshot, hasFile: () => true}, write);
      writes = writes.filter(
        write => !(isErasedBy(write.record, tombstone) && isSeen(write)),
      );
      writes.push({device, record: {...tombstone, expenseId}});
      recordEvent('write', device, formatReference(tombstone));
    },

    recordAccessChange: userId => restrictedUserIds.add(userId),

    /** Stops expecting the writes that the server had, the backup lacks, and no device can bring back. */
    async recordRestore(restoreBackup) {
      const lostServer = await readServerSnapshot(server);
      await restoreBackup();
      const restoredServer = await readServerSnapshot(server);
      const deviceSnapshots = await readDeviceSnapshots();
      const isDeleted = ({record}) =>
        !isTombstone(record) &&
        lostServer.tombstones.some(tombstone => isErasedBy(record, tombstone));
      writes = writes.filter(
        write =>
          !isOnServer(lostServer, write) ||
          isOnServer(restoredServer, write) ||
          (!isDeleted(write) &&
            isRestorable(lostServer, deviceSnapshots, write)),
      );
      // The backup may lack a membership or a promotion.
      for (const {type, id, role} of lostServer.records.values()) {
        if (type === 'participant' && role !== 'owner') {
          restrictedUserIds.add(id);
        }
      }
    },

    async assertFinalState() {
      const serverSnapshot = await readServerSnapshot(server);
      const deviceSnapshots = await readDeviceSnapshots();
      for (const [
        index,
        {device, records, unreferencedFiles},
      ] of deviceSnapshots.entries()) {
        const expectedRecords = [...serverSnapshot.records].filter(
          ([, record]) =>
            !isTombstone(record) &&
            serverSnapshot.isMember(record.ledgerId, device.context.userId),
        );
        expect(
          Object.fromEntries(records),
          `records of device ${index}`,
        ).toEqual(Object.fromEntries(expectedRecords));
        expect(
          await getBacklog(device),
          `queues of device ${index}`,
        ).toMatchObject({changeCount: 0, uploadCount: 0});
        expect(
          unreferencedFiles,
          `unreferenced files of device ${index}`,
        ).toEqual([]);
      }
      const absentWrites = writes.filter(
        write => !isOnServer(serverSnapshot, write) && !mayBeRejected(write),
      );
      absentWrites.forEach(({device}) => recordEvent('unsent write', device));
      const lostWrites = absentWrites.filter(
        write => !isListedAsUnsent(deviceSnapshots, write),
      );
      expect(
        lostWrites.map(({record}) => record),
        'lost writes',
      ).toEqual([]);
    },
  };
}
