import {type CellObject, utils, type WorkSheet, write} from 'xlsx';
import {yieldToEventLoop} from '../scheduling';
import {measureSheet} from './dimensions';
import type {Cell, Sheet} from './sheet';
import {applyStyles} from './styles';

export const WORKBOOK_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** In inches. */
const MARGINS = {
  left: 0.5,
  right: 0.5,
  top: 0.75,
  bottom: 0.75,
  header: 0.4,
  footer: 0.4,
};

/** XML cannot hold most control characters, and a reader decodes `_x0041_` as an escape. */
function escapeText(text: string): string {
  return text
    .replace(/(?!\n)[\p{Cc}\ufffe\uffff]/gu, ' ')
    .replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
}

/** Like Excel, it escapes only ASCII characters. */
function encodeLinkTarget(fileName: string): string {
  return fileName.replace(/[ -~]+/g, encodeURI);
}

function createCellObject({value, formula, linkedFileName}: Cell): CellObject {
  return typeof value === 'number'
    ? {t: 'n', v: value, f: formula}
    : {
        t: 's',
        v: escapeText(value),
        l: linkedFileName
          ? {Target: encodeLinkTarget(linkedFileName)}
          : undefined,
      };
}

function createWorksheet(sheet: Sheet): WorkSheet {
  const {layout, rows} = sheet;
  const {columnWidths, rowHeights} = measureSheet(sheet);
  const worksheet = utils.aoa_to_sheet(
    rows.map(row => row.map(createCellObject)),
  );
  worksheet['!cols'] = columnWidths.map(width => ({width}));
  worksheet['!rows'] = rowHeights.map(hpt => ({hpt}));
  worksheet['!margins'] = MARGINS;
  worksheet['!merges'] = rows.flatMap((row, r) =>
    row.flatMap(({columnSpan = 1}, c) =>
      columnSpan > 1 ? {s: {r, c}, e: {r, c: c + columnSpan - 1}} : [],
    ),
  );
  if (layout === 'table') {
    const lastCell = utils.encode_cell({
      r: rows.length - 2,
      c: columnWidths.length - 1,
    });
    worksheet['!autofilter'] = {ref: `A1:${lastCell}`};
  }
  return worksheet;
}

export async function writeWorkbook(
  sheets: readonly Sheet[],
): Promise<Uint8Array> {
  const workbook = utils.book_new();
  for (const sheet of sheets) {
    await yieldToEventLoop();
    utils.book_append_sheet(workbook, createWorksheet(sheet), sheet.name);
  }
  workbook.Workbook = {
    Names: sheets.flatMap(({name, layout, printArea}, sheetIndex) =>
      Object.entries({
        Print_Titles: layout === 'table' && '$1:$1',
        Print_Area: printArea,
      }).flatMap(([builtInName, range]) =>
        range
          ? {
              Name: `_xlnm.${builtInName}`,
              Sheet: sheetIndex,
              Ref: `'${name}'!${range}`,
            }
          : [],
      ),
    ),
  };
  await yieldToEventLoop();
  const bytes: ArrayBuffer = write(workbook, {type: 'array', bookSST: true});
  await yieldToEventLoop();
  return applyStyles(bytes, sheets);
}
