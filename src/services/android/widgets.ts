import type { ButtonKey } from '../../constants/buttons';
import NativePerchWidgets from '../../specs/NativePerchWidgets';
import type { WidgetsService } from '../widgets';
import { toUnsubscribe } from './toUnsubscribe';

export const androidWidgets: WidgetsService = {
  publishSnapshot: (configId, snapshot) =>
    NativePerchWidgets.publishSnapshot(configId, JSON.stringify(snapshot)),
  retainSnapshots: configIds => NativePerchWidgets.retainSnapshots(configIds),
  publishRecentApps: recentApps =>
    NativePerchWidgets.publishRecentApps(JSON.stringify(recentApps)),
  readLiveState: () => NativePerchWidgets.readLiveState(),
  onRedraw: listener => toUnsubscribe(NativePerchWidgets.onRedraw(listener)),
  listBindings: () => NativePerchWidgets.listBindings(),
  onBindingsChange: listener =>
    toUnsubscribe(NativePerchWidgets.onBindingsChange(listener)),
  bindWidget: (widgetId, configId) =>
    NativePerchWidgets.bindWidget(widgetId, configId),
  requestPin: (configId, size) => NativePerchWidgets.requestPin(configId, size),
  listFailedButtons: () =>
    NativePerchWidgets.listFailedButtons() as Promise<ButtonKey[]>,
  clearAppLaunches: () => NativePerchWidgets.clearAppLaunches(),
};
