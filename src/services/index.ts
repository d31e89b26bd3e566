import type { ComponentType } from 'react';
import type { AdSlotProps } from './ads';
import type { AppsService } from './apps';
import type { ContactsService } from './contacts';
import type { DeviceService } from './device';
import type { FileSystemService } from './fileSystem';
import type { IntentsService } from './intents';
import type { PermissionsService } from './permissions';
import type { PrivateBrowsingService } from './privateBrowsing';
import type { QrCameraProps } from './qrCamera';
import type { RecorderService } from './recorder';
import type { SearchWindowService } from './searchWindow';
import type { KeyValueStorage } from './storage';
import type { SuggestProviderFactory } from './suggestProvider';
import type { Analytics, CrashReporter } from './telemetry';
import type { TimerService } from './timer';
import type { BottomFadeProps, GradientProps } from './views';
import type { PrivateWebViewProps } from './webView';
import type { WidgetsService } from './widgets';

/** Every device capability. The entry point supplies the implementations. */
export interface Services {
  apps: AppsService;
  contacts: ContactsService;
  device: DeviceService;
  fileSystem: FileSystemService;
  intents: IntentsService;
  permissions: PermissionsService;
  privateBrowsing: PrivateBrowsingService;
  recorder: RecorderService;
  searchWindow: SearchWindowService;
  storage: KeyValueStorage;
  timer: TimerService;
  widgets: WidgetsService;
  createSuggestProvider: SuggestProviderFactory;
  /** Phone-only views. The web view and camera are lazy, so they need `Suspense`. */
  views: {
    BottomFade: ComponentType<BottomFadeProps>;
    Gradient: ComponentType<GradientProps>;
    PrivateWebView: ComponentType<PrivateWebViewProps>;
    QrCamera: ComponentType<QrCameraProps>;
  };
  AdSlot?: ComponentType<AdSlotProps>;
  analytics?: Analytics;
  crashReporter?: CrashReporter;
}
