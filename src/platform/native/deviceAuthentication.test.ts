import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import {deviceAuthentication} from './deviceAuthentication';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it.each([
  [{success: true}, 'SECRET', 'authenticated'],
  [{error: 'user_cancel'}, 'BIOMETRIC_STRONG', 'cancelled'],
  [{error: 'lockout'}, 'BIOMETRIC_STRONG', 'failed'],
  [{error: 'not_available'}, 'SECRET', 'failed'],
  [{error: 'passcode_not_set'}, 'NONE', 'unavailable'],
])(
  'reports %j at security level %s as %s',
  async (result, levelName, expectedOutcome) => {
    authenticateAsync.mockResolvedValue(result);
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);

    expect(await deviceAuthentication.authenticateOwner('Unlock')).toBe(
      expectedOutcome,
    );
  },
);
