import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressBack,
  pressButton,
  pressControl,
} from '../../../test/support/render';
import {
  enterText,
  renderPicker,
  saveButtons,
} from '../../../test/support/editor';
import { BUTTON_KEYS, BUTTONS } from '../../constants/buttons';
import { i18n } from '../../locales/i18n';

test('the six categories offer all 39 buttons', async () => {
  await renderPicker();
  for (const key of BUTTON_KEYS) {
    const category = i18n.t(`buttons.categories.${BUTTONS[key].category}`);
    await pressControl('tab', category);
    expect(screen.getByText(i18n.t(`buttons.labels.${key}`))).toBeOnTheScreen();
  }
});

test('a second tap on a tile removes its button', async () => {
  await renderPicker();
  await pressControl('checkbox', 'App search');
  expect(screen.getByText('1/10')).toBeOnTheScreen();

  await pressControl('checkbox', 'App search');
  expect(screen.getByText('0/10')).toBeOnTheScreen();
});

describe('reordering', () => {
  const buttonKeys = ['camera', 'weather', 'flashlight'];

  test('follows an accessibility action', async () => {
    const { store } = await renderPicker({ buttonKeys });
    fireEvent(screen.getByLabelText('Reorder Camera'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    expect((await saveButtons(store)).map(slot => slot.type)).toEqual([
      'weather',
      'camera',
      'flashlight',
    ]);
  });

  test('offers no action that leaves the list', async () => {
    await renderPicker({ buttonKeys });
    const listActions = name =>
      screen.getByLabelText(`Reorder ${name}`).props.accessibilityActions;
    expect(listActions('Camera')).toMatchObject([{ name: 'moveDown' }]);
    expect(listActions('Flashlight')).toMatchObject([{ name: 'moveUp' }]);
  });
});

describe('states', () => {
  test('a revocation shows the badge, whose tap leads to a new grant', async () => {
    const { services } = await renderPicker({ buttonKeys: ['powerMenu'] });
    act(() => services.phone.setPermission('accessibility', false));
    await advanceTime();
    await pressButton('Needs access');
    await pressButton('Open system settings');
    expect(screen.queryByText('Needs access')).toBeNull();
  });

  test('a screen-record button also explains screen capture', async () => {
    await renderPicker({ phone: { deniedPermissions: ['microphone'] } });
    await pressControl('tab', 'Capture');
    await pressControl('checkbox', 'Record screen with mic');
    expect(
      screen.getByText(/before it captures your screen/),
    ).toBeOnTheScreen();
  });

  test('a button above the API level cannot be added', async () => {
    await renderPicker({ phone: { apiLevel: 27 } });
    await pressControl('tab', 'Device');
    await pressControl('checkbox', 'Lock screen');
    expect(screen.getByText('Not available on this device')).toBeOnTheScreen();
    expect(screen.getByText('0/10')).toBeOnTheScreen();
  });

  test('a button whose action failed is marked', async () => {
    await renderPicker({
      buttonKeys: ['flashlight'],
      configure: ({ widgets }) => (widgets.failedButtons = ['flashlight']),
    });
    expect(screen.getByText('Not available on this device')).toBeOnTheScreen();
  });
});

describe('a URL or query', () => {
  async function addLink(text) {
    await pressButton('URL or query');
    enterText('Web address or search', text);
    await pressButton('Add button');
  }

  test('can be added twice', async () => {
    const { store } = await renderPicker();
    await addLink(' example.com ');
    await addLink('train times');
    expect(await saveButtons(store)).toMatchObject([
      { type: 'urlOrQuery', param: 'example.com' },
      { type: 'urlOrQuery', param: 'train times' },
    ]);
  });

  test.each([
    ['blank', '  ', /Enter a web address/],
    ['oversized', 'a'.repeat(2001), /2000 characters/],
  ])('is refused when %s', async (_kind, text, message) => {
    await renderPicker();
    await addLink(text);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test.each([
    ['https://bank.example@example.org/a', 'Opens example.org'],
    ['intent://scan#Intent;end', 'Searches the web for this text'],
  ])('says what "%s" does', async (text, description) => {
    await renderPicker();
    await pressButton('URL or query');
    enterText('Web address or search', text);
    expect(screen.getByText(description)).toBeOnTheScreen();
  });

  test('can be edited later', async () => {
    const { store } = await renderPicker();
    await addLink('trains');
    await pressButton('Edit URL or query, trains');
    enterText('Web address or search', 'buses');
    await pressButton('Done');
    expect(await saveButtons(store)).toMatchObject([{ param: 'buses' }]);
  });

  test('is optional for paste and go', async () => {
    const { store } = await renderPicker();
    await pressButton('Paste and go');
    await pressButton('Add button');
    expect(await saveButtons(store)).toMatchObject([
      { type: 'pasteAndGo', param: null },
    ]);
  });
});

describe('speed dial', () => {
  async function openForm() {
    const context = await renderPicker();
    await pressControl('tab', 'Navigation');
    await pressButton('Speed dial');
    return context;
  }

  test('takes a typed number and name', async () => {
    const { store } = await openForm();
    enterText('Phone number', ' +44 7700 900123 ');
    enterText('Name (optional)', 'Mum');
    await pressButton('Add button');
    expect(await saveButtons(store)).toMatchObject([
      { param: '+44 7700 900123', paramLabel: 'Mum' },
    ]);
  });

  test('Back asks before it discards a typed number', async () => {
    const { services } = await openForm();
    enterText('Phone number', '0770');
    await pressBack(services);
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0770');
  });

  test('Back closes an untouched form without a question', async () => {
    const { services } = await openForm();
    await pressBack(services);
    expect(screen.queryByLabelText('Phone number')).toBeNull();
  });

  test('refuses text that is no number', async () => {
    await openForm();
    enterText('Phone number', 'Mum');
    await pressButton('Add button');
    expect(screen.getByRole('alert')).toHaveTextContent(/Use digits/);
  });

  test('keeps a contact’s number as stored', async () => {
    const { services, store } = await openForm();
    services.contacts.pickPhoneNumber = async () => ({
      name: 'Florist',
      number: '1-800-555-ROSE',
    });
    await pressButton('Choose from contacts');
    await pressButton('Add button');
    expect(await saveButtons(store)).toMatchObject([
      { param: '1-800-555-ROSE', paramLabel: 'Florist' },
    ]);
  });

  test('reports a missing contact picker', async () => {
    const { services } = await openForm();
    services.phone.unhandledKinds.add('contactPicker');
    await pressButton('Choose from contacts');
    expect(screen.getByText(/No app on this phone/)).toBeOnTheScreen();
  });
});

describe('an app', () => {
  async function openChooser() {
    await pressControl('tab', 'Navigation');
    await pressButton('Open an app');
  }

  test('is chosen from a filtered list', async () => {
    const { services, store } = await renderPicker();
    const apps = await services.apps.listApps();
    const { id } = apps.find(app => app.label === 'Weather');
    await openChooser();
    enterText('Find an app', 'weat');
    await pressControl('radio', 'Weather');
    expect(await saveButtons(store)).toMatchObject([
      { type: 'launchApp', param: id, paramLabel: 'Weather' },
    ]);
  });

  test('list can be retried after a failure', async () => {
    const { services } = await renderPicker();
    jest
      .spyOn(services.apps, 'listApps')
      .mockRejectedValueOnce(new Error('Package manager died'));
    await openChooser();
    await pressButton('Try again');
    expect(screen.getAllByRole('radio')).not.toHaveLength(0);
  });
});
