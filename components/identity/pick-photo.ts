import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { KycPhotoName } from '@/store/api/identity';
import { reportError } from '@/store/report-error';

const MAX_PHOTO_SIZE = 2000;
const JPEG_QUALITY = 0.8;

/** Up to Android 9 the camera also asks for the storage permission, and a refusal has this code. */
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

export type PhotoSource = 'camera' | 'library';

type PickResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' | 'camera_denied' | 'camera_failed' | 'invalid_image' };

/** The server cannot decode HEIC, and a camera's full size would make the upload slow. */
async function convertToJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_SIZE) {
    context.resize(width > height ? { width: MAX_PHOTO_SIZE } : { height: MAX_PHOTO_SIZE });
  }
  // Both objects hold a native bitmap until they are released or garbage collected.
  const image = await context.renderAsync().finally(() => context.release());
  const file = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return file.uri;
}

function launchPicker(source: PhotoSource, photoName: KycPhotoName) {
  // The system's photo picker needs no permission.
  if (source === 'library') return ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' });
  const { front, back } = ImagePicker.CameraType;
  return ImagePicker.launchCameraAsync({ cameraType: photoName === 'selfie' ? front : back });
}

export async function pickPhoto(source: PhotoSource, photoName: KycPhotoName): Promise<PickResult> {
  try {
    const asset = (await launchPicker(source, photoName)).assets?.[0];
    return asset ? { status: 'picked', uri: await convertToJpeg(asset) } : { status: 'cancelled' };
  } catch (error) {
    if (source === 'library') return { status: 'invalid_image' };
    if ((error as { code?: string }).code === PERMISSION_ERROR_CODE) {
      return { status: 'camera_denied' };
    }
    reportError(error);
    return { status: 'camera_failed' };
  }
}

/** The JPEG of a pick whose result arrived after Android had destroyed the app's activity. */
export async function recoverPickedPhoto(): Promise<string | undefined> {
  const result = await ImagePicker.getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  return asset && convertToJpeg(asset);
}
