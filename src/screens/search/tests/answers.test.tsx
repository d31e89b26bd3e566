import { screen } from '@testing-library/react-native';
import { pressButton, renderSearchApp } from '../../../../test/support/render';
import { typeQuery } from '../../../../test/support/search';

test('the result of an expression can be copied', async () => {
  const { services } = await renderSearchApp();
  await typeQuery('18% * 240');
  await pressButton('Copy');
  expect(services.device.clipboardText).toBe('43.2');
});

test('an ambiguous number gets a message that shows the format', async () => {
  await renderSearchApp();
  await typeQuery('1,250*4');
  expect(screen.getByText('Write numbers like 1000 or 1.5')).toBeOnTheScreen();
});

test.each([
  [
    'example.com/tides',
    'Open',
    { kind: 'url', value: 'https://example.com/tides' },
  ],
  ['jo@example.com', 'Write', { kind: 'email', value: 'jo@example.com' }],
  ['950-1200', 'Call', { kind: 'dial', value: '950-1200' }],
  ['950-1200', 'Message', { kind: 'message', value: '950-1200' }],
])('%s offers %s', async (query, buttonName, expectedTarget) => {
  const { services } = await renderSearchApp();
  await typeQuery(query);
  await pressButton(buttonName);
  expect(services.phone.openedTargets).toEqual([expectedTarget]);
});
