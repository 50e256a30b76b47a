/**
 * Adds what xlsx does not write: fonts, borders, fills, alignment and print settings. The elements and their order are
 * those of ECMA-376 SpreadsheetML. No user text passes through here, because it is in the shared string table.
 */
import JSZip from 'jszip';
import {utils} from 'xlsx';
import type {Cell, Sheet} from './sheet';

const createFont = (size: number, flags = '', color = '') =>
  `<font>${flags}<sz val="${size}"/>${color}<name val="Arial"/></font>`;

const FONTS = {
  body: createFont(10),
  bold: createFont(10, '<b/>'),
  title: createFont(20, '<b/>'),
  link: createFont(10, '<u/>', '<color rgb="FF0B57D0"/>'),
};

/** The format reserves the first two. */
const FILLS = [
  '<fill><patternFill patternType="none"/></fill>',
  '<fill><patternFill patternType="gray125"/></fill>',
  '<fill><patternFill patternType="solid"><fgColor rgb="FFF0F0F0"/></patternFill></fill>',
];

const BORDER_SIDES = ['left', 'right', 'top', 'bottom'].map(
  side => `<${side} style="thin"><color rgb="FF595959"/></${side}>`,
);
const BORDERS = ['<border/>', `<border>${BORDER_SIDES.join('')}</border>`];

const FIRST_CUSTOM_FORMAT_ID = 164;

/** Paper size 9 is A4. */
const LAYOUTS = {
  form: {
    view: '<sheetView showGridLines="0" workbookViewId="0"/>',
    pageSetup:
      '<pageSetup paperSize="9" orientation="portrait" fitToWidth="1" fitToHeight="1"/>',
  },
  table: {
    view: '<sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView>',
    pageSetup:
      '<pageSetup paperSize="9" orientation="landscape" fitToWidth="1" fitToHeight="0"/>' +
      '<headerFooter><oddHeader>&amp;C&amp;A</oddHeader><oddFooter>&amp;C&amp;P / &amp;N</oddFooter></headerFooter>',
  },
};

const createList = (name: string, elements: string[]) =>
  `<${name} count="${elements.length}">${elements.join('')}</${name}>`;

/** Returns the index of `value`, which it appends if it is new. */
function internValue(indexes: Map<string, number>, value: string): number {
  const index = indexes.get(value) ?? indexes.size;
  indexes.set(value, index);
  return index;
}

function createStyleTable() {
  const numberFormats = new Map<string, number>();
  const defaultFormat = '<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>';
  const cellFormats = new Map([[defaultFormat, 0]]);
  return {
    getStyleIndex({
      value,
      font = 'body',
      align = typeof value === 'number' ? 'right' : 'left',
      numberFormat,
      isShaded,
      isBorderless,
    }: Cell) {
      const formatId = numberFormat
        ? FIRST_CUSTOM_FORMAT_ID + internValue(numberFormats, numberFormat)
        : 0;
      // quotePrefix keeps text such as =1+1 from becoming a formula when its cell is edited.
      const needsQuote = typeof value === 'string' && /^[=+\-@]/.test(value);
      const indent = isBorderless || align === 'center' ? 0 : 1;
      return internValue(
        cellFormats,
        `<xf numFmtId="${formatId}" fontId="${Object.keys(FONTS).indexOf(font)}" fillId="${isShaded ? 2 : 0}" ` +
          `borderId="${isBorderless ? 0 : 1}" xfId="0" quotePrefix="${Number(needsQuote)}" applyNumberFormat="1" ` +
          'applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1">' +
          `<alignment horizontal="${align}" vertical="center" wrapText="1" indent="${indent}" readingOrder="1"/></xf>`,
      );
    },
    createXml() {
      const formatElements = Array.from(
        numberFormats,
        ([code, index]) =>
          `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${code}"/>`,
      );
      return [
        '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>',
        '<styleSheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">',
        createList('numFmts', formatElements),
        createList('fonts', Object.values(FONTS)),
        createList('fills', FILLS),
        createList('borders', BORDERS),
        createList('cellStyleXfs', [defaultFormat]),
        createList('cellXfs', [...cellFormats.keys()]),
        createList('cellStyles', [
          '<cellStyle name="Normal" xfId="0" builtinId="0"/>',
        ]),
        '</styleSheet>',
      ].join('');
    },
  };
}

/** `workbookBytes` is what xlsx wrote for `sheets`. */
export async function applyStyles(
  workbookBytes: ArrayBuffer,
  sheets: readonly Sheet[],
): Promise<Uint8Array> {
  const zip = await JSZip.loadAsync(workbookBytes);
  const styleTable = createStyleTable();
  const replacePart = (path: string, xml: string) =>
    zip.file(path, xml, {createFolders: false});
  for (const [sheetIndex, {layout, rows}] of sheets.entries()) {
    const path = `xl/worksheets/sheet${sheetIndex + 1}.xml`;
    const {view, pageSetup} = LAYOUTS[layout];
    const xml = (await zip.file(path)!.async('string'))
      .replace(
        '<dimension',
        '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>$&',
      )
      .replace(/<sheetView [^>]*>/, view)
      .replace(
        /<pageMargins [^>]*>/,
        margins =>
          `<printOptions horizontalCentered="1"/>${margins}${pageSetup}`,
      )
      .replace(
        /<c r="(\w+)"(.*?<\/c>)/g,
        (_, address: string, content: string) => {
          const {r: rowIndex, c: columnIndex} = utils.decode_cell(address);
          const cell = rows[rowIndex]![columnIndex]!;
          // An empty string becomes a blank cell, which arithmetic accepts.
          return `<c r="${address}" s="${styleTable.getStyleIndex(cell)}"${cell.value === '' ? '/>' : content}`;
        },
      );
    replacePart(path, xml);
  }
  replacePart('xl/styles.xml', styleTable.createXml());
  return zip.generateAsync({type: 'uint8array', compression: 'DEFLATE'});
}
