import { MAX_CORNER_RADIUS, MAX_TRANSPARENCY } from '../constants/limits';
import type { WidgetConfig } from '../types/widget';
import { parseHexColor } from './hexColor';
import { METRICS } from './metrics';
import { derivePalette, NEUTRAL_PALETTES } from './palettes';
import type { ColorScheme, WidgetAppearance, WidgetTheme } from './snapshot';

function clampToRange(value: number, maxValue: number): number {
  return Math.min(Math.max(Math.round(value), 0), maxValue);
}

/** Wallpaper colours take precedence over `autoColor`, and that over `colorHex`. */
export function buildAppearance(config: WidgetConfig): WidgetAppearance {
  const { rgbHex, alpha } = parseHexColor(config.colorHex);
  const pickedPalette = config.autoColor ? null : derivePalette(rgbHex);

  function buildTheme(systemScheme: ColorScheme): WidgetTheme {
    const scheme =
      config.themeMode === 'system' ? systemScheme : config.themeMode;
    return {
      palette: pickedPalette ?? NEUTRAL_PALETTES[scheme],
      wallpaperScheme: config.dynamicColor ? scheme : null,
    };
  }

  const colorAlpha = pickedPalette && !config.dynamicColor ? alpha : 1;
  const transparency = clampToRange(config.transparency, MAX_TRANSPARENCY);
  const cornerRadius = clampToRange(config.cornerRadius, MAX_CORNER_RADIUS);
  return {
    light: buildTheme('light'),
    dark: buildTheme('dark'),
    opacity: colorAlpha * (1 - transparency / MAX_TRANSPARENCY),
    cornerRadius,
    // Keeps a container's corners concentric with the bar's.
    containerRadius: Math.max(
      cornerRadius - METRICS.barPadding - METRICS.containerInset,
      0,
    ),
    hasGradientEdge: config.style === 'lumen',
  };
}
