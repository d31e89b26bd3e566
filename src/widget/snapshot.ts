// The JSON that Kotlin draws. WidgetSnapshot.kt mirrors each interface.
import type { ButtonKey } from '../constants/buttons';
import type { IconName } from '../types/icon';
import type { PermissionId } from '../types/permission';

/** Increase it when a field changes. Kotlin draws the default bar for any other version. */
export const SNAPSHOT_VERSION = 1;

export interface WidgetSlot {
  id: string;
  key: ButtonKey;
  label: string;
  icon: IconName;
  activeIcon: IconName | null;
  /** The final http or https URL for `urlOrQuery`, and the fallback URL for `weather`. */
  param: string | null;
  permission: PermissionId | null;
  minApi: number;
}

export type RowKind = 'field' | 'nowPlaying' | 'buttons' | 'recentApps';

export interface WidgetRow {
  kind: RowKind;
  /** Slots share the width of a `buttons` row, and sit at the end of any other. */
  slotIds: string[];
  /** Whether the paging slot follows `slotIds`. */
  hasPager: boolean;
  /** Whether the field, or each slot of a `buttons` row, has a tonal shape behind it. */
  hasContainer: boolean;
}

export interface WidgetPage {
  rows: WidgetRow[];
}

/** What the field shows beside the engine badge. */
export type HintKind = 'search' | 'nowPlaying' | 'none';

export interface WidgetLayout {
  minWidth: number;
  minHeight: number;
  hint: HintKind;
  recentAppCount: number;
  pages: WidgetPage[];
}

/** Opaque `#RRGGBB` colours. */
export interface WidgetPalette {
  background: string;
  container: string;
  content: string;
  secondaryContent: string;
}

export type ColorScheme = 'light' | 'dark';

export interface WidgetTheme {
  palette: WidgetPalette;
  /** The wallpaper palette that replaces `palette` from API 31, or null. */
  wallpaperScheme: ColorScheme | null;
}

export interface WidgetAppearance {
  /** Used while the system is in light mode. */
  light: WidgetTheme;
  /** Used while the system is in dark mode. */
  dark: WidgetTheme;
  /** Opacity of the background and containers, from 0 to 1. */
  opacity: number;
  cornerRadius: number;
  containerRadius: number;
  hasGradientEdge: boolean;
}

export interface WidgetBadge {
  letter: string;
  color: string;
}

export interface WidgetLabels {
  hint: string;
  field: string;
  nextPage: string;
  active: string;
  needsPermission: string;
  unsupported: string;
  nothingPlaying: string;
  tapToAllow: string;
  noRecentApps: string;
}

export interface WidgetSnapshot {
  version: number;
  appearance: WidgetAppearance;
  badge: WidgetBadge;
  labels: WidgetLabels;
  slots: WidgetSlot[];
  /** The action and permission of the now-playing title. */
  nowPlayingSlot: WidgetSlot;
  /** Ordered by `minHeight`, then `minWidth`. */
  layouts: WidgetLayout[];
}

export interface AppLaunch {
  appId: string;
  launchedAtMs: number;
}

/** The part of the recent-apps row that the store knows. All widgets share it. */
export interface RecentAppsSnapshot {
  launches: AppLaunch[];
  hiddenAppIds: string[];
  isHistoryEnabled: boolean;
}
