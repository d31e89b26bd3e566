import * as v from 'valibot';
import { BUTTON_KEYS } from '../constants/buttons';
import { ENGINE_IDS } from '../constants/engines';
import {
  MAX_BLUR,
  MAX_BUTTON_COUNT,
  MAX_CONFIG_NAME_LENGTH,
  MAX_CORNER_RADIUS,
  MAX_TRANSPARENCY,
} from '../constants/limits';
import { THEME_MODES } from '../types/settings';
import { WIDGET_SIZES, WIDGET_STYLES } from '../types/widget';
import { isHexColor } from '../widget/hexColor';

export const MAX_PREFIX_LENGTH = 8;

const idSchema = v.pipe(v.string(), v.nonEmpty());
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const engineIdSchema = v.picklist(ENGINE_IDS);
export const themeModeSchema = v.picklist(THEME_MODES);

/** Rounds a number and clamps it to the range from 0 to `maxValue`. */
function createRangeSchema(maxValue: number): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.transform(Math.round),
    v.toMinValue(0),
    v.toMaxValue(maxValue),
  );
}

const buttonSlotSchema = v.object({
  id: idSchema,
  type: v.picklist(BUTTON_KEYS),
  param: v.nullable(v.string()),
  paramLabel: v.nullable(v.string()),
});

/** Accepts any name, so that a name alone never quarantines a config. */
export const storedConfigSchema = v.object({
  id: idSchema,
  name: v.string(),
  size: v.picklist(WIDGET_SIZES),
  style: v.picklist(WIDGET_STYLES),
  colorHex: v.pipe(v.string(), v.check(isHexColor)),
  autoColor: v.boolean(),
  transparency: createRangeSchema(MAX_TRANSPARENCY),
  blur: createRangeSchema(MAX_BLUR),
  cornerRadius: createRangeSchema(MAX_CORNER_RADIUS),
  themeMode: themeModeSchema,
  dynamicColor: v.boolean(),
  engineId: engineIdSchema,
  showRecentApps: v.boolean(),
  showNowPlaying: v.boolean(),
  buttons: v.pipe(v.array(buttonSlotSchema), v.maxLength(MAX_BUTTON_COUNT)),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** What the editor may save. Parsing trims the name and clamps the sliders. */
export const widgetConfigSchema = v.object({
  ...storedConfigSchema.entries,
  name: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(),
    v.maxLength(MAX_CONFIG_NAME_LENGTH),
  ),
});

export const historyEntrySchema = v.object({
  id: idSchema,
  query: v.string(),
  engineId: engineIdSchema,
  at: timestampSchema,
});

export const recentUseSchema = v.object({
  sourceId: v.picklist(['apps', 'contacts', 'settings']),
  itemId: idSchema,
  query: v.string(),
  at: timestampSchema,
});

export const prefixSchema = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.regex(/^[a-z0-9]*$/),
  v.maxLength(MAX_PREFIX_LENGTH),
);
