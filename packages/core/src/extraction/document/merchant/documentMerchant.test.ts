import {extractRows} from '../../../../../../test/extraction/documents';

describe("a document's merchant", () => {
  it.each([
    ['a title', 'TAX INVOICE|Order #41|Blue Door|Total 5.00', 'Blue Door'],
    ['a greeting', '** Welcome to Blue Door **|Total 5.00', 'Blue Door'],
    [
      'a registration number',
      'Handwritten Note|MAJU JAYA SDN BHD (123456-X)',
      'MAJU JAYA SDN BHD',
    ],
    [
      'a line break',
      'MAJU JAYA HARDWARE (SHAH|ALAM) SDN BHD|Jalan 1',
      'MAJU JAYA HARDWARE (SHAH ALAM) SDN BHD',
    ],
    ['digits in place of letters', 'G00D F00D SON 8HD', 'GOOD FOOD SDN BHD'],
    ['digits that belong to the name', 'B2B Studio 101', 'B2B Studio 101'],
    [
      'a total in BHD, which is also a legal form',
      'Blue Door|Latte  4.100|TOTAL BHD  4.100|Cash BHD5.000',
      'Blue Door',
    ],
    ['misread Arabic', 'oul aebo|Najd Village|Total 5.00', 'Najd Village'],
    [
      'the buyer',
      'Falcon Press|Bill To:|Huaxin Engineering LLC',
      'Falcon Press',
    ],
    [
      'a payment processor',
      'Your card *4412 was used for $5.00 at SQ *BLUE DOOR on 01/05',
      'BLUE DOOR',
    ],
    [
      'an abbreviation',
      'Your card *4412 was used for SAR 90.00 at Dr. Noor Clinic. Avl Bal SAR 10.00',
      'Dr. Noor Clinic',
    ],
  ])('is extracted despite %s', (_name, rows, expectedMerchant) => {
    expect(extractRows(rows).merchant).toBe(expectedMerchant);
  });

  it.each([
    [
      'a fapiao that shows only the buyer',
      '名称:北京星河科技有限公司|价税合计 ¥5.00',
    ],
    ['an address alone', '12 Main Street|Total 5.00'],
    [
      'a notice that names only an account',
      '$5.00 was debited from your account ending 4412',
      null,
    ],
  ])('is null for %s', (_name, rows) => {
    expect(extractRows(rows).merchant).toBeNull();
  });
});
