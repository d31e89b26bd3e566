import * as v from 'valibot';
import type { WidgetConfig } from '../../types/widget';
import type { RootState } from '../createStore';
import {
  RECORD_KINDS,
  type RecordKind,
  type StoredData,
} from '../persistenceSlice';
import {
  historyEntrySchema,
  recentUseSchema,
  storedConfigSchema,
} from '../schemas';
import { DEFAULT_SETTINGS } from '../settingsSlice';
import {
  parseList,
  parseSettings,
  parseValue,
  type ParsedRecord,
} from './parseRecords';
import {
  CONFIG_KEY_PREFIX,
  CORRUPTION_NOTICE_KEY,
  getQuarantinePrefix,
  HISTORY_KEY,
  QUARANTINE_KEY_PREFIX,
  RECENT_USE_KEY,
  SCHEMA_VERSION,
  SETTINGS_KEY,
  VERSION_KEY,
  type StorageEntries,
} from './storageKeys';

/** Every entry that storage must hold for `state`. */
export function serializeState(state: RootState): StorageEntries {
  const { configs, history, persistence, recentUse, settings } = state;
  const entries: StorageEntries = {
    ...persistence.quarantine,
    [VERSION_KEY]: String(SCHEMA_VERSION),
    [SETTINGS_KEY]: JSON.stringify(settings),
    [HISTORY_KEY]: JSON.stringify(history),
    [RECENT_USE_KEY]: JSON.stringify(recentUse),
  };
  for (const config of configs) {
    entries[CONFIG_KEY_PREFIX + config.id] = JSON.stringify(config);
  }
  if (persistence.corruptKinds.length > 0) {
    entries[CORRUPTION_NOTICE_KEY] = JSON.stringify(persistence.corruptKinds);
  }
  return entries;
}

function compareNewestFirst(first: WidgetConfig, second: WidgetConfig): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/** Validates each record, and copies the text of a corrupt one to the quarantine. */
export function parseEntries(entries: StorageEntries): StoredData {
  const listKeys = (prefix: string): string[] =>
    Object.keys(entries).filter(key => key.startsWith(prefix));
  const quarantine = Object.fromEntries(
    listKeys(QUARANTINE_KEY_PREFIX).map(key => [key, entries[key]]),
  );
  const corruptKinds = new Set(
    parseList(entries[CORRUPTION_NOTICE_KEY] ?? '[]', v.picklist(RECORD_KINDS))
      .value,
  );

  function parseRecord<Value>(
    key: string,
    kind: RecordKind,
    parse: (text: string) => ParsedRecord<Value>,
  ): Value | null {
    if (!(key in entries)) {
      return null;
    }
    const { value, isCorrupt } = parse(entries[key]);
    if (isCorrupt) {
      quarantine[getQuarantinePrefix(key) + Date.now()] = entries[key];
      corruptKinds.add(kind);
    }
    return value;
  }

  const configs = listKeys(CONFIG_KEY_PREFIX)
    .map(key =>
      parseRecord(key, 'widget', text => parseValue(text, storedConfigSchema)),
    )
    .filter(config => config !== null)
    .sort(compareNewestFirst);
  const history = parseRecord(HISTORY_KEY, 'history', text =>
    parseList(text, historyEntrySchema),
  );
  const recentUse = parseRecord(RECENT_USE_KEY, 'history', text =>
    parseList(text, recentUseSchema),
  );
  const settings = parseRecord(SETTINGS_KEY, 'settings', parseSettings);

  return {
    slices: {
      configs,
      history: history ?? [],
      recentUse: recentUse ?? [],
      settings: settings ?? DEFAULT_SETTINGS,
    },
    quarantine,
    corruptKinds: [...corruptKinds],
  };
}
