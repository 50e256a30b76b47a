import {act, renderHook} from '@testing-library/react-native';
import {AppLockContext} from '../contexts/AppLockContext';
import {ToastProvider} from '../contexts/ToastContext';
import '../i18n';
import {useExport} from './useExport';

const mockExport = jest.fn(async _request => ({}));
jest.mock('../store/exportEndpoints', () => ({
  useExportExpensesMutation: () => [mockExport],
}));

let mockDataVersion = 1;
jest.mock('../store/localApi', () => ({
  useWatchDataQuery: () => ({dataVersion: mockDataVersion}),
}));

let lockState, shareFile, hook;

const getRequest = () => mockExport.mock.lastCall[0];
const finishExport = () =>
  act(() => getRequest().onStateChange({step: 'ready', file: {shareFile}}));

function setLockState(state) {
  lockState = state;
  hook.rerender();
}

beforeEach(() => {
  lockState = 'unlocked';
  shareFile = jest.fn(async () => {});
  hook = renderHook(() => useExport({filter: {ledgerIds: []}}, 'en'), {
    wrapper: ({children}) => (
      <AppLockContext value={{state: lockState}}>
        <ToastProvider>{children}</ToastProvider>
      </AppLockContext>
    ),
  });
  act(hook.result.current.startExport);
});

it('opens the share sheet once, and not while the app is locked', () => {
  setLockState('locked');
  finishExport();
  expect(shareFile).not.toHaveBeenCalled();
  ['unlocked', 'locked', 'unlocked'].forEach(setLockState);
  expect(shareFile).toHaveBeenCalledTimes(1);
});

it('ignores the result of a cancelled export', () => {
  act(hook.result.current.closeExport);
  finishExport();
  expect(hook.result.current.state).toBeUndefined();
  expect(shareFile).not.toHaveBeenCalled();
});

it('aborts the export on unmount', () => {
  hook.unmount();
  expect(getRequest().signal.aborted).toBe(true);
});

it('reads the validity of the file after each change of data, without sharing it again', async () => {
  let validity = {isOutdated: false, pendingKeys: ['first', 'second']};
  await act(async () =>
    getRequest().onStateChange({
      step: 'ready',
      file: {shareFile},
      readValidity: async () => validity,
    }),
  );
  validity = {isOutdated: true, pendingKeys: ['second']};
  mockDataVersion++;
  await act(async () => hook.rerender());
  expect(hook.result.current.state).toMatchObject(validity);
  expect(shareFile).toHaveBeenCalledTimes(1);
});
