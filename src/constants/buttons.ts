import type { IconName } from '../types/icon';
import type { PermissionId } from '../types/permission';

export const BUTTON_CATEGORIES = [
  'search',
  'navigation',
  'capture',
  'media',
  'utilities',
  'device',
] as const;
export type ButtonCategory = (typeof BUTTON_CATEGORIES)[number];

export type ButtonParameter =
  'urlOrQuery' | 'optionalUrlOrQuery' | 'phoneNumber' | 'app';

export interface ButtonType {
  category: ButtonCategory;
  icon: IconName;
  /** Replaces `icon` while the state that the button toggles is on. */
  activeIcon?: IconName;
  requiredPermission?: PermissionId;
  /** Omitted when the button works on every supported API level. */
  minApi?: number;
  parameter?: ButtonParameter;
}

const catalog = {
  voiceSearch: { category: 'search', icon: 'mic' },
  privateSearch: { category: 'search', icon: 'venetian-mask' },
  switchEngine: { category: 'search', icon: 'arrow-left-right' },
  appSearch: { category: 'search', icon: 'layout-grid' },
  imageLens: { category: 'search', icon: 'scan-search' },
  contactSearch: {
    category: 'search',
    icon: 'user-round-search',
    requiredPermission: 'contacts',
  },
  fileSearch: {
    category: 'search',
    icon: 'file-search',
    requiredPermission: 'allFiles',
  },
  urlOrQuery: { category: 'search', icon: 'link', parameter: 'urlOrQuery' },
  pasteAndGo: {
    category: 'search',
    icon: 'clipboard-paste',
    parameter: 'optionalUrlOrQuery',
  },
  openRecents: {
    category: 'navigation',
    icon: 'gallery-horizontal-end',
    requiredPermission: 'accessibility',
  },
  openNotifications: {
    category: 'navigation',
    icon: 'bell',
    requiredPermission: 'accessibility',
  },
  openQuickSettings: {
    category: 'navigation',
    icon: 'sliders-horizontal',
    requiredPermission: 'accessibility',
  },
  discoverFeed: { category: 'navigation', icon: 'newspaper' },
  speedDial: {
    category: 'navigation',
    icon: 'phone',
    parameter: 'phoneNumber',
  },
  launchApp: { category: 'navigation', icon: 'app-window', parameter: 'app' },
  screenshot: {
    category: 'capture',
    icon: 'fullscreen',
    requiredPermission: 'accessibility',
    minApi: 28,
  },
  screenRecordMic: {
    category: 'capture',
    icon: 'video',
    activeIcon: 'circle-stop',
    requiredPermission: 'microphone',
  },
  screenRecordInternal: {
    category: 'capture',
    icon: 'monitor-speaker',
    activeIcon: 'circle-stop',
    requiredPermission: 'microphone',
    minApi: 29,
  },
  voiceRecorder: {
    category: 'capture',
    icon: 'audio-lines',
    requiredPermission: 'microphone',
  },
  qrScanner: {
    category: 'capture',
    icon: 'scan-qr-code',
    requiredPermission: 'camera',
  },
  camera: { category: 'capture', icon: 'camera' },
  playPause: { category: 'media', icon: 'play', activeIcon: 'pause' },
  skipNext: { category: 'media', icon: 'skip-forward' },
  skipPrevious: { category: 'media', icon: 'skip-back' },
  switchMediaApp: {
    category: 'media',
    icon: 'list-music',
    requiredPermission: 'notificationListener',
  },
  openPlayer: {
    category: 'media',
    icon: 'music',
    requiredPermission: 'notificationListener',
  },
  calculator: { category: 'utilities', icon: 'calculator' },
  translate: { category: 'utilities', icon: 'languages' },
  weather: { category: 'utilities', icon: 'cloud-sun' },
  timer: {
    category: 'utilities',
    icon: 'timer',
    requiredPermission: 'notifications',
  },
  flashlight: { category: 'device', icon: 'flashlight' },
  lockScreen: {
    category: 'device',
    icon: 'lock',
    requiredPermission: 'accessibility',
    minApi: 28,
  },
  powerMenu: {
    category: 'device',
    icon: 'power',
    requiredPermission: 'accessibility',
  },
  ringMode: {
    category: 'device',
    icon: 'bell-ring',
    activeIcon: 'bell-off',
    requiredPermission: 'doNotDisturb',
  },
  doNotDisturb: {
    category: 'device',
    icon: 'moon',
    requiredPermission: 'doNotDisturb',
  },
  increaseBrightness: {
    category: 'device',
    icon: 'sun',
    requiredPermission: 'writeSettings',
  },
  decreaseBrightness: {
    category: 'device',
    icon: 'sun-dim',
    requiredPermission: 'writeSettings',
  },
  autoRotate: {
    category: 'device',
    icon: 'rotate-cw',
    requiredPermission: 'writeSettings',
  },
  screenTimeout: {
    category: 'device',
    icon: 'hourglass',
    requiredPermission: 'writeSettings',
  },
} satisfies Record<string, ButtonType>;

/** Stored in configs and dispatched by Kotlin, so a key must never be renamed. */
export type ButtonKey = keyof typeof catalog;

export const BUTTONS: Record<ButtonKey, ButtonType> = catalog;
export const BUTTON_KEYS = Object.keys(catalog) as ButtonKey[];

export function isScreenRecordButton(key: string): boolean {
  return key === 'screenRecordMic' || key === 'screenRecordInternal';
}
