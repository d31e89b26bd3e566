import {
  buildDefaultSnapshot,
  buildWidgetSnapshot,
} from './buildWidgetSnapshot';
import { createButtonSlot, createWidgetConfig } from './createWidgetConfig';

function buildSlot(...slotArguments) {
  const config = createWidgetConfig({
    engineId: 'google',
    buttons: [createButtonSlot(...slotArguments)],
  });
  return buildWidgetSnapshot(config).slots[0];
}

test.each([
  [' example.org/a ', 'https://example.org/a'],
  ['HTTP://example.org', 'http://example.org'],
  ['c++ & rust', 'https://www.google.com/search?q=c%2B%2B%20%26%20rust'],
  [
    'intent://x#Intent;end',
    'https://www.google.com/search?q=intent%3A%2F%2Fx%23Intent%3Bend',
  ],
])('a URL button with "%s" opens %s', (param, expectedUrl) => {
  expect(buildSlot('urlOrQuery', param).param).toBe(expectedUrl);
});

test("the weather button falls back to the bar's engine", () => {
  expect(buildSlot('weather').param).toBe(
    'https://www.google.com/search?q=weather',
  );
});

test('a speed dial keeps its number and is labelled with the name', () => {
  expect(buildSlot('speedDial', '*21#', 'Ada')).toMatchObject({
    param: '*21#',
    label: 'Speed dial: Ada',
  });
});

test("a slot carries its button's permission and API level", () => {
  expect(buildSlot('lockScreen')).toMatchObject({
    permission: 'accessibility',
    minApi: 28,
  });
});

test('the default bar is the same on every call', () => {
  expect(buildDefaultSnapshot('bing')).toEqual(buildDefaultSnapshot('bing'));
});

test('the default bar needs no permission', () => {
  expect(
    buildDefaultSnapshot('bing').slots.filter(slot => slot.permission),
  ).toEqual([]);
});
