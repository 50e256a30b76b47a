import {useNavigation} from '@react-navigation/native';
import {renderAsync, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {LaunchUrlProvider} from '../contexts/LaunchUrlContext';
import {useIncomingLinks} from './useIncomingLinks';

jest.mock('@react-navigation/native', () => ({useNavigation: jest.fn()}));

function Navigator() {
  useIncomingLinks();
  return null;
}

it('opens the launch link once per start of the app, and not when a sign-out remounts the navigator', async () => {
  const navigation = {navigate: jest.fn()};
  useNavigation.mockReturnValue(navigation);
  const ledgerId = '0f8fad5b-d9cb-469f-a165-70867728950e';
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValue(`tallygoose://chat/${ledgerId}`);

  await renderAsync(<Navigator key="signedIn" />, {wrapper: LaunchUrlProvider});
  await screen.rerenderAsync(<Navigator key="signedOut" />);
  expect(navigation.navigate.mock.calls).toEqual([
    ['Ledger', {ledgerId, screen: 'Chat'}, {pop: true}],
  ]);

  await renderAsync(<Navigator />, {wrapper: LaunchUrlProvider});
  expect(navigation.navigate).toHaveBeenCalledTimes(2);
});
