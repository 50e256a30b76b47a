import {check, request} from 'react-native-permissions';
import {createTestPlatform} from '../../../test/support/testPlatform';
import {createAndroidPermissions, iosPermissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => jest.resetAllMocks());

describe('on iOS', () => {
  it.each([
    ['granted', 'granted', 'granted'],
    ['granted', 'denied', 'undetermined'],
    ['denied', 'blocked', 'denied'],
  ])(
    'combines microphone %s and speech recognition %s as %s',
    async (microphoneResult, speechResult, expectedStatus) => {
      check
        .mockResolvedValueOnce(microphoneResult)
        .mockResolvedValueOnce(speechResult);

      expect(await iosPermissions.getStatus('microphone')).toBe(expectedStatus);
    },
  );

  it('does not request speech recognition after the microphone is denied', async () => {
    request.mockResolvedValue('blocked');

    expect(await iosPermissions.requestPermission('microphone')).toBe('denied');
    expect(request.mock.calls).toEqual([['ios.permission.MICROPHONE']]);
  });
});

describe('on Android', () => {
  it('reports a denial across a restart, until the permission has been granted', async () => {
    const {keyValueStorage} = createTestPlatform();
    const getStatus = () =>
      createAndroidPermissions(keyValueStorage).getStatus('microphone');
    check.mockResolvedValue('denied');
    request.mockResolvedValue('denied');
    expect(await getStatus()).toBe('undetermined');

    await createAndroidPermissions(keyValueStorage).requestPermission(
      'microphone',
    );
    expect(await getStatus()).toBe('denied');

    check.mockResolvedValueOnce('granted');
    expect(await getStatus()).toBe('granted');
    // A one-time permission has expired.
    expect(await getStatus()).toBe('undetermined');
  });

  it.each(['camera', 'photos'])('requests nothing for %s', async permission => {
    expect(
      await createAndroidPermissions({}).requestPermission(permission),
    ).toBe('granted');
    expect(request).not.toHaveBeenCalled();
  });
});
