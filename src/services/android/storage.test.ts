import { TurboModuleRegistry } from 'react-native';

const nativeModule = {
  getKeys: jest.fn(async () => ['history']),
  getValues: jest.fn(async (_databaseName, [key]) => [{ key, value: null }]),
  setValues: jest.fn(),
  removeValues: jest.fn(),
};
const getModule = TurboModuleRegistry.get;
jest
  .spyOn(TurboModuleRegistry, 'get')
  .mockImplementation(name =>
    name === 'RNAsyncStorage' ? nativeModule : getModule(name),
  );
const { androidStorage } = require('./storage');

test('lists the keys of the "perch" database', async () => {
  expect(await androidStorage.getAllKeys()).toEqual(['history']);
  expect(nativeModule.getKeys).toHaveBeenCalledWith('perch');
});

test('writes all entries in one native call', async () => {
  await androidStorage.setMany({ a: '1', b: '2' });
  expect(nativeModule.setValues.mock.calls).toEqual([
    [
      'perch',
      [
        { key: 'a', value: '1' },
        { key: 'b', value: '2' },
      ],
    ],
  ]);
});

test('removes keys', async () => {
  await androidStorage.removeMany(['a']);
  expect(nativeModule.removeValues).toHaveBeenCalledWith('perch', ['a']);
});

test('tells a missing key from a failed read', async () => {
  expect(await androidStorage.getItem('settings')).toBeNull();
  nativeModule.getValues.mockRejectedValueOnce(new Error('Disk I/O error'));
  await expect(androidStorage.getItem('settings')).rejects.toThrow(
    'Disk I/O error',
  );
});
