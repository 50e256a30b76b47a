import {extractRows} from '../../../../../test/extraction/documents';

describe("a document's currency", () => {
  it.each([
    ['a column heading', 'Item  Amount (AED)|Total  5.00', 'AED', false],
    ['a code joined to a label', 'TotalRM5.00', 'MYR', false],
    ['a code after a shared symbol', 'Total  $5.00 CAD', 'CAD', false],
    [
      'an address that disambiguates a symbol',
      'ABN 12 345 678 901|Total  $5.00',
      'AUD',
      false,
    ],
    [
      'a tax code that is also an abbreviation',
      'Kedai Baru Sdn Bhd|Tea  5.00 SR|Total  RM 5.00 SR',
      'MYR',
      false,
    ],
    [
      'goods that are named like currencies',
      'PEN  2.50|CUP  1.00|菜刀  1.50|Total  5.00',
      null,
      true,
    ],
    [
      'a dish that is named after a place',
      'Singapore noodles  $5.00|Total  $5.00',
      'USD',
      false,
    ],

    ['a German tax name', 'MwSt 19%  0,80|Summe  5,00', 'EUR', true],
    [
      'a Swiss tax number beside a German tax name',
      'CHE-123.456.789 MWST|8001 Zürich|Total  5.00',
      'CHF',
      true,
    ],
    ['a British VAT number', 'VAT No GB 123 4567 89|Total  f5.00', 'GBP', true],
    [
      'a dollar sign in a country without dollars',
      'Kedai Baru Sdn Bhd|Amount (RM)|Total  $5.00',
      'MYR',
      true,
    ],
    ['元 in Taiwan', '統一編號 12345678|總計  120元', 'TWD', true],
    [
      'two currencies',
      'Room  USD 100.00|Room  AED 367.00|Total  367.00',
      'USD',
      true,
    ],
    ['nothing but the time zone', 'Total  5.00', null, true],
  ])(
    'has the expected value and flag with %s',
    (_name, rows, expectedCurrency, expectedFlag) => {
      const draft = extractRows(rows);
      expect(draft.currency).toBe(expectedCurrency);
      expect(draft.flaggedFields.includes('currency')).toBe(expectedFlag);
    },
  );
});
