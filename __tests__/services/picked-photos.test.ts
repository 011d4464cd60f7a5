import { deletePickedPhotos } from '@/services/device/picked-photos';

let mockDirectoryPaths = new Set<string>();

// Like the native class, `delete` throws for a directory that does not exist.
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: jest.fn((...segments) => {
    const path = segments.join('/');
    return {
      exists: mockDirectoryPaths.has(path),
      delete() {
        if (!mockDirectoryPaths.delete(path)) throw new Error(`${path} does not exist`);
      },
    };
  }),
}));

describe('deleting the picked photos', () => {
  it('removes the originals and the converted copies, and no other cache', async () => {
    mockDirectoryPaths = new Set(['cache/ImagePicker', 'cache/ImageManipulator', 'cache/other']);
    await deletePickedPhotos();
    expect([...mockDirectoryPaths]).toEqual(['cache/other']);
  });

  it('succeeds when no photo was ever picked', async () => {
    mockDirectoryPaths = new Set();
    await expect(deletePickedPhotos()).resolves.toBeUndefined();
  });
});
