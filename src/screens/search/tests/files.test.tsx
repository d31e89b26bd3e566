import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  renderSearchApp,
} from '../../../../test/support/render';
import { typeQuery } from '../../../../test/support/search';
import { settingsChanged } from '../../../store/settingsSlice';
import { formatFileSize } from '../rows/describeFile';

const isIndexStored = services =>
  [...services.storage.entries.keys()].some(key => key.startsWith('files/'));

async function reopenSearch(services, changeFiles) {
  act(() => services.searchWindow.finish());
  await advanceTime(60_000);
  changeFiles();
  act(() => services.searchWindow.launch());
  await advanceTime(500);
}

test('a row shows the directory, size and date', async () => {
  await renderSearchApp();
  await typeQuery('report.pdf');
  expect(screen.getByText('Download · 482 kB · Yesterday')).toBeOnTheScreen();
});

test('says so when no app can open the file', async () => {
  const { services } = await renderSearchApp();
  services.phone.unhandledKinds.add('file');
  await typeQuery('budget');
  await pressButton('Budget.xlsx');
  expect(screen.getByText('No app can open this file')).toBeOnTheScreen();
});

test('shows partial results and progress while indexing', async () => {
  await renderSearchApp({
    configure: services =>
      Object.assign(services.fileSystem, { readDelayMs: 1000 }),
  });
  await typeQuery('report', 3500);
  expect(screen.getByText('report.pdf')).toBeOnTheScreen();
  expect(screen.getByText(/checked so far/)).toBeOnTheScreen();
});

test('finds a file downloaded since Search last opened', async () => {
  const { services } = await renderSearchApp();
  await reopenSearch(services, () =>
    services.fileSystem.addFile('Download/ticket.pdf'),
  );
  await typeQuery('ticket');
  expect(screen.getByText('ticket.pdf')).toBeOnTheScreen();
});

test('omits a file deleted since Search last opened', async () => {
  const { services } = await renderSearchApp();
  await reopenSearch(services, () =>
    services.fileSystem.removeFile('Download/report.pdf'),
  );
  await typeQuery('report');
  expect(screen.queryByText('report.pdf')).toBeNull();
});

test('typing reads no directory', async () => {
  const { services } = await renderSearchApp();
  await advanceTime(3000);
  const readDirectory = jest.spyOn(services.fileSystem, 'readDirectory');
  await typeQuery('report');
  expect(readDirectory).not.toHaveBeenCalled();
});

test.each([
  [29, 'Allow'],
  [36, 'Open system settings'],
])(
  'on API %i the Permission Sheet leads to results',
  async (apiLevel, buttonName) => {
    await renderSearchApp({
      phone: { apiLevel, deniedPermissions: ['allFiles'] },
    });
    await typeQuery('report');
    await pressButton('Allow file access');
    await pressButton(buttonName);
    await advanceTime(500);
    expect(screen.getByText('report.pdf')).toBeOnTheScreen();
  },
);

test('revoking access drops the stored index', async () => {
  const { services } = await renderSearchApp();
  await advanceTime(500);
  expect(isIndexStored(services)).toBe(true);
  services.phone.setPermission('allFiles', false);
  await advanceTime();
  expect(isIndexStored(services)).toBe(false);
});

test('switching Files off while apps load stores no index', async () => {
  const { services, store } = await renderSearchApp({
    configure: ({ apps }) =>
      jest.spyOn(apps, 'listApps').mockReturnValue(new Promise(() => {})),
  });
  const { enabledSources } = store.getState().settings;
  act(() => {
    store.dispatch(
      settingsChanged({ enabledSources: { ...enabledSources, files: false } }),
    );
  });
  await advanceTime(5000);
  expect(isIndexStored(services)).toBe(false);
});

test.each([
  [0, '0 B'],
  [1540, '1.5 kB'],
  [999_700, '1 MB'],
  [86_000_000, '86 MB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
