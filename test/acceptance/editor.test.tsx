import { screen } from '@testing-library/react-native';
import { BUTTON_KEYS } from '../../src/constants/buttons';
import { TEMPLATES } from '../../src/constants/templates';
import { PERMISSION_IDS } from '../../src/types/permission';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render';
import {
  enterText,
  renderPicker,
  saveButtons,
  saveConfig,
} from '../support/editor';

test('acceptance check 1: a first widget appears with the chosen colour and size', async () => {
  const { services } = await renderApp({
    phone: { deniedPermissions: PERMISSION_IDS },
  });
  await pressButton('New widget');
  await pressControl('radio', '5×2');
  enterText('Hex colour', '#3DDC84');
  await pressButton('Save');
  await pressButton('Add to home screen');
  await advanceTime(2000);

  const { bindings, sizes, snapshots } = services.widgets;
  const [{ widgetId, configId }] = bindings;
  expect(sizes.get(widgetId)).toBe('5x2');
  expect(JSON.stringify(snapshots.get(configId).appearance)).toMatch(/3DDC84/i);
  expect(screen.getByText('On home screen')).toBeOnTheScreen();
});

test('acceptance check 2: the eleventh button is blocked', async () => {
  const buttonKeys = BUTTON_KEYS.slice(-10);
  const { store } = await renderPicker({ buttonKeys });
  await pressControl('checkbox', 'Voice search');

  expect(screen.getByText('Maximum 10 buttons')).toBeOnTheScreen();
  expect(screen.getByText('10/10')).toBeOnTheScreen();
  expect((await saveButtons(store)).map(slot => slot.type)).toEqual(buttonKeys);
});

test('acceptance check 8: Cancel on the Permission Sheet leaves the button with its badge', async () => {
  await renderPicker({ phone: { deniedPermissions: ['accessibility'] } });
  await pressControl('tab', 'Device');
  await pressControl('checkbox', 'Lock screen');
  expect(screen.getByText('Turn on accessibility')).toBeOnTheScreen();

  await pressButton('Cancel');
  expect(
    screen.getByRole('button', { name: 'Needs access' }),
  ).toHaveTextContent(/Lock screen/);
});

test('acceptance check 10: a template opens pre-filled, and edits leave it unchanged', async () => {
  const templateBefore = structuredClone(TEMPLATES.music);
  const { store } = await renderApp();
  await pressControl('tab', 'Templates');
  await pressButton('Use Music deck');
  await pressButton('Buttons');
  await pressButton('Remove Next track');
  await pressButton('Back');
  await pressControl('radio', 'Material');
  const config = await saveConfig(store);

  expect(config.style).toBe('material');
  expect(config.buttons.map(slot => slot.type)).toEqual([
    'switchMediaApp',
    'openPlayer',
    'voiceSearch',
    'skipPrevious',
    'playPause',
  ]);
  expect(TEMPLATES.music).toEqual(templateBefore);
});
