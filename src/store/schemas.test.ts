import * as v from 'valibot';
import {
  createButtonSlot,
  createWidgetConfig,
} from '../widget/createWidgetConfig';
import { storedConfigSchema, widgetConfigSchema } from './schemas';

test('keeps every field of the default config', () => {
  const config = createWidgetConfig();
  expect(v.parse(widgetConfigSchema, config)).toEqual(config);
});

test('clamps the sliders and trims the name', () => {
  const config = createWidgetConfig({
    name: ' Work ',
    transparency: 140,
    blur: -3,
    cornerRadius: 11.6,
  });
  expect(v.parse(widgetConfigSchema, config)).toMatchObject({
    name: 'Work',
    transparency: 100,
    blur: 0,
    cornerRadius: 12,
  });
});

test.each([
  ['a blank name', { name: '  ' }],
  ['a name of 61 characters', { name: 'n'.repeat(61) }],
  ['a three-digit colour', { colorHex: '#FFF' }],
  ['an unknown engine', { engineId: 'altavista' }],
  [
    '11 buttons',
    { buttons: Array.from({ length: 11 }, () => createButtonSlot('camera')) },
  ],
])('rejects %s', (_name, fields) => {
  expect(v.is(widgetConfigSchema, createWidgetConfig(fields))).toBe(false);
});

test('loads a stored config with a name that the editor rejects', () => {
  expect(v.is(storedConfigSchema, createWidgetConfig({ name: '' }))).toBe(true);
});
