import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { createDeviceAuthenticator } from './deviceAuthenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const { authenticateUser } = createDeviceAuthenticator();

beforeEach(() => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
});

test('accepts a passcode on a device without biometrics', async () => {
  expect(await authenticateUser('Unlock')).toBe('authenticated');
});

test('reports a device without a screen lock', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await authenticateUser('Unlock')).toBe('not_enrolled');
});

test.each([
  ['user_cancel', 'cancelled'],
  ['passcode_not_set', 'not_enrolled'],
  ['lockout', 'locked_out'],
  ['unknown', 'failed'],
] as const)('maps the error %s to %s', async (error, expectedResult) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await authenticateUser('Unlock')).toBe(expectedResult);
});
