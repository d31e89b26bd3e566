import type { PermissionId } from './permission';

export type ToolRoute = 'calculator' | 'qrScanner' | 'timer' | 'voiceRecorder';

export type LaunchRoute =
  | ToolRoute
  | 'search'
  | 'privateSearch'
  | 'voiceSearch'
  | 'appSearch'
  | 'contactSearch'
  | 'fileSearch'
  | 'switchEngine'
  | 'pasteAndGo'
  | 'permission'
  | 'chooseWidgetConfig';

/** The intent that opened SearchActivity. Mirrors `SearchLaunch` in Kotlin. */
export interface LaunchRequest {
  /** Increases with each intent, so that a repeated request resets the screen. */
  id: number;
  route: LaunchRoute;
  /** The widget that was tapped, or null. */
  widgetId: number | null;
  /** Untrusted text from the clipboard or another app; empty when there is none. */
  text: string;
  /** The permission to explain when `route` is `permission`. */
  permission: PermissionId | null;
}
