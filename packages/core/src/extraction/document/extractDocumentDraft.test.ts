import fc from 'fast-check';
import {findFailures} from '../../../../../test/extraction/corpus';
import {
  BILLS,
  extractRows,
  NOTICES,
  RECOGNIZED_DOCUMENTS,
  TRANSCRIBED_DOCUMENTS,
} from '../../../../../test/extraction/documents';
import {draftSchema} from '../../../../../test/extraction/draftSchema';
import {LIMITS} from '../../limits';
import {extractDocumentDraft} from './extractDocumentDraft';

describe.each([
  ['transcript', TRANSCRIBED_DOCUMENTS],
  ['recognized text', RECOGNIZED_DOCUMENTS],
  ['text', [...NOTICES, ...BILLS]],
])('the %s', (_name, documents) => {
  it.each(documents)('of $id gives its labelled draft', labelledCase => {
    const failedMetrics = Object.entries(findFailures([labelledCase])).flatMap(
      ([metric, ids]) => ids.map(() => metric),
    );
    expect(failedMetrics).toEqual([]);
  });
});

describe('extractDocumentDraft', () => {
  it('gives an empty, flagged draft for an unreadable image', () => {
    expect(extractRows('')).toMatchObject({
      amount: null,
      currency: null,
      merchant: null,
      category: null,
      flaggedFields: ['amount', 'currency', 'occurredAt'],
    });
  });

  it('finds the total of a receipt at the length limit', () => {
    const itemRow = 'Bread roll  2.50|';
    const itemCount =
      Math.floor(LIMITS.recognizedTextLength / itemRow.length) - 2;
    const total = (itemCount * 2.5).toFixed(2);
    expect(
      extractRows(`2026-12-01|${itemRow.repeat(itemCount)}Total  SAR ${total}`),
    ).toMatchObject({amount: total, flaggedFields: []});
  });

  it.each([
    ['【示例银行】尊敬的客户，您尾号4412的卡消费58元。出差', 'business'],
    ['【示例银行】尊敬的客户，您的个人账户4412消费58元。', null],
    ['Your card *4412 was used for SAR 45.00. personal', 'personal'],
    ['Dear client, your Business card *4412 was used for SAR 45.00.', null],
  ])('reads the kind of %p as %p', (text, expectedKind) => {
    expect(extractRows(text, {source: 'message'}).kind).toBe(expectedKind);
  });

  it('never throws or gives an invalid draft for a corrupted document', () => {
    const inputs = TRANSCRIBED_DOCUMENTS.map(({input}) => input);
    const insertion = fc.oneof(
      fc.constantFrom(...inputs.flatMap(({text}) => text.split(/^/m))),
      fc.string({
        unit: fc.constantFrom(...'0123456789.,:/- \n\t¥$%()*年月日元圆壹拾万'),
      }),
      fc.nat(0xffff).map(code => String.fromCharCode(code)),
    );
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(12), insertion));
    const applyEdits = (text, editList) =>
      editList.reduce((edited, [position, deleteCount, insertedText]) => {
        const index = position % (edited.length + 1);
        return (
          edited.slice(0, index) +
          insertedText +
          edited.slice(index + deleteCount)
        );
      }, text);
    const qrEdits = fc.array(
      fc.tuple(fc.nat(), fc.constant(1), fc.string({maxLength: 1})),
      {maxLength: 3},
    );
    const qrPayload = fc.oneof(
      qrEdits.map(editList =>
        applyEdits(
          '01,10,051002600111,44123987,441.51,20261009,1,A6A1',
          editList,
        ),
      ),
      qrEdits.map(editList =>
        btoa(
          applyEdits(
            '\x01\x04Cafe\x02\x03300\x03\x142026-12-25T22:30:00Z\x04\x06115.00',
            editList,
          ),
        ),
      ),
    );
    fc.assert(
      fc.property(
        fc.constantFrom(...inputs),
        edits,
        fc.array(qrPayload, {maxLength: 1}),
        (input, editList, qrPayloads) => {
          const draft = extractDocumentDraft({
            ...input,
            text: applyEdits(input.text, editList),
            qrPayloads,
          });
          expect(draftSchema.safeParse(draft).error).toBeUndefined();
        },
      ),
      {seed: 20270107, numRuns: 2000},
    );
  });
});
