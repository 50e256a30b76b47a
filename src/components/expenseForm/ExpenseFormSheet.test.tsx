import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import '../../i18n';
import {ExpenseFormSheet} from './ExpenseFormSheet';

jest.mock('../../contexts/TodayContext', () => ({
  useToday: () => '2027-01-08',
}));
jest.mock('../../contexts/RateSourceContext', () => ({
  useRateSource: () => ({
    rateSet: {date: '2027-01-08', rates: {SAR: '1.92'}},
    manualRates: {},
  }),
}));
jest.mock('../attachments/AttachmentEditor', () => ({}));
jest.mock('../common/BottomSheet', () => ({
  BottomSheet: ({children}) => children,
}));
jest.mock('./DetailFields', () => ({DetailFields: () => null}));

const EXPENSE = {
  amount: '100.00',
  currency: 'SAR',
  rateToCny: '1.92',
  cnyAmount: '192.00',
  settledCnyAmount: '195.50',
  kind: 'business',
  status: 'pending',
  merchant: 'Careem',
  note: '',
};

const createSheet = (changes?) => (
  <ExpenseFormSheet record={{...EXPENSE, ...changes}} availableTags={[]} />
);

const getRadio = name => screen.getByRole('radio', {name});

const pressRadio = name =>
  fireEventAsync.press(getRadio(name), {nativeEvent: {}});

const typeAmount = text =>
  fireEventAsync.changeText(screen.getByLabelText('Amount'), text);

const queryWarning = () => screen.queryByText(/^Saving clears/);

it('warns that the card amount will be cleared, only while the amount differs', async () => {
  await renderAsync(createSheet());
  await typeAmount('110');
  expect(queryWarning()).toHaveTextContent(
    'Saving clears “Charged to card” (¥195.50).',
  );
  await typeAmount('100');
  expect(queryWarning()).toBeNull();
});

it.each([{settledCnyAmount: null}, {kind: 'personal', status: null}])(
  'does not warn about a card amount for an expense with %j',
  async changes => {
    await renderAsync(createSheet(changes));
    await typeAmount('110');
    expect(screen.getByText(/¥192\.00 → ¥211\.20/)).toBeOnTheScreen();
    expect(queryWarning()).toBeNull();
  },
);

it('allows reverting to Business after another device has submitted the expense', async () => {
  await renderAsync(createSheet());
  await pressRadio('Personal');
  await screen.rerenderAsync(createSheet({status: 'submitted'}));
  await pressRadio('Business');
  expect(getRadio('Business')).toBeChecked();
  expect(getRadio('Personal')).toBeDisabled();
});
