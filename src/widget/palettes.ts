import { colord, extend, type Colord } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';
import type { ColorScheme, WidgetPalette } from './snapshot';

extend([a11yPlugin, mixPlugin]);

const MIN_CONTRAST = 4.5;
const BLACK = colord('#000000');
const WHITE = colord('#FFFFFF');

/** The colours of a bar with `autoColor`. */
export const NEUTRAL_PALETTES: Record<ColorScheme, WidgetPalette> = {
  light: {
    background: '#FBFCFA',
    container: '#E9EDE8',
    content: '#1B1F1C',
    secondaryContent: '#57605A',
  },
  dark: {
    background: '#161817',
    container: '#292D2A',
    content: '#F3F5F3',
    secondaryContent: '#B4BBB6',
  },
};

/**
 * Names of the `android.R.color` entries that follow the wallpaper from API 31.
 * @public Read by `npm run generate`.
 */
export const WALLPAPER_COLOR_NAMES: Record<ColorScheme, WidgetPalette> = {
  light: {
    background: 'system_accent2_100',
    container: 'system_accent2_10',
    content: 'system_accent1_900',
    secondaryContent: 'system_accent2_700',
  },
  dark: {
    background: 'system_accent2_900',
    container: 'system_accent2_800',
    content: 'system_accent1_100',
    secondaryContent: 'system_accent2_200',
  },
};

/** Lumen's edge, from left to right. */
export const EDGE_COLORS = ['#6CF5B0', '#6CC6FF', '#C79BFF'];

/** The badge on a button that needs a permission. */
export const WARNING_COLORS = { background: '#F5B64A', content: '#33270E' };

/** Rounds to 8 bits a channel, so that contrast is measured on the drawn colour. */
function quantizeColor(color: Colord): Colord {
  return colord(color.toRgb());
}

function isReadable(color: Colord, backgrounds: Colord[]): boolean {
  return backgrounds.every(other => color.contrast(other) >= MIN_CONTRAST);
}

/** Shifts towards the text colour only where there is contrast to spare. */
function deriveContainer(background: Colord, isLight: boolean): Colord {
  const luminance = background.luminance();
  if (!isLight) {
    return luminance < 0.06
      ? background.mix(WHITE, 0.1)
      : background.mix(BLACK, 0.16);
  }
  return luminance > 0.88
    ? background.mix(BLACK, 0.06)
    : background.mix(WHITE, 0.8 * luminance);
}

/** Keeps `backgroundHex` exactly, and tints the other colours with its hue. */
export function derivePalette(backgroundHex: string): WidgetPalette {
  const background = colord(backgroundHex);
  const isLight = background.contrast(BLACK) > background.contrast(WHITE);
  const container = quantizeColor(deriveContainer(background, isLight));
  const { h, s } = background.toHsl();

  const findReadableTone = (
    maxSaturation: number,
    lightnesses: number[],
  ): Colord | undefined =>
    lightnesses
      .map(l => quantizeColor(colord({ h, s: Math.min(s, maxSaturation), l })))
      .find(tone => isReadable(tone, [background, container]));

  // Black or white reaches 4.58:1 on any colour.
  const content = isLight
    ? (findReadableTone(60, [18, 10]) ?? BLACK)
    : (findReadableTone(40, [96]) ?? WHITE);
  const secondaryContent =
    findReadableTone(22, isLight ? [36, 26] : [76, 86]) ?? content;

  return {
    background: backgroundHex.toUpperCase(),
    container: container.toHex().toUpperCase(),
    content: content.toHex().toUpperCase(),
    secondaryContent: secondaryContent.toHex().toUpperCase(),
  };
}
