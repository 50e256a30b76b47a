import {
  createFilterClauses,
  summarizeExpenses,
} from '../../database/expenseRepository';
import {listExpenseKeys, listExpenses} from '../../database/exportRepository';
import {listLedgers} from '../../database/ledgerRepository';
import {i18n} from '../../i18n';
import type {ExpenseFilter} from '../../types/expenseFilter';
import type {ExportRequest} from '../../types/export';
import {getToday} from '../../utils/getToday';
import {UserError} from '../../utils/userError';
import type {ServiceContext} from '../serviceContext';
import {hasSameContent} from './hasSameContent';
import {runExport} from './runExport';
import {MAX_TABLE_ROW_COUNT} from './workbook/table';
import {createTimelineSheet} from './workbook/timelineSheet';
import {WORKBOOK_MIME_TYPE, writeWorkbook} from './workbook/writeWorkbook';
import {ARCHIVE_MIME_TYPE, writeArchive} from './writeArchive';

/** Writes the expenses that `filter` selects as one workbook, or as an archive of several when one cannot hold them. */
export function exportWorkbook(
  {database, userId, platform}: ServiceContext,
  request: ExportRequest & {filter: ExpenseFilter},
): Promise<void> {
  const t = i18n.getFixedT(request.locale);
  const name = `${t('workbook.fileNames.expenses')}_${getToday(platform.clock)}`;
  return runExport(platform.shareSheet, request, async () => {
    const keys = await listExpenseKeys(
      database,
      createFilterClauses(request.filter),
    );
    if (keys.length === 0) {
      throw new UserError('exporting.errors.empty');
    }
    const ledgers = await listLedgers(database, userId);

    // This is read after every change, so rows before the latest `MAX_TABLE_ROW_COUNT` count only in the summary.
    const readContent = async () => ({
      summary: await summarizeExpenses(database, request.filter),
      expenses: await listExpenses(database, keys.slice(-MAX_TABLE_ROW_COUNT)),
    });
    const content = await readContent();
    const readValidity = async () => ({
      isOutdated: !hasSameContent(content, await readContent()),
      pendingKeys: [],
    });

    async function writePart(partIndex: number) {
      const startIndex = partIndex * MAX_TABLE_ROW_COUNT;
      const expenses = await listExpenses(
        database,
        keys.slice(startIndex, startIndex + MAX_TABLE_ROW_COUNT),
      );
      return writeWorkbook([createTimelineSheet(t, expenses, ledgers)]);
    }

    const partCount = Math.ceil(keys.length / MAX_TABLE_ROW_COUNT);
    if (partCount === 1) {
      return {
        fileName: `${name}.xlsx`,
        mimeType: WORKBOOK_MIME_TYPE,
        readValidity,
        writeFile: async file => file.appendBytes(await writePart(0)),
      };
    }
    const entries = Array.from({length: partCount}, (_, partIndex) => ({
      name: `${name}_${partIndex + 1}.xlsx`,
      loadBytes: () => writePart(partIndex),
    }));
    return {
      fileName: `${name}.zip`,
      mimeType: ARCHIVE_MIME_TYPE,
      readValidity,
      writeFile: file => writeArchive(file, entries, platform.clock, request),
    };
  });
}
