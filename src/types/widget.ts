import type { ButtonKey } from '../constants/buttons';
import type { EngineId } from '../constants/engines';
import type { ThemeMode } from './settings';

export const WIDGET_SIZES = ['4x1', '5x1', '4x2', '5x2'] as const;
export type WidgetSize = (typeof WIDGET_SIZES)[number];

export const WIDGET_STYLES = ['material', 'lumen'] as const;
export type WidgetStyle = (typeof WIDGET_STYLES)[number];

/** Derived from permissions, the API level and action failures; never stored. */
export type ButtonState = 'ready' | 'needsPermission' | 'unsupported';

/** A button on a bar. Its order is its index in `WidgetConfig.buttons`. */
export interface ButtonSlot {
  id: string;
  type: ButtonKey;
  /** A URL or query, a phone number or an app id, by `ButtonType.parameter`. */
  param: string | null;
  /** The name of the speed-dial contact or app that `param` identifies. */
  paramLabel: string | null;
}

export interface WidgetConfig {
  id: string;
  name: string;
  size: WidgetSize;
  style: WidgetStyle;
  /** `#RRGGBB` or `#AARRGGBB`, with alpha first. */
  colorHex: string;
  /** Replaces `colorHex` with a neutral colour that follows `themeMode`. */
  autoColor: boolean;
  transparency: number;
  blur: number;
  cornerRadius: number;
  themeMode: ThemeMode;
  dynamicColor: boolean;
  engineId: EngineId;
  showRecentApps: boolean;
  showNowPlaying: boolean;
  buttons: ButtonSlot[];
  /** ISO 8601 timestamp. */
  createdAt: string;
  /** ISO 8601 timestamp. */
  updatedAt: string;
}

/** A widget instance on the home screen. `configId` is null for the default bar. */
export interface WidgetBinding {
  widgetId: number;
  configId: string | null;
}
