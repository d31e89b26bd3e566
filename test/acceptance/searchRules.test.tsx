import { screen } from '@testing-library/react-native';
import { advanceTime, renderSearchApp } from '../support/render';
import { listHeadings, submitQuery, typeQuery } from '../support/search';

test.each([
  ['contactSearch', 'Contacts'],
  ['fileSearch', 'Files'],
])('the %s button shows only the %s group', async (route, heading) => {
  await renderSearchApp({ request: { route } });
  await typeQuery('ca');
  expect(listHeadings()).toEqual([heading]);
});

test('Search shows no ad', async () => {
  const AdSlot = jest.fn(() => null);
  await renderSearchApp({ configure: services => (services.AdSlot = AdSlot) });
  await typeQuery('cam');
  expect(AdSlot).not.toHaveBeenCalled();
});

test('an analytics event does not carry the query', async () => {
  const trackEvent = jest.fn();
  await renderSearchApp({
    configure: services => (services.analytics = { trackEvent }),
  });
  await submitQuery('cats');
  expect(trackEvent.mock.calls).toEqual([['webSearched']]);
});

test('the engine sheet says that MetaGer needs a key', async () => {
  await renderSearchApp({ request: { route: 'switchEngine' } });
  expect(screen.getByRole('radio', { name: /MetaGer/ })).toHaveTextContent(
    /Needs a MetaGer key/,
  );
});

test('the file scan waits for the apps to load', async () => {
  let resolveApps;
  const { services } = await renderSearchApp({
    configure({ apps, fileSystem }) {
      apps.listApps = () => new Promise(resolve => (resolveApps = resolve));
      jest.spyOn(fileSystem, 'readDirectory');
    },
  });
  expect(services.fileSystem.readDirectory).not.toHaveBeenCalled();
  resolveApps([]);
  await advanceTime();
  expect(services.fileSystem.readDirectory).toHaveBeenCalled();
});
