import type {Expense, RecordKey} from '@tallygoose/core';
import {includeAttachments} from '../../database/attachmentRepository';
import {listClaimKeys, readClaimDetails} from '../../database/claimRepository';
import type {Queryable} from '../../database/database';
import {
  countAttachmentPages,
  listExpenses,
} from '../../database/exportRepository';
import {listLedgers} from '../../database/ledgerRepository';
import {i18n} from '../../i18n';
import type {ClaimSelection} from '../../types/claim';
import type {ExportRequest} from '../../types/export';
import {canEditExpenses} from '../../utils/canEditExpenses';
import {getToday} from '../../utils/getToday';
import {getRecordKey} from '../../utils/recordKeys';
import {UserError} from '../../utils/userError';
import type {ServiceContext} from '../serviceContext';
import {createClaimItems} from './claim';
import {downloadReceipts} from './downloadReceipts';
import {hasSameContent} from './hasSameContent';
import {createPackageEntries, getPackageName} from './packageEntries';
import {runExport} from './runExport';
import {createWatermarkRenderer, type WatermarkRenderer} from './watermark';
import {MAX_TABLE_ROW_COUNT} from './workbook/table';
import {ARCHIVE_MIME_TYPE, writeArchive} from './writeArchive';

/** Each page of a PDF counts. */
const MAX_RECEIPT_COUNT = 1_000;

/** Created by the first export. It holds the fonts. */
let renderWatermark: WatermarkRenderer | undefined;

async function readContent(queryable: Queryable, keys: readonly RecordKey[]) {
  return {
    expenses: await includeAttachments(
      queryable,
      await listExpenses(queryable, keys),
    ),
    details: await readClaimDetails(queryable),
  };
}

async function readSelection(queryable: Queryable, selection: ClaimSelection) {
  const keys = await listClaimKeys(queryable, selection);
  if (keys.length === 0) {
    throw new UserError('exporting.errors.empty');
  }
  if (keys.length > MAX_TABLE_ROW_COUNT) {
    throw new UserError('exporting.errors.tooManyExpenses', {
      limit: MAX_TABLE_ROW_COUNT,
      total: keys.length,
    });
  }
  const receiptCount = await countAttachmentPages(queryable, keys);
  if (receiptCount > MAX_RECEIPT_COUNT) {
    throw new UserError('exporting.errors.tooManyReceipts', {
      limit: MAX_RECEIPT_COUNT,
      total: receiptCount,
    });
  }
  return readContent(queryable, keys);
}

/** `ledgerIds` are the ledgers in which the user can change a status. */
function listPendingKeys(
  expenses: Expense[],
  ledgerIds: string[],
): RecordKey[] {
  return expenses
    .filter(
      ({status, ledgerId}) =>
        status === 'pending' && ledgerIds.includes(ledgerId),
    )
    .map(getRecordKey);
}

/** Writes the reimbursement package of the selection as it is at the time of the call. */
export function exportPackage(
  context: ServiceContext,
  request: ExportRequest & {selection: ClaimSelection},
): Promise<void> {
  const {database, storageId, userId, platform} = context;
  const t = i18n.getFixedT(request.locale);
  return runExport(platform.shareSheet, request, async () => {
    const content = await database.readSnapshot(snapshot =>
      readSelection(snapshot, request.selection),
    );
    const {expenses, details} = content;
    const claim = {
      ...details,
      date: getToday(platform.clock),
      items: createClaimItems(t, storageId, expenses),
    };
    await downloadReceipts(context, expenses, request);
    renderWatermark ??= createWatermarkRenderer(
      await platform.loadSkia(),
      await platform.loadWatermarkFonts(),
    );
    const entries = createPackageEntries(
      t,
      claim,
      platform.fileStorage,
      renderWatermark,
    );
    const ledgerIds = (await listLedgers(database, userId))
      .filter(canEditExpenses)
      .map(({id}) => id);
    return {
      fileName: `${getPackageName(t, claim)}.zip`,
      mimeType: ARCHIVE_MIME_TYPE,
      pendingKeys: listPendingKeys(expenses, ledgerIds),
      async readValidity() {
        const currentContent = await database.readSnapshot(snapshot =>
          readContent(snapshot, expenses),
        );
        return {
          isOutdated: !hasSameContent(content, currentContent),
          pendingKeys: listPendingKeys(currentContent.expenses, ledgerIds),
        };
      },
      writeFile: file => writeArchive(file, entries, platform.clock, request),
    };
  });
}
