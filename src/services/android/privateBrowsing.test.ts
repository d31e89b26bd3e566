import NativePerchPrivateBrowsing from '../../specs/NativePerchPrivateBrowsing';
import { androidPrivateBrowsing } from './privateBrowsing';

jest.mock('../../specs/NativePerchPrivateBrowsing', () => ({
  beginSession: jest.fn(),
  endSession: jest.fn(),
}));

afterEach(() => jest.resetAllMocks());

test('begins a session only after the previous clean-up has finished', async () => {
  const steps = [];
  NativePerchPrivateBrowsing.endSession.mockImplementation(async () => {
    await new Promise(setImmediate);
    steps.push('cleared');
  });
  NativePerchPrivateBrowsing.beginSession.mockImplementation(async () => {
    steps.push('began');
  });

  androidPrivateBrowsing.endSession();
  await androidPrivateBrowsing.beginSession();

  expect(steps).toEqual(['cleared', 'began']);
});

test('still clears after a failed start', async () => {
  NativePerchPrivateBrowsing.beginSession.mockRejectedValue(
    new Error('No WebView installed'),
  );

  await expect(androidPrivateBrowsing.beginSession()).rejects.toThrow(
    'No WebView installed',
  );
  await androidPrivateBrowsing.endSession();

  expect(NativePerchPrivateBrowsing.endSession).toHaveBeenCalledTimes(1);
});
