import fc from 'fast-check';
import { THEME_MODES } from '../types/settings';
import { buildAppearance } from './buildAppearance';
import { createWidgetConfig } from './createWidgetConfig';
import { NEUTRAL_PALETTES } from './palettes';

function buildFor(overrides) {
  return buildAppearance(createWidgetConfig(overrides));
}

// The WCAG formula, written out so that the test does not share colord's rounding.
function computeLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstHex, secondHex) {
  const luminances = [firstHex, secondHex].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const channels = fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255));
const hexColors = channels.map(
  rgb => `#${Buffer.from(rgb).toString('hex').toUpperCase()}`,
);

test('text contrasts at least 4.5:1 with any opaque bar and its containers', () => {
  const configs = fc.record({
    colorHex: hexColors,
    autoColor: fc.boolean(),
    themeMode: fc.constantFrom(...THEME_MODES),
  });
  fc.assert(
    fc.property(configs, config => {
      const { light, dark } = buildFor(config);
      const contrasts = [light.palette, dark.palette].flatMap(palette =>
        [palette.content, palette.secondaryContent].flatMap(textHex => [
          computeContrast(textHex, palette.background),
          computeContrast(textHex, palette.container),
        ]),
      );
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('a picked colour is drawn exactly in both themes', () => {
  fc.assert(
    fc.property(hexColors, colorHex => {
      const { light, dark } = buildFor({ colorHex, autoColor: false });
      expect([light.palette.background, dark.palette.background]).toEqual([
        colorHex,
        colorHex,
      ]);
    }),
    { seed: 1 },
  );
});

test.each([
  ['system', 'light', 'dark'],
  ['light', 'light', 'light'],
  ['dark', 'dark', 'dark'],
])(
  'automatic and wallpaper colours follow themeMode %s',
  (themeMode, lightScheme, darkScheme) => {
    expect(buildFor({ themeMode, dynamicColor: true })).toMatchObject({
      light: {
        palette: NEUTRAL_PALETTES[lightScheme],
        wallpaperScheme: lightScheme,
      },
      dark: {
        palette: NEUTRAL_PALETTES[darkScheme],
        wallpaperScheme: darkScheme,
      },
    });
  },
);

test('alpha multiplies with transparency', () => {
  expect(
    buildFor({ colorHex: '#CC102030', autoColor: false, transparency: 50 })
      .opacity,
  ).toBeCloseTo(0.4);
});

test.each([{ autoColor: true }, { autoColor: false, dynamicColor: true }])(
  'the alpha of a replaced colour is ignored with %o',
  overrides => {
    expect(buildFor({ colorHex: '#00102030', ...overrides }).opacity).toBe(1);
  },
);

test('transparency and corner radius are clamped', () => {
  expect(buildFor({ transparency: 140, cornerRadius: 99 })).toMatchObject({
    opacity: 0,
    cornerRadius: 32,
  });
});

test('blur does not change the bar', () => {
  expect(buildFor({ blur: 25 })).toEqual(buildFor({ blur: 0 }));
});
