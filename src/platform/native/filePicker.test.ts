import {getDocumentAsync} from 'expo-document-picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {filePicker} from './filePicker';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const FILE = {uri: 'file:///a', name: 'a', mimeType: 'type', byteCount: 3};

it('converts photos and documents to the same file structure', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///a', fileName: 'a', type: 'type', fileSize: 3}],
  });
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{uri: 'file:///a', name: 'a', mimeType: 'type', size: 3}],
  });

  expect(await filePicker.pickPhotos(5)).toEqual({
    status: 'picked',
    files: [FILE],
  });
  expect(await filePicker.pickPdfDocuments()).toEqual({
    status: 'picked',
    files: [FILE],
  });
  expect(launchImageLibrary.mock.lastCall[0].selectionLimit).toBe(5);
});

it.each([
  [{didCancel: true}, {status: 'cancelled'}],
  [
    {errorCode: 'camera_unavailable'},
    {status: 'failed', failure: 'cameraUnavailable'},
  ],
  [{errorCode: 'permission'}, {status: 'failed', failure: 'permissionDenied'}],
  [{assets: [{}]}, {status: 'failed', failure: 'pickerError'}],
])('converts the camera response %j', async (response, expectedResult) => {
  launchCamera.mockResolvedValue(response);

  expect(await filePicker.takePhoto()).toEqual(expectedResult);
});

it('resolves when the document picker is cancelled or rejects', async () => {
  getDocumentAsync
    .mockResolvedValueOnce({canceled: true, assets: null})
    .mockRejectedValueOnce(new Error('Picking in progress'));

  expect(await filePicker.pickPdfDocuments()).toEqual({status: 'cancelled'});
  expect(await filePicker.pickPdfDocuments()).toEqual({
    status: 'failed',
    failure: 'pickerError',
  });
});
