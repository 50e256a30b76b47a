import {act, renderHook} from '@testing-library/react-native';
import {useState} from 'react';
import {RateSourceContext} from '../../contexts/RateSourceContext';
import {useConversionPreview} from './useConversionPreview';

jest.mock('../../contexts/TodayContext', () => ({
  useToday: () => '2027-01-08',
}));

const FIELDS = {amount: '45000.00', currency: 'VND', kind: 'personal'};

function RateSourceProvider({children}) {
  const [manualRates, setManualRates] = useState({});
  const saveManualRate = (currency, rate) =>
    setManualRates(rate ? {[currency]: rate} : {});
  return (
    <RateSourceContext value={{rateSet: null, manualRates, saveManualRate}}>
      {children}
    </RateSourceContext>
  );
}

const renderPreviews = () =>
  renderHook(
    () => ({
      card: useConversionPreview(FIELDS),
      sheet: useConversionPreview(FIELDS),
    }),
    {wrapper: RateSourceProvider},
  ).result;

const typeRate = (preview, text) =>
  act(() => preview.manualRateField.onChangeText(text));

it("replaces the card's typed rate with the one typed later in the sheet", () => {
  const previews = renderPreviews();
  typeRate(previews.current.card, '0.0028');
  typeRate(previews.current.sheet, '0.00028');
  expect(previews.current.card).toMatchObject({
    manualRate: '0.00028',
    manualRateField: {text: '0.00028'},
    conversion: {cnyAmount: '12.60'},
  });
});

it('keeps the text as typed, also while it is no valid rate', () => {
  const previews = renderPreviews();
  for (const [text, expectedRate] of [
    ['0,', null],
    ['0,20', '0.2'],
    ['0,2x', null],
    ['', null],
  ]) {
    typeRate(previews.current.card, text);
    expect(previews.current.card).toMatchObject({
      manualRate: expectedRate,
      manualRateField: {text},
    });
  }
});

it('stores no prefix of a rate that is erased', () => {
  const previews = renderPreviews();
  for (const text of ['23', '2', '']) {
    typeRate(previews.current.card, text);
  }
  expect(previews.current.sheet.manualRate).toBeNull();
});
