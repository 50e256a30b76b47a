import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import '../../i18n';
import {PinnedTagSheet} from './PinnedTagSheet';

jest.mock('../common/BottomSheet', () => ({
  BottomSheet: ({children}) => children,
}));
jest.mock('../common/Dialog', () => ({Dialog: ({children}) => children}));

it('keeps the name of a new tag until the tag is stored', async () => {
  const onPinTag = jest.fn(async () => true).mockResolvedValueOnce(false);
  const onClose = jest.fn();
  await renderAsync(
    <PinnedTagSheet
      availableTags={[]}
      pinnedTag={null}
      onPinTag={onPinTag}
      onClose={onClose}
    />,
  );
  const getInput = () => screen.getByLabelText('Tag name');
  await fireEventAsync.press(screen.getByText('New tag'), {nativeEvent: {}});
  await fireEventAsync.changeText(getInput(), 'Dubai');
  await fireEventAsync(getInput(), 'submitEditing');
  expect(getInput()).toHaveDisplayValue('Dubai');
  expect(onClose).not.toHaveBeenCalled();

  await fireEventAsync(getInput(), 'submitEditing');
  expect(onPinTag).toHaveBeenLastCalledWith('Dubai');
  expect(onClose).toHaveBeenCalledTimes(1);
});
