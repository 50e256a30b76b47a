import {renderAsync, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {AppLockContext} from '../../contexts/AppLockContext';
import {LayerStackProvider} from '../../contexts/LayerStackContext';
import {ToastProvider} from '../../contexts/ToastContext';
import '../../i18n';
import {BottomSheet} from './BottomSheet';
import {Dialog} from './Dialog';
import {Layer} from './Layer';

jest.useFakeTimers();
// react-native-modal uses InteractionManager, whose deprecation warning has a stack of several hundred lines.
jest.spyOn(console, 'warn').mockImplementation(() => {});

const SheetWrapper = ({children}) => (
  <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
    <ToastProvider>
      <LayerStackProvider>
        <Layer isRoot>
          <BottomSheet title="Edit" onRequestClose={() => {}}>
            {children}
          </BottomSheet>
        </Layer>
      </LayerStackProvider>
    </ToastProvider>
  </SafeAreaInsetsContext>
);

it.each([
  ['ios', 1],
  ['android', 2],
])(
  'on %s, a dialog above a sheet renders %i native modals in total',
  async (platform, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await renderAsync(<></>, {wrapper: SheetWrapper});
    await screen.rerenderAsync(
      <Dialog title="Discard changes?" confirmLabel="Discard" />,
    );

    expect(
      screen.getByText('Discard changes?', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(expectedCount);
  },
);

it.each([
  ['unlocked', 1],
  ['locked', 0],
])(
  'while the app is %s, the Back key calls onCancel %i times',
  async (state, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const onCancel = jest.fn();
    await renderAsync(
      <AppLockContext value={{state}}>
        <Dialog title="New tag" confirmLabel="Add" onCancel={onCancel} />
      </AppLockContext>,
      {wrapper: SheetWrapper},
    );

    screen.UNSAFE_getAllByType(Modal).at(-1).props.onRequestClose();
    expect(onCancel).toHaveBeenCalledTimes(expectedCount);
  },
);
