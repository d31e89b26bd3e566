export const SCHEMA_VERSION = 1;

export const VERSION_KEY = 'schemaVersion';
export const SETTINGS_KEY = 'settings';
export const HISTORY_KEY = 'history';
export const RECENT_USE_KEY = 'recentUse';
export const CORRUPTION_NOTICE_KEY = 'corruptionNotice';
export const CONFIG_KEY_PREFIX = 'configs/';
export const QUARANTINE_KEY_PREFIX = 'quarantine/';

const FIXED_KEYS = [
  VERSION_KEY,
  SETTINGS_KEY,
  HISTORY_KEY,
  RECENT_USE_KEY,
  CORRUPTION_NOTICE_KEY,
];

/** Raw text by storage key. */
export type StorageEntries = Record<string, string>;

/** False for other owners' keys, such as the file index's under `files/`. */
export function isStoreKey(key: string): boolean {
  return (
    FIXED_KEYS.includes(key) ||
    key.startsWith(CONFIG_KEY_PREFIX) ||
    key.startsWith(QUARANTINE_KEY_PREFIX)
  );
}

/** The start of every key that holds a quarantined copy of `key`. */
export function getQuarantinePrefix(key: string): string {
  return `${QUARANTINE_KEY_PREFIX}${key}/`;
}
