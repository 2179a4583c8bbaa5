import { ATTACHMENT_MAX_BASE64_LENGTH } from '@phasecrest/domain';
import { Platform } from 'react-native';

import { createScreenshotPicker } from './screenshotPicker';

const mockRequestPermission = jest.fn();
const mockResize = jest.fn();
const mockSave = jest.fn();

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: () => mockRequestPermission(),
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: 'photo.heic', width: 3000, height: 4000 }],
  }),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({ saveAsync: mockSave, release: jest.fn() }),
    }),
  },
}));

const OVERSIZED_IMAGE = { base64: 'A'.repeat(ATTACHMENT_MAX_BASE64_LENGTH + 1) };
const deleteFile = jest.fn();
const { pickScreenshot } = createScreenshotPicker(deleteFile);

beforeEach(() => {
  deleteFile.mockClear();
  mockRequestPermission.mockResolvedValue({ granted: true });
});

afterEach(() => jest.restoreAllMocks());

test('reports a denied permission on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockRequestPermission.mockResolvedValue({ granted: false });

  expect(await pickScreenshot()).toEqual({ status: 'denied' });
});

test('opens the picker on Android without a permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockRequestPermission.mockResolvedValue({ granted: false });
  mockSave.mockResolvedValue({ base64: '/9j/' });

  expect(await pickScreenshot()).toEqual({ status: 'picked', jpegBase64: '/9j/' });
});

test('shrinks an image until it fits', async () => {
  mockSave.mockResolvedValueOnce(OVERSIZED_IMAGE).mockResolvedValueOnce({ base64: '/9j/' });

  expect(await pickScreenshot()).toEqual({ status: 'picked', jpegBase64: '/9j/' });
  expect(mockResize).toHaveBeenLastCalledWith({ height: 1400 });
});

test('reports an image that never fits', async () => {
  mockSave.mockResolvedValue(OVERSIZED_IMAGE);

  expect(await pickScreenshot()).toEqual({ status: 'too_large' });
});

test('deletes both cached copies of the photo', async () => {
  mockSave.mockResolvedValue({ uri: 'encoded.jpg', base64: '/9j/' });

  await pickScreenshot();

  expect(deleteFile.mock.calls).toEqual([['encoded.jpg'], ['photo.heic']]);
});

test('deletes the cached copy of a photo that cannot be encoded', async () => {
  mockSave.mockRejectedValue(new Error('Injected failure'));

  await expect(pickScreenshot()).rejects.toThrow('Injected failure');

  expect(deleteFile).toHaveBeenCalledWith('photo.heic');
});
