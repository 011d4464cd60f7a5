import { Directory, Paths } from 'expo-file-system';

/** The cache directories that expo-image-picker and expo-image-manipulator write to. */
const PHOTO_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

export async function deletePickedPhotos(): Promise<void> {
  for (const name of PHOTO_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
