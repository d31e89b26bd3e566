import type { ButtonKey } from '../constants/buttons';
import type { Unsubscribe } from '../types/subscription';
import type { WidgetBinding, WidgetSize } from '../types/widget';
import type {
  ColorScheme,
  RecentAppsSnapshot,
  WidgetPalette,
  WidgetSnapshot,
} from '../widget/snapshot';

export interface NowPlaying {
  title: string;
  artist: string | null;
  isPlaying: boolean;
}

/** What Kotlin adds to a snapshot when it draws, so that previews can show the same. */
export interface WidgetLiveState {
  nowPlaying: NowPlaying | null;
  /** Newest first. */
  recentAppIds: string[];
  /** Null below API 31. */
  wallpaperPalettes: Record<ColorScheme, WidgetPalette> | null;
}

export interface WidgetsService {
  /** Stores `snapshot` and redraws the widgets. A null `configId` is the default bar. */
  publishSnapshot(
    configId: string | null,
    snapshot: WidgetSnapshot,
  ): Promise<void>;
  /** Deletes the snapshot of every config that is not in `configIds`. */
  retainSnapshots(configIds: string[]): Promise<void>;
  publishRecentApps(recentApps: RecentAppsSnapshot): Promise<void>;
  readLiveState(): Promise<WidgetLiveState>;
  /** Fires after each redraw, which follows every change to a snapshot or the live state. */
  onRedraw(listener: () => void): Unsubscribe;
  listBindings(): Promise<WidgetBinding[]>;
  /** Fires when a widget is pinned, removed or bound to another config. */
  onBindingsChange(listener: () => void): Unsubscribe;
  bindWidget(widgetId: number, configId: string): Promise<void>;
  /** Shows the launcher's pin dialog. Resolves false when the launcher cannot pin. */
  requestPin(configId: string, size: WidgetSize): Promise<boolean>;
  /** Buttons whose system action failed since the permissions last changed. */
  listFailedButtons(): Promise<ButtonKey[]>;
  /** Deletes the record of apps that were launched from a widget. */
  clearAppLaunches(): void;
}
