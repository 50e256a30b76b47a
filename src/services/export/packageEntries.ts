import type {TFunction} from 'i18next';
import type {FileStorage} from '../../platform/fileStorage';
import {
  type Claim,
  type ClaimItem,
  type ReceiptFile,
  toFileNamePart,
} from './claim';
import {IncompleteExportError} from './incompleteExportError';
import {getWatermarkText, type WatermarkRenderer} from './watermark';
import {createClaimSheets} from './workbook/claimSheets';
import {writeWorkbook} from './workbook/writeWorkbook';
import type {ArchiveEntry} from './writeArchive';

/** `Expense claim_Lin Wei_2027-01-03_2027-01-06`, which names both the archive and its workbook. */
export function getPackageName(t: TFunction, {claimant, items}: Claim): string {
  const dates = new Set([items[0]!.localDate, items.at(-1)!.localDate]);
  return [t('workbook.fileNames.claim'), toFileNamePart(claimant), ...dates]
    .filter(Boolean)
    .join('_');
}

export function createPackageEntries(
  t: TFunction,
  claim: Claim,
  fileStorage: Pick<FileStorage, 'readFile'>,
  renderWatermark: WatermarkRenderer,
): ArchiveEntry[] {
  async function loadReceipt(item: ClaimItem, {path, isPage}: ReceiptFile) {
    try {
      const bytes = await fileStorage.readFile(path);
      return isPage
        ? await renderWatermark(bytes, getWatermarkText(t, item))
        : bytes;
    } catch (cause) {
      throw new IncompleteExportError(
        [{expense: item, reason: {key: 'sync.errors.receiptUnreadable'}}],
        {cause},
      );
    }
  }
  return [
    {
      name: `${getPackageName(t, claim)}.xlsx`,
      loadBytes: () => writeWorkbook(createClaimSheets(t, claim)),
    },
    ...claim.items.flatMap(item =>
      item.files.map(file => ({
        name: file.name,
        loadBytes: () => loadReceipt(item, file),
      })),
    ),
  ];
}
