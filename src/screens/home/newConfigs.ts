import { MAX_CONFIG_NAME_LENGTH } from '../../constants/limits';
import { TEMPLATES, type TemplateId } from '../../constants/templates';
import { i18n } from '../../locales/i18n';
import type { RootState } from '../../store/createStore';
import type { WidgetConfig } from '../../types/widget';
import {
  createButtonSlot,
  createWidgetConfig,
} from '../../widget/createWidgetConfig';

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** `name` + `suffix`, numbered and shortened until it is unique and fits the limit. */
function createUniqueName(
  { configs }: RootState,
  name: string,
  suffix = '',
): string {
  const usedNames = new Set(configs.map(config => config.name));
  for (let number = 1; ; number++) {
    const ending = number === 1 ? suffix : `${suffix} ${number}`;
    const candidate =
      name
        .slice(0, MAX_CONFIG_NAME_LENGTH - ending.length)
        .replace(TRAILING_HIGH_SURROGATE, '') + ending;
    if (!usedNames.has(candidate)) {
      return candidate;
    }
  }
}

/** An unsaved copy of `templateId`, or of the default bar, with the default engine. */
export function createNewConfig(
  state: RootState,
  templateId?: TemplateId,
): WidgetConfig {
  const engineId = state.settings.defaultEngineId;
  if (!templateId) {
    const name = createUniqueName(state, i18n.t('widget.defaultName'));
    return createWidgetConfig({ name, engineId });
  }
  const { config, buttonKeys } = TEMPLATES[templateId];
  return createWidgetConfig({
    ...config,
    name: createUniqueName(state, i18n.t(`templates.${templateId}.name`)),
    engineId,
    buttons: buttonKeys.map(key => createButtonSlot(key)),
  });
}

export function duplicateConfig(
  state: RootState,
  config: WidgetConfig,
): WidgetConfig {
  const { id, createdAt, updatedAt } = createWidgetConfig();
  return {
    ...config,
    id,
    createdAt,
    updatedAt,
    name: createUniqueName(state, config.name, ` ${i18n.t('home.copySuffix')}`),
    buttons: config.buttons.map(({ type, param, paramLabel }) =>
      createButtonSlot(type, param, paramLabel),
    ),
  };
}
