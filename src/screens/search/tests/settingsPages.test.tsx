import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderSearchApp } from '../../../../test/support/render';
import { typeQuery } from '../../../../test/support/search';

test.each([
  ['wifi', 'Wi-Fi', 'WIFI_SETTINGS'],
  ['wifi settings', 'Wi-Fi', 'WIFI_SETTINGS'],
  ['hotspot', 'Network and internet', 'WIRELESS_SETTINGS'],
  ['dark mode', 'Display and brightness', 'DISPLAY_SETTINGS'],
  ['wallpaper', 'Display and brightness', 'DISPLAY_SETTINGS'],
  ['system update', 'About this device', 'DEVICE_INFO_SETTINGS'],
])('"%s" opens %s', async (query, label, expectedAction) => {
  const { services } = await renderSearchApp();
  await typeQuery(query);
  fireEvent.press(screen.getAllByRole('button', { name: label })[0]);
  await advanceTime();
  expect(services.phone.openedTargets).toEqual([
    { kind: 'settings', value: `android.settings.${expectedAction}` },
  ]);
});

test('leaves out a page that no activity handles', async () => {
  await renderSearchApp({
    configure: services =>
      services.intents.missingActions.add('android.settings.VPN_SETTINGS'),
  });
  await typeQuery('vpn');
  expect(screen.queryByText('VPN')).toBeNull();
});

test('leaves out a page of a later API level', async () => {
  await renderSearchApp({ phone: { apiLevel: 34 } });
  await typeQuery('satellite');
  expect(screen.queryByText('Satellite messaging')).toBeNull();
});
