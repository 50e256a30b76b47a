import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import '../../i18n';
import {SettledAmountDialog} from './SettledAmountDialog';

jest.mock('../common/Dialog', () => ({Dialog: ({children}) => children}));

it.each([
  [null, '195.00', undefined, '195.00'],
  ['195.00', null, undefined, null],
  [null, '195.00', '196', '196.00'],
  ['195.00', '197.00', '', null],
])(
  'when the stored amount changes from %s to %s and the typed text is %j, saves %s',
  async (initialAmount, syncedAmount, typedText, expectedAmount) => {
    const onSubmit = jest.fn();
    const createDialog = settledCnyAmount => (
      <SettledAmountDialog
        expense={{cnyAmount: '192.00', settledCnyAmount}}
        onSubmit={onSubmit}
      />
    );
    await renderAsync(createDialog(initialAmount));
    const input = screen.getByLabelText('Amount in CNY');
    if (typedText !== undefined) {
      await fireEventAsync.changeText(input, typedText);
    }
    await screen.rerenderAsync(createDialog(syncedAmount));
    await fireEventAsync(input, 'submitEditing');
    expect(onSubmit).toHaveBeenCalledWith(expectedAmount);
  },
);
