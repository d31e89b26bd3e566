import { fireEvent, screen } from '@testing-library/react-native';
import { configSaved } from '../../src/store/configsSlice';
import {
  createButtonSlot,
  createWidgetConfig,
} from '../../src/widget/createWidgetConfig';
import { pressButton, renderApp } from './render';

export function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function moveSlider(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
}

/** Starts the app with one stored config named "Everyday" and opens its editor. */
export async function renderEditor({ config, ...options } = {}) {
  const storedConfig = createWidgetConfig({ name: 'Everyday', ...config });
  const context = await renderApp({
    ...options,
    actions: [configSaved(storedConfig)],
  });
  await pressButton('Edit Everyday');
  return { ...context, config: storedConfig };
}

export async function renderPicker({ buttonKeys = [], ...options } = {}) {
  const buttons = buttonKeys.map(key => createButtonSlot(key));
  const context = await renderEditor({ config: { buttons }, ...options });
  await pressButton('Buttons');
  return context;
}

/** Presses Save and returns the first stored config. */
export async function saveConfig(store) {
  await pressButton('Save');
  return store.getState().configs[0];
}

/** Leaves the picker, saves, and returns the stored buttons. */
export async function saveButtons(store) {
  await pressButton('Back');
  return (await saveConfig(store)).buttons;
}
