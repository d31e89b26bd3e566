const HEX_COLOR = /^#([\dA-F]{2})?[\dA-F]{6}$/i;

export interface ParsedHexColor {
  /** `#RRGGBB`. */
  rgbHex: string;
  /** From 0 (transparent) to 1 (opaque). */
  alpha: number;
}

/** Whether `text` is exactly `#RRGGBB` or `#AARRGGBB`. */
export function isHexColor(text: string): boolean {
  return HEX_COLOR.test(text);
}

/** Accepts any case, spaces and a missing `#`. Returns null for any other `text`. */
export function normalizeHexColor(text: string): string | null {
  const digits = text.replace(/\s/g, '').replace(/^#/, '');
  const colorHex = `#${digits}`;
  return isHexColor(colorHex) ? colorHex.toUpperCase() : null;
}

/** Splits a valid `colorHex`. Alpha comes first, where React Native reads it last. */
export function parseHexColor(colorHex: string): ParsedHexColor {
  const alphaDigits = colorHex.slice(1, -6) || 'FF';
  return {
    rgbHex: `#${colorHex.slice(-6)}`,
    alpha: parseInt(alphaDigits, 16) / 255,
  };
}
