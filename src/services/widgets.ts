import type { ButtonKey } from '../constants/buttons';
import type { Unsubscribe } from '../types/subscription';
import type { WidgetBinding, WidgetSize } from '../types/widget';

export interface WidgetsService {
  listBindings(): Promise<WidgetBinding[]>;
  /** Fires when a widget is pinned, removed or bound to another config. */
  onBindingsChange(listener: () => void): Unsubscribe;
  bindWidget(widgetId: number, configId: string): Promise<void>;
  /** Shows the launcher's pin dialog. Resolves false when the launcher cannot pin. */
  requestPin(configId: string, size: WidgetSize): Promise<boolean>;
  /** Buttons whose system action failed since the permissions last changed. */
  listFailedButtons(): Promise<ButtonKey[]>;
  /** Forgets the apps that were launched from a widget. */
  clearAppLaunches(): void;
}
