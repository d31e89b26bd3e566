import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_CONTACTS } from '../../../../dev/sample/contacts';
import {
  advanceTime,
  pressBack,
  pressButton,
  renderSearchApp,
} from '../../../../test/support/render';
import {
  getSearchField,
  listHeadings,
  typeQuery,
} from '../../../../test/support/search';
import { recordSearch } from '../../../store/searchThunks';
import { sourceToggled } from '../../../store/settingsSlice';
import { FONTS } from '../../../theme/theme';

const countContactRows = () =>
  screen.queryAllByRole('button', { name: /^Call / }).length;
const countPlaceholders = () =>
  screen.queryAllByTestId('suggestion-placeholder').length;

test('shows the groups in the order of the specification', async () => {
  await renderSearchApp({ actions: [recordSearch('camino', 'google')] });
  await typeQuery('cam');
  expect(listHeadings()).toEqual([
    'Apps',
    'Contacts',
    'Settings',
    'Files',
    'Web suggestions',
    'History',
  ]);
});

test('shows five results of a group', async () => {
  await renderSearchApp();
  await typeQuery('ma');
  expect(countContactRows()).toBe(5);
});

test('"More" shows the rest of a group', async () => {
  await renderSearchApp();
  await typeQuery('ma');
  await pressButton('More: Contacts');
  expect(countContactRows()).toBe(6);
});

test('Back returns from "More" to all groups', async () => {
  const { services } = await renderSearchApp();
  await typeQuery('ma');
  await pressButton('More: Contacts');
  await pressBack(services);
  expect(listHeadings()).toEqual(expect.arrayContaining(['Apps', 'Contacts']));
});

test('"More" loads another page at the end of a long list', async () => {
  const contacts = Array.from({ length: 150 }, (_, index) => ({
    ...SAMPLE_CONTACTS[0],
    id: `${index}`,
    name: `Camille ${index}`,
  }));
  await renderSearchApp({
    configure: services => services.contacts.setContacts(contacts),
  });
  await typeQuery('camille');
  await pressButton('More: Contacts');
  fireEvent(screen.getByTestId('result-list'), 'endReached');
  await advanceTime();
  expect(screen.getByTestId('result-list').props.data[0].data).toHaveLength(
    150,
  );
});

test('highlights the matched letters after folding', async () => {
  await renderSearchApp();
  await typeQuery('mete');
  expect(screen.getByText('Mété')).toHaveStyle({ fontFamily: FONTS.semiBold });
});

test('a source that hangs does not block the others', async () => {
  await renderSearchApp({
    configure: services => {
      services.apps.listApps = () => new Promise(() => {});
    },
  });
  await typeQuery('cam', 3000);
  expect(listHeadings()).toEqual([
    'Contacts',
    'Settings',
    'Files',
    'Web suggestions',
  ]);
});

test('a source that fails says so beside the others', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await renderSearchApp({
    configure: services => {
      services.contacts.listContacts = () =>
        Promise.reject(new Error('Provider crashed'));
    },
  });
  await typeQuery('cam');
  expect(screen.getByText('These couldn’t be loaded')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
});

test('a source that is switched off is not read', async () => {
  const listContacts = jest.fn();
  await renderSearchApp({
    configure: services => Object.assign(services.contacts, { listContacts }),
    actions: [sourceToggled({ sourceId: 'contacts', isEnabled: false })],
  });
  await typeQuery('cam');
  expect(listContacts).not.toHaveBeenCalled();
});

test('the web group reserves five rows while it loads', async () => {
  await renderSearchApp();
  await typeQuery('weather', 50);
  expect(countPlaceholders()).toBe(5);
});

describe('a group that arrives while a finger is down', () => {
  async function receiveReplyDuringTouch() {
    await renderSearchApp();
    await typeQuery('weather', 50);
    fireEvent(screen.getByTestId('search-results'), 'touchStart');
    await advanceTime(500);
  }

  test('does not move the rows', async () => {
    await receiveReplyDuringTouch();
    expect(countPlaceholders()).toBe(5);
  });

  test('appears when the finger lifts', async () => {
    await receiveReplyDuringTouch();
    fireEvent(screen.getByTestId('search-results'), 'touchEnd', {
      nativeEvent: { touches: [] },
    });
    expect(
      screen.getByRole('button', { name: 'Search for “weather radar”' }),
    ).toBeOnTheScreen();
  });
});

test('offers a web search when nothing matches', async () => {
  const { services } = await renderSearchApp();
  await typeQuery('qzx');
  await pressButton('qzx');
  expect(services.phone.openedTargets).toEqual([
    { kind: 'url', value: 'https://duckduckgo.com/?q=qzx' },
  ]);
});

test('a query over 2,000 characters gets a message and stays in the field', async () => {
  await renderSearchApp();
  await typeQuery('a'.repeat(2001));
  expect(
    screen.getByText('Shorten it to 2,000 characters or fewer'),
  ).toBeOnTheScreen();
  expect(getSearchField()).toHaveDisplayValue('a'.repeat(2001));
});
