import { ATTACHMENT_MAX_BASE64_LENGTH } from '@phasecrest/domain';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

export type ScreenshotResult =
  { status: 'picked'; jpegBase64: string } | { status: 'cancelled' | 'denied' | 'too_large' };

export interface ScreenshotPicker {
  pickScreenshot(): Promise<ScreenshotResult>;
}

interface JpegEncoding {
  maxSidePixels: number;
  quality: number;
}

/** Tried in order until the JPEG fits. */
const ENCODINGS: JpegEncoding[] = [
  { maxSidePixels: 2000, quality: 0.7 },
  { maxSidePixels: 1400, quality: 0.6 },
  { maxSidePixels: 900, quality: 0.5 },
];

/** Also converts HEIC and PNG, and drops the photo's metadata. */
async function saveAsJpeg(
  { uri, width, height }: ImagePicker.ImagePickerAsset,
  { maxSidePixels, quality }: JpegEncoding,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxSidePixels) {
    context.resize(width > height ? { width: maxSidePixels } : { height: maxSidePixels });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true });
  // Both hold a native bitmap, which would otherwise stay in memory until garbage collection.
  context.release();
  image.release();
  return jpeg;
}

async function requestPhotoAccess(): Promise<boolean> {
  // Android's system picker needs no permission. Below API level 33 the request would be denied,
  // because it asks for the storage permissions that app.json blocks.
  if (Platform.OS === 'android') return true;
  return (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
}

/** The picker and the encoder each leave a copy of the photo in the cache; `deleteFile` removes it. */
export function createScreenshotPicker(deleteFile: (uri: string) => void): ScreenshotPicker {
  async function encodeWithinLimit(asset: ImagePicker.ImagePickerAsset): Promise<ScreenshotResult> {
    for (const encoding of ENCODINGS) {
      const { uri, base64 } = await saveAsJpeg(asset, encoding);
      deleteFile(uri);
      if (base64 !== undefined && base64.length <= ATTACHMENT_MAX_BASE64_LENGTH) {
        return { status: 'picked', jpegBase64: base64 };
      }
    }
    return { status: 'too_large' };
  }

  return {
    async pickScreenshot() {
      if (!(await requestPhotoAccess())) return { status: 'denied' };
      const { assets } = await ImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'] });
      const asset = assets?.[0];
      if (asset === undefined) return { status: 'cancelled' };
      return encodeWithinLimit(asset).finally(() => deleteFile(asset.uri));
    },
  };
}
