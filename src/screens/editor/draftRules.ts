import { safeParse } from 'valibot';
import { widgetConfigSchema } from '../../store/schemas';
import type { WidgetConfig, WidgetStyle } from '../../types/widget';
import { normalizeHexColor } from '../../widget/hexColor';
import type { Draft } from './draftStore';

const EXPLAINED_FIELDS = ['name', 'colorHex', 'buttons'] as const;

const STYLE_TRANSPARENCY: Record<WidgetStyle, number> = {
  material: 0,
  lumen: 25,
};

type DraftValidation =
  | { config: WidgetConfig }
  | { invalidField: (typeof EXPLAINED_FIELDS)[number] | 'other' };

/** An empty field is valid: it keeps the current colour. */
export function isHexTextValid(hexText: string | null): boolean {
  return !hexText?.trim() || normalizeHexColor(hexText) !== null;
}

/** Selects `colorHex`, or the automatic colour when it is null. */
export function createColorChanges(colorHex: string | null): Partial<Draft> {
  return {
    ...(colorHex && { colorHex }),
    autoColor: colorHex === null,
    dynamicColor: false,
    hexText: null,
  };
}

/** Selects `style` with its usual transparency, unless the user has set another. */
export function createStyleChanges(
  draft: Draft,
  style: WidgetStyle,
): Partial<Draft> {
  return draft.transparency === STYLE_TRANSPARENCY[draft.style]
    ? { style, transparency: STYLE_TRANSPARENCY[style] }
    : { style };
}

function findChanges(
  initialConfig: WidgetConfig,
  draft: Draft,
): Partial<WidgetConfig> {
  const fields = Object.keys(initialConfig) as (keyof WidgetConfig)[];
  return Object.fromEntries(
    fields
      .filter(
        field =>
          JSON.stringify(draft[field]) !== JSON.stringify(initialConfig[field]),
      )
      .map(field => [field, draft[field]]),
  );
}

export function hasChanges(initialConfig: WidgetConfig, draft: Draft): boolean {
  return Object.keys(findChanges(initialConfig, draft)).length > 0;
}

/**
 * Applies only the edited fields to `storedConfig`, whose engine Search can
 * change while the editor is open.
 */
export function validateDraft(
  initialConfig: WidgetConfig,
  draft: Draft,
  storedConfig: WidgetConfig = initialConfig,
): DraftValidation {
  if (!isHexTextValid(draft.hexText)) {
    return { invalidField: 'colorHex' };
  }
  const result = safeParse(widgetConfigSchema, {
    ...storedConfig,
    ...findChanges(initialConfig, draft),
    updatedAt: new Date().toISOString(),
  });
  if (result.success) {
    return { config: result.output };
  }
  const issueField = result.issues[0].path?.[0].key;
  return {
    invalidField:
      EXPLAINED_FIELDS.find(field => field === issueField) ?? 'other',
  };
}
