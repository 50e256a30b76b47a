import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import '../../i18n';
import {ClaimOptions} from './ClaimOptions';

jest.mock('../common/Dialog', () => {
  const {View} = require('react-native');
  return {
    Dialog: ({title, ...props}) => <View aria-label={title} {...props} />,
  };
});

const DISCARD_TITLE = 'Discard your changes?';

const fireDialogEvent = (title, eventName) =>
  fireEventAsync(screen.getByLabelText(title), eventName);

const createOptions = hasExpenses => (
  <ClaimOptions
    details={{claimant: 'Lin', department: '', purpose: '', locale: null}}
    hasExpenses={hasExpenses}
  />
);

beforeEach(async () => {
  await renderAsync(createOptions(true));
  await fireEventAsync.press(screen.getByText('Claim form'), {nativeEvent: {}});
});

it('closes an unchanged claim form without confirmation', async () => {
  await fireDialogEvent('Claim form', 'cancel');
  expect(screen.queryByLabelText('Claimant')).toBeNull();
});

it('discards typed text only after confirmation', async () => {
  await fireEventAsync.changeText(screen.getByLabelText('Claimant'), 'Lin Wei');
  await fireDialogEvent('Claim form', 'cancel');
  await fireDialogEvent(DISCARD_TITLE, 'cancel');
  expect(screen.getByLabelText('Claimant')).toHaveDisplayValue('Lin Wei');

  await fireDialogEvent('Claim form', 'cancel');
  await fireDialogEvent(DISCARD_TITLE, 'confirm');
  expect(screen.queryByLabelText('Claimant')).toBeNull();
});

it('keeps typed text when the list of expenses becomes empty', async () => {
  await fireEventAsync.changeText(screen.getByLabelText('Claimant'), 'Lin Wei');
  await screen.rerenderAsync(createOptions(false));
  expect(screen.queryByText('Export language')).toBeNull();
  expect(screen.getByLabelText('Claimant')).toHaveDisplayValue('Lin Wei');
});
