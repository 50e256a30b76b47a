import {Skia} from '@shopify/react-native-skia';
import {exportPackage, exportWorkbook} from '../../src/services/export';
import {addReceipt} from './deviceRecords';
import {createTestShareSheet, readFontFiles} from './exportServices';
import {createJpegBytes} from './importServices';

export const createSelection = (ledgerId, filter = {}, checkState = {}) => ({
  filter: {ledgerIds: [ledgerId], status: 'pending', ...filter},
  isCheckedByDefault: true,
  toggledKeys: [],
  ...checkState,
});

export const addImageReceipt = (context, expense, overrides = {}) =>
  addReceipt({context, platform: context.platform}, expense, {
    bytes: createJpegBytes(),
    ...overrides,
  });

/** Exports a `selection` or a `filter`. Returns the reported states, and the file if one is left. */
export async function runTestExport(
  context,
  {shareSheet = createTestShareSheet(), onStateChange, ...request},
) {
  const states = [];
  const loadWatermarkFonts = async () =>
    readFontFiles().map(bytes => Skia.Data.fromBytes(bytes));
  await (request.selection ? exportPackage : exportWorkbook)(
    {
      ...context,
      platform: {...context.platform, shareSheet, loadWatermarkFonts},
    },
    {
      locale: 'en',
      signal: new AbortController().signal,
      ...request,
      onStateChange(state) {
        states.push(state);
        onStateChange?.(state);
      },
    },
  );
  const [[fileName, chunks] = []] = shareSheet.files;
  return {
    states,
    outcome: states.at(-1),
    fileName,
    bytes: chunks && Buffer.concat(chunks),
  };
}
