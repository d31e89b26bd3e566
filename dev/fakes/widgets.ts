import type { ButtonKey } from '../../src/constants/buttons';
import type { NowPlaying, WidgetsService } from '../../src/services/widgets';
import type { WidgetBinding, WidgetSize } from '../../src/types/widget';
import { createEmitter } from '../../src/utils/createEmitter';
import type { Size } from '../../src/widget/breakpoints';
import type { WidgetSnapshot } from '../../src/widget/snapshot';
import { SAMPLE_TRACK, SAMPLE_WALLPAPER_PALETTES } from '../sample/homeScreen';
import type { FakePhone } from './phone';

export interface FakeWidgets extends WidgetsService {
  bindings: WidgetBinding[];
  /** The provider that each widget id was pinned with. */
  readonly sizes: Map<number, WidgetSize>;
  /** Sizes set with the launcher's handles, by widget id. */
  readonly resizes: Map<number, Size>;
  /** By config id; null is the default bar. */
  readonly snapshots: Map<string | null, WidgetSnapshot>;
  canPin: boolean;
  failedButtons: ButtonKey[];
  nowPlaying: NowPlaying | null;
  recentAppIds: string[];
  /** Places an unbound widget, as the launcher's picker does, and returns its id. */
  addWidget(size: WidgetSize): number;
  /** Drags a widget off the home screen. */
  removeWidget(widgetId: number): void;
}

export function createFakeWidgets(phone: FakePhone): FakeWidgets {
  const bindingChanges = createEmitter();
  const redraws = createEmitter();
  let lastWidgetId = 0;
  phone.foregroundChanges.subscribe(() => redraws.emit());

  function setBindings(bindings: WidgetBinding[]): void {
    widgets.bindings = bindings;
    bindingChanges.emit();
    redraws.emit();
  }

  function listOtherBindings(widgetId: number): WidgetBinding[] {
    return widgets.bindings.filter(binding => binding.widgetId !== widgetId);
  }

  const widgets: FakeWidgets = {
    bindings: [],
    sizes: new Map(),
    resizes: new Map(),
    snapshots: new Map(),
    canPin: phone.apiLevel >= 26,
    failedButtons: [],
    nowPlaying: SAMPLE_TRACK,
    recentAppIds: [],
    onRedraw: redraws.subscribe,
    addWidget(size) {
      const widgetId = ++lastWidgetId;
      widgets.sizes.set(widgetId, size);
      setBindings([...widgets.bindings, { widgetId, configId: null }]);
      return widgetId;
    },
    removeWidget: widgetId => setBindings(listOtherBindings(widgetId)),
    async publishSnapshot(configId, snapshot) {
      widgets.snapshots.set(configId, snapshot);
      redraws.emit();
    },
    async retainSnapshots(configIds) {
      [...widgets.snapshots.keys()]
        .filter(configId => configId !== null && !configIds.includes(configId))
        .forEach(configId => widgets.snapshots.delete(configId));
      redraws.emit();
    },
    async publishRecentApps({ launches }) {
      widgets.recentAppIds = launches.map(({ appId }) => appId);
      redraws.emit();
    },
    readLiveState: async () => ({
      nowPlaying: phone.grantedPermissions.has('notificationListener')
        ? widgets.nowPlaying
        : null,
      recentAppIds: widgets.recentAppIds,
      wallpaperPalettes:
        phone.apiLevel >= 31 ? SAMPLE_WALLPAPER_PALETTES : null,
    }),
    listBindings: async () => widgets.bindings,
    onBindingsChange: bindingChanges.subscribe,
    bindWidget: async (widgetId, configId) =>
      setBindings([...listOtherBindings(widgetId), { widgetId, configId }]),
    async requestPin(configId, size) {
      if (widgets.canPin) {
        await widgets.bindWidget(widgets.addWidget(size), configId);
      }
      return widgets.canPin;
    },
    listFailedButtons: async () => widgets.failedButtons,
    clearAppLaunches() {
      widgets.recentAppIds = [];
    },
  };
  return widgets;
}
