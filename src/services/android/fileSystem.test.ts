import { TurboModuleRegistry } from 'react-native';
import { androidFileSystem } from './fileSystem';

// The values have the shape that the library's Kotlin module returns.
const nativeModule = {
  getConstants: () => ({
    ExternalStorageDirectoryPath: '/storage/emulated/0',
    FileTypeDirectory: '1',
    FileTypeRegular: '0',
  }),
  getAllExternalFilesDirs: async () => [
    '/storage/emulated/0/Android/data/app.perch/files',
    '/storage/1A2B-3C4D/Android/data/app.perch/files',
  ],
  readDir: async () => [
    { name: 'a.pdf', type: '0', size: 12, mtime: 1700000000.5 },
    { name: 'Work', type: '1', size: 4096, mtime: 0 },
  ],
  stat: async () => ({ type: '1', size: 4096, mtime: 1700000000 }),
};

beforeAll(() => {
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
});

test('lists internal storage once, then the SD card', async () => {
  expect(await androidFileSystem.listStorageRoots()).toEqual([
    '/storage/emulated/0',
    '/storage/1A2B-3C4D',
  ]);
});

test('converts directory entries, including one with no time', async () => {
  expect(await androidFileSystem.readDirectory('/storage')).toEqual([
    {
      name: 'a.pdf',
      isDirectory: false,
      sizeBytes: 12,
      modifiedAtMs: 1700000000500,
    },
    { name: 'Work', isDirectory: true, sizeBytes: 4096, modifiedAtMs: 0 },
  ]);
});

test('reads a modification time in milliseconds', async () => {
  expect(await androidFileSystem.readModifiedAtMs('/storage')).toBe(
    1700000000000,
  );
});
