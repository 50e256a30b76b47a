import {renderAsync, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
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
