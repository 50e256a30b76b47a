/** Opens exported files, for Jest and the browser tests. */
import JSZip from 'jszip';
import {read, utils} from 'xlsx';

export function openWorkbook(bytes) {
  const {Sheets: sheets, SheetNames: sheetNames} = read(bytes, {cellNF: true});
  return {
    sheets,
    sheetNames,
    /** Returns a table's rows as objects with its headers as keys. The last one has the totals. */
    listRecords: sheetName => utils.sheet_to_json(sheets[sheetName]),
    /** Returns the values of each row, without its blank cells. */
    listRows: sheetName =>
      utils
        .sheet_to_json(sheets[sheetName], {header: 1})
        .map(row => Object.values(row)),
  };
}

/** `workbook` is the archive's first file. */
export async function openArchive(bytes) {
  const zip = await JSZip.loadAsync(bytes, {checkCRC32: true});
  const fileNames = Object.keys(zip.files);
  const readFile = fileName => zip.file(fileName).async('nodebuffer');
  return {
    fileNames,
    readFile,
    workbook: openWorkbook(await readFile(fileNames[0])),
  };
}
