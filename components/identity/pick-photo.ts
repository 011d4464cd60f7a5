import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { KycPhotoName } from '@/store/api/identity';
import { reportError } from '@/store/report-error';

const MAX_PHOTO_SIZE = 2000;
const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';

type PickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' | 'camera_failed' | 'invalid_image' };

/** The server cannot decode HEIC, and a camera's full size would make the upload slow. */
async function convertToJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_SIZE) {
    context.resize(width > height ? { width: MAX_PHOTO_SIZE } : { height: MAX_PHOTO_SIZE });
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

async function launchPicker(source: PhotoSource, photoName: KycPhotoName) {
  // The system's photo picker needs no permission.
  if (source === 'library') return ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' });
  const { front, back } = ImagePicker.CameraType;
  return ImagePicker.launchCameraAsync({ cameraType: photoName === 'selfie' ? front : back });
}

export async function pickPhoto(source: PhotoSource, photoName: KycPhotoName): Promise<PickResult> {
  try {
    const result = await launchPicker(source, photoName);
    const asset = result.assets?.[0];
    return asset ? { status: 'picked', uri: await convertToJpeg(asset) } : { status: 'cancelled' };
  } catch (error) {
    if (source === 'library') return { status: 'invalid_image' };
    reportError(error);
    return { status: 'camera_failed' };
  }
}
