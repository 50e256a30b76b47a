import {render, screen} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {createFakeServer} from '../../test/fakeApi/fakeServer';
import {addExpense, addReceipt} from '../../test/support/deviceRecords';
import {createJpegBytes} from '../../test/support/importServices';
import {runWithTimers} from '../../test/support/runWithTimers';
import {createSharedLedger} from '../../test/support/testDevice';
import {AttachmentThumbnail} from '../components/attachments/AttachmentThumbnail';
import {FileImportProvider} from '../contexts/FileImportContext';
import {PlatformContext} from '../contexts/PlatformContext';
import {ToastProvider} from '../contexts/ToastContext';
import {createHttpApi} from '../services/api/httpApi';
import {deleteExpense} from '../services/expenses';
import {AttachmentContainer} from './AttachmentContainer';
import {StoreContainer} from './StoreContainer';

jest.mock('../services/api/httpApi');

/** Runs `action`, and the syncs and renders that follow from it. */
const runAction = (action = () => {}) =>
  runWithTimers(action, {durationMs: 300, stepMs: 100});

it("shows why another member's receipt is missing, downloads it, and deletes it with its expense", async () => {
  jest.useFakeTimers();
  const server = createFakeServer();
  createHttpApi.mockImplementation(server.createApi);
  const {owner, member, ledgerId} = await createSharedLedger(server, 'viewer');
  const expense = await addExpense(owner, ledgerId);
  const receipt = await addReceipt(owner, expense, {bytes: createJpegBytes()});
  await owner.syncRecords();
  await member.syncRecords();
  await member.stopApp();
  const {platform} = member;
  platform.network.setConnected(false);

  render(
    <PlatformContext value={platform}>
      <ToastProvider>
        <FileImportProvider>
          <StoreContainer>
            <AttachmentContainer>
              <AttachmentThumbnail attachment={receipt} />
            </AttachmentContainer>
          </StoreContainer>
        </FileImportProvider>
      </ToastProvider>
    </PlatformContext>,
  );
  await runAction();
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  await runAction(() => platform.network.setConnected(true));
  expect(screen.getByText('Not uploaded')).toBeOnTheScreen();

  await runAction(owner.syncAll);
  expect(screen.UNSAFE_getByType(Image).props.source).toContain(
    `${receipt.id}/thumbnail.jpg`,
  );

  await runAction(() =>
    deleteExpense(owner.context, expense).then(owner.syncRecords),
  );
  expect(platform.fileStorage.files.size).toBe(0);
  await runAction(screen.unmount);
});
