const SIZES = ['4x1', '5x1', '4x2', '5x2'];
const BUTTON_KEYS = [
  'voiceSearch',
  'imageLens',
  'flashlight',
  'translate',
  'weather',
  'calculator',
  'qrScanner',
  'camera',
  'timer',
  'doNotDisturb',
];
const MEDIA_KEYS = [
  'switchMediaApp',
  'voiceSearch',
  'skipPrevious',
  'playPause',
  'skipNext',
];
const LUMEN = { style: 'lumen', transparency: 20 };

/** Replaces the pinned widgets with one for each of `bars`, which override a sample config. */
function createScene(name, bars, { query = '', prepare } = {}) {
  return {
    name,
    query,
    async prepare(page) {
      await page.evaluate(async overridesList => {
        const { runtime, services } = window.perch;
        const [sampleConfig] = runtime.store.getState().configs;
        services.widgets.removeWidget(services.widgets.bindings[0].widgetId);
        for (const [
          index,
          { keys, resize, ...overrides },
        ] of overridesList.entries()) {
          const payload = {
            ...sampleConfig,
            ...overrides,
            id: `bar-${index}`,
            buttons: keys.map(type => ({
              id: type,
              type,
              param: null,
              paramLabel: null,
            })),
          };
          runtime.store.dispatch({ type: 'configs/configSaved', payload });
          await services.widgets.requestPin(payload.id, payload.size);
          const { widgetId } = services.widgets.bindings.at(-1);
          services.widgets.resizes.set(widgetId, resize);
        }
      }, bars);
      await page.waitForFunction(() =>
        window.perch.services.widgets.snapshots.has('bar-0'),
      );
      await prepare?.(page);
    },
  };
}

function createSizeScene(name, overrides, buttonCount) {
  const keys = BUTTON_KEYS.slice(0, buttonCount);
  return createScene(
    `${name}-${buttonCount}`,
    SIZES.map(size => ({ ...overrides, size, keys })),
  );
}

function createColorBar(colorHex, cornerRadius) {
  return {
    size: '5x2',
    keys: BUTTON_KEYS.slice(0, 8),
    autoColor: false,
    colorHex,
    cornerRadius,
  };
}

const MEDIA_BARS = [
  { ...LUMEN, size: '5x2', keys: MEDIA_KEYS, showNowPlaying: true },
  { size: '4x1', keys: MEDIA_KEYS.slice(2), showNowPlaying: true },
  { size: '4x2', keys: MEDIA_KEYS, showNowPlaying: true, showRecentApps: true },
];

export const scenes = [
  { name: 'launcher', query: '' },
  { name: 'launcher-empty', query: 'fresh' },
  ...[0, 3, 10].flatMap(buttonCount => [
    createSizeScene('material', {}, buttonCount),
    createSizeScene('lumen', LUMEN, buttonCount),
  ]),
  createScene('now-playing', MEDIA_BARS),
  createScene('now-playing-denied', MEDIA_BARS, {
    query: 'deny=notificationListener',
  }),
  createScene('colours', [
    createColorBar('#DCE9FF', 28),
    createColorBar('#1F9D63', 14),
    createColorBar('#807C5CE0', 0),
    { ...createColorBar('#FFFFFF', 32), dynamicColor: true },
  ]),
  createScene(
    'states',
    [
      { size: '5x1', keys: ['flashlight', 'qrScanner', 'lockScreen'] },
      { size: '5x2', keys: BUTTON_KEYS },
    ],
    {
      query: 'api=26&deny=camera',
      async prepare(page) {
        await page.getByRole('button', { name: 'Flashlight' }).last().click();
        await page.getByRole('button', { name: 'Flashlight' }).first().click();
      },
    },
  ),
  createScene('smallest', [
    ...[0, 1, 3].map(count => ({
      keys: BUTTON_KEYS.slice(0, count),
      resize: { width: 180, height: 48 },
    })),
    {
      ...LUMEN,
      keys: BUTTON_KEYS,
      cornerRadius: 32,
      resize: { width: 180, height: 48 },
    },
    { ...MEDIA_BARS[2], resize: { width: 180, height: 110 } },
    { ...MEDIA_BARS[2], resize: { width: 180, height: 220 } },
  ]),
];
