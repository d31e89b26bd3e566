import { screen } from '@testing-library/react-native';
import { SAMPLE_APPS } from '../../../dev/sample/apps';
import { SAMPLE_WALLPAPER_PALETTES } from '../../../dev/sample/homeScreen';
import {
  advanceTime,
  pressButton,
  renderComponent,
} from '../../../test/support/render';
import { recentUseAdded } from '../../store/recentUseSlice';
import { NOMINAL_SIZES } from '../../widget/breakpoints';
import { buildWidgetSnapshot } from '../../widget/buildWidgetSnapshot';
import {
  createButtonSlot,
  createWidgetConfig,
} from '../../widget/createWidgetConfig';
import { NEUTRAL_PALETTES } from '../../widget/palettes';
import { ConfigPreview } from './ConfigPreview';
import { WidgetPreview } from './WidgetPreview';

function renderBar({ keys = [], props, options, ...overrides }) {
  const config = createWidgetConfig({
    buttons: keys.map(key => createButtonSlot(key)),
    ...overrides,
  });
  return renderComponent(
    <WidgetPreview
      snapshot={buildWidgetSnapshot(config)}
      size={NOMINAL_SIZES[config.size]}
      {...props}
    />,
    options,
  );
}

test('reports the slot that was tapped', async () => {
  const onSlotPress = jest.fn();
  await renderBar({ keys: ['camera', 'timer'], props: { onSlotPress } });
  await pressButton('Timer');
  expect(onSlotPress).toHaveBeenCalledWith(
    expect.objectContaining({ key: 'timer' }),
  );
});

test('the paging slot reveals the remaining buttons, then wraps around', async () => {
  await renderBar({
    keys: ['camera', 'timer', 'weather', 'translate'],
    props: { canPage: true },
  });
  await pressButton('More buttons');
  expect(screen.getByLabelText('Translate')).toBeOnTheScreen();
  await pressButton('More buttons');
  expect(screen.getByLabelText('Camera')).toBeOnTheScreen();
});

test('a button follows the revocation of its permission', async () => {
  const { services } = await renderBar({ keys: ['lockScreen'] });
  services.phone.setPermission('accessibility', false);
  await advanceTime();
  expect(screen.getByLabelText('Lock screen, Needs access')).toBeOnTheScreen();
});

test('a button below its API level is unavailable', async () => {
  await renderBar({
    keys: ['lockScreen'],
    options: { phone: { apiLevel: 26 } },
  });
  expect(
    screen.getByLabelText('Lock screen, Not available on this device'),
  ).toBeOnTheScreen();
});

test('an active toggle says that it is on', async () => {
  await renderBar({
    keys: ['flashlight'],
    props: { activeButtons: ['flashlight'] },
  });
  expect(screen.getByLabelText('Flashlight, On')).toBeOnTheScreen();
});

test('now playing changes to "Nothing playing" when the session ends', async () => {
  const { services } = await renderBar({ size: '5x2', showNowPlaying: true });
  expect(screen.getByText('Night Ferry')).toBeOnTheScreen();
  services.widgets.nowPlaying = null;
  services.phone.foregroundChanges.emit(true);
  await advanceTime();
  expect(screen.getByText('Nothing playing')).toBeOnTheScreen();
});

test('"Tap to allow" in the hint leaves a target that opens Search', async () => {
  const props = { onFieldPress: jest.fn(), onSlotPress: jest.fn() };
  await renderBar({
    showNowPlaying: true,
    props,
    options: { phone: { deniedPermissions: ['notificationListener'] } },
  });
  await pressButton('Now playing, Tap to allow');
  await pressButton('Search with DuckDuckGo');
  expect(props.onSlotPress.mock.calls).toMatchObject([
    [{ permission: 'notificationListener' }],
  ]);
  expect(props.onFieldPress).toHaveBeenCalledTimes(1);
});

test('the recent-apps row replaces its message when an app is opened', async () => {
  const { store } = await renderBar({ size: '4x2', showRecentApps: true });
  expect(screen.getByText('Recent apps appear here')).toBeOnTheScreen();
  const [app] = SAMPLE_APPS;
  store.dispatch(
    recentUseAdded({
      sourceId: 'apps',
      itemId: app.id,
      query: '',
      at: new Date().toISOString(),
    }),
  );
  await advanceTime(2000);
  expect(screen.getByLabelText(app.label)).toBeOnTheScreen();
});

test.each([
  [31, SAMPLE_WALLPAPER_PALETTES.dark.background],
  [30, NEUTRAL_PALETTES.dark.background],
])(
  'with wallpaper colours on API %i the bar is %s',
  async (apiLevel, backgroundColor) => {
    await renderBar({
      dynamicColor: true,
      themeMode: 'dark',
      options: { phone: { apiLevel } },
    });
    expect(screen.getByTestId('widget-background')).toHaveStyle({
      backgroundColor,
    });
  },
);

test('a list of previews reads the phone no more often than one preview does', async () => {
  async function countReads(previewCount) {
    const previews = Array.from({ length: previewCount }, (_, index) => (
      <ConfigPreview key={index} config={createWidgetConfig()} />
    ));
    const { services } = await renderComponent(<>{previews}</>, {
      configure: ({ widgets }) => jest.spyOn(widgets, 'readLiveState'),
    });
    return services.widgets.readLiveState.mock.calls.length;
  }
  expect(await countReads(10)).toBe(await countReads(1));
});
