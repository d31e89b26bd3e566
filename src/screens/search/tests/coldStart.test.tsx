import { render } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { advanceTime, startRuntime } from '../../../../test/support/render';
import { submitQuery } from '../../../../test/support/search';
import { createRuntime } from '../../../runtime';
import { SearchApp } from '../../../SearchApp';
import { settingsChanged } from '../../../store/settingsSlice';

const READ_DELAY_MS = 1000;

test('Enter before the store has loaded uses the stored engine', async () => {
  const previousRun = await startRuntime({
    actions: [settingsChanged({ defaultEngineId: 'bing' })],
  });
  await advanceTime();
  const { storage } = previousRun.services;
  const getAllKeys = () =>
    new Promise(resolve => setTimeout(resolve, READ_DELAY_MS)).then(
      storage.getAllKeys,
    );
  const services = {
    ...createFakeServices(),
    storage: { ...storage, getAllKeys },
  };
  services.searchWindow.launch();
  render(<SearchApp runtime={createRuntime(services)} />);

  await submitQuery('cats');
  await advanceTime(READ_DELAY_MS);

  expect(services.phone.openedTargets).toEqual([
    { kind: 'url', value: 'https://www.bing.com/search?q=cats' },
  ]);
});
