import * as v from 'valibot';
import { ENGINE_IDS } from '../../constants/engines';
import { LOCAL_SOURCE_IDS, type AppSettings } from '../../types/settings';
import { engineIdSchema, prefixSchema, themeModeSchema } from '../schemas';
import { FALLBACK_SETTINGS } from '../settingsSlice';

export interface ParsedRecord<Value> {
  /** The valid part of the record. */
  value: Value;
  isCorrupt: boolean;
}

/** Returns null, which no record's schema accepts, for malformed `text`. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Accepts the record as a whole or not at all. */
export function parseValue<Value>(
  text: string,
  schema: v.GenericSchema<unknown, Value>,
): ParsedRecord<Value | null> {
  const { success, output } = v.safeParse(schema, parseJson(text));
  return { value: success ? output : null, isCorrupt: !success };
}

/** Keeps the valid items of an array. */
export function parseList<Item>(
  text: string,
  itemSchema: v.GenericSchema<Item>,
): ParsedRecord<Item[]> {
  const items = parseJson(text);
  if (!Array.isArray(items)) {
    return { value: [], isCorrupt: true };
  }
  const value = items.filter(item => v.is(itemSchema, item));
  return { value, isCorrupt: value.length < items.length };
}

function hasUniqueValues(record: Record<string, string>): boolean {
  const values = Object.values(record);
  return new Set(values).size === values.length;
}

/** Keeps the valid settings, down to a single prefix or source switch. */
export function parseSettings(text: string): ParsedRecord<AppSettings> {
  let isCorrupt = false;

  /** A missing field is not corrupt: a later release can add a setting. */
  function withFallback<Value>(
    schema: v.GenericSchema<unknown, Value>,
    fallback: Value,
  ): v.GenericSchema<unknown, Value> {
    return v.fallback(schema, dataset => {
      isCorrupt ||= dataset?.value !== undefined;
      return fallback;
    });
  }

  function createRecordSchema<Key extends string, Value>(
    keys: readonly Key[],
    valueSchema: v.GenericSchema<Value>,
    fallback: Record<Key, Value>,
  ): v.GenericSchema<unknown, Record<Key, Value>> {
    const entries: v.ObjectEntries = Object.fromEntries(
      keys.map(key => [key, withFallback(valueSchema, fallback[key])]),
    );
    const schema: v.GenericSchema = v.object(entries);
    return schema as v.GenericSchema<unknown, Record<Key, Value>>;
  }

  const settingsSchema = v.object({
    defaultEngineId: withFallback(
      engineIdSchema,
      FALLBACK_SETTINGS.defaultEngineId,
    ),
    suggestionsEnabled: withFallback(
      v.boolean(),
      FALLBACK_SETTINGS.suggestionsEnabled,
    ),
    historyEnabled: withFallback(v.boolean(), FALLBACK_SETTINGS.historyEnabled),
    appTheme: withFallback(themeModeSchema, FALLBACK_SETTINGS.appTheme),
    enginePrefixes: withFallback(
      v.pipe(
        createRecordSchema(
          ENGINE_IDS,
          prefixSchema,
          FALLBACK_SETTINGS.enginePrefixes,
        ),
        v.check(prefixes => hasUniqueValues(prefixes)),
      ),
      FALLBACK_SETTINGS.enginePrefixes,
    ),
    enabledSources: withFallback(
      createRecordSchema(
        LOCAL_SOURCE_IDS,
        v.boolean(),
        FALLBACK_SETTINGS.enabledSources,
      ),
      FALLBACK_SETTINGS.enabledSources,
    ),
    hiddenAppIds: withFallback(
      v.array(v.string()),
      FALLBACK_SETTINGS.hiddenAppIds,
    ),
    contactsPromptDismissed: withFallback(
      v.boolean(),
      FALLBACK_SETTINGS.contactsPromptDismissed,
    ),
  });

  const settings = parseJson(text);
  // `v.object` also accepts an array.
  if (Array.isArray(settings)) {
    return { value: FALLBACK_SETTINGS, isCorrupt: true };
  }
  const value = v.parse(
    withFallback(settingsSchema, FALLBACK_SETTINGS),
    settings,
  );
  return { value, isCorrupt };
}
