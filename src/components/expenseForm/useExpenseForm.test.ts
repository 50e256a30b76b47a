import {act, renderHook} from '@testing-library/react-native';
import {useExpenseForm} from './useExpenseForm';

const renderForm = amount => renderHook(() => useExpenseForm({amount})).result;

it.each([
  [
    'keeps the sign of a refund whose text is replaced',
    '-620.00',
    ['6'],
    '-6.00',
  ],
  [
    'keeps the sign of a refund whose text is erased',
    '-6.00',
    ['-', '', '-7'],
    '-7.00',
  ],
  ['adds no second sign to a pasted amount', '-620.00', ['−600'], '-600.00'],
  ['ends a refund when only its sign is deleted', '-620.00', ['620'], '620.00'],
  ['adds no sign to a payment', '620.00', ['', '6'], '6.00'],
])('%s', (_title, storedAmount, typedTexts, expectedAmount) => {
  const form = renderForm(storedAmount);
  for (const text of typedTexts) {
    act(() => form.current.changeAmountText(text));
    expect(form.current.isRefund).toBe(expectedAmount.startsWith('-'));
  }
  expect(form.current.changes).toEqual({amount: expectedAmount});
});

it('ends a refund with the switch, also while the amount is empty', () => {
  const form = renderForm('-620.00');
  act(() => form.current.changeAmountText(''));
  act(() => form.current.setIsRefund(false));
  expect(form.current).toMatchObject({amountText: '', isRefund: false});
});

it.each([
  ['620.00', ['62'], true],
  ['620.00', ['62', '620.0'], false],
  [null, ['3.125'], true],
  [null, ['3', ''], false],
])(
  'with amount %s and typed texts %j, isDirty is %s',
  (storedAmount, typedTexts, expected) => {
    const form = renderForm(storedAmount);
    for (const text of typedTexts) {
      act(() => form.current.changeAmountText(text));
    }
    expect(form.current.isDirty).toBe(expected);
  },
);

it.each([
  [['-'], '-82.45', {amount: '-82.45'}],
  [['8', ''], '82.45', {}],
  [['8'], '8', {amount: '8.00'}],
  [['0.'], '0.', {amount: null}],
])(
  'after typed texts %j, a recognized amount gives the text %s',
  (typedTexts, expectedText, expectedChanges) => {
    const {result, rerender} = renderHook(useExpenseForm, {
      initialProps: {amount: null},
    });
    for (const text of typedTexts) {
      act(() => result.current.changeAmountText(text));
    }
    rerender({amount: '82.45'});
    expect(result.current.amountText).toBe(expectedText);
    expect(result.current.changes).toStrictEqual(expectedChanges);
  },
);

it.each([
  ['', 'Hilton'],
  ['hotel', ''],
])(
  'with merchant %j typed over and erased, recognition gives %j',
  (merchant, expectedMerchant) => {
    const {result, rerender} = renderHook(useExpenseForm, {
      initialProps: {amount: null, merchant},
    });
    act(() => result.current.changeFields({merchant: 'x'}));
    act(() => result.current.changeFields({merchant: ''}));
    rerender({amount: null, merchant: 'Hilton'});
    expect(result.current.fields.merchant).toBe(expectedMerchant);
  },
);

describe('when the record changes', () => {
  const DRAFT = {
    amount: '100.00',
    kind: 'business',
    note: '',
    tags: ['a', 'b'],
  };
  const EXPENSE = {...DRAFT, cnyAmount: '192.00'};

  it("replaces reverted edits with another device's values, and keeps other edits", () => {
    const {result, rerender} = renderHook(useExpenseForm, {
      initialProps: EXPENSE,
    });
    act(() => result.current.changeAmountText('10'));
    act(() => result.current.changeAmountText('100'));
    act(() => result.current.changeFields({kind: 'business', note: 'Airport'}));
    rerender({...EXPENSE, amount: '120.00', kind: 'personal', note: 'Hotel'});
    expect(result.current.amountText).toBe('120');
    expect(result.current.changes).toStrictEqual({note: 'Airport'});
  });

  it('keeps an amount that is being typed when only another field changes', () => {
    const {result, rerender} = renderHook(useExpenseForm, {
      initialProps: EXPENSE,
    });
    act(() => result.current.changeAmountText('100.0'));
    rerender({...EXPENSE, note: 'Hotel'});
    expect(result.current.amountText).toBe('100.0');
  });

  it('merges the tags that each device added and removed', () => {
    const {result, rerender} = renderHook(useExpenseForm, {
      initialProps: EXPENSE,
    });
    act(() => result.current.changeFields({tags: ['b', 'local']}));
    rerender({...EXPENSE, tags: ['a', 'remote']});
    expect(result.current.changes.tags).toEqual(['remote', 'local']);
  });

  it("keeps a draft's value that the user has chosen again", () => {
    const {result, rerender} = renderHook(useExpenseForm, {
      initialProps: DRAFT,
    });
    act(() => result.current.changeFields({kind: 'business'}));
    rerender({...DRAFT, kind: 'personal'});
    expect(result.current.fields.kind).toBe('business');
  });
});
