import { parse } from 'valibot';
import { MAX_CONFIG_NAME_LENGTH } from '../../constants/limits';
import { TEMPLATE_IDS } from '../../constants/templates';
import { widgetConfigSchema } from '../../store/schemas';
import { DEFAULT_SETTINGS } from '../../store/settingsSlice';
import { createWidgetConfig } from '../../widget/createWidgetConfig';
import { createNewConfig, duplicateConfig } from './newConfigs';

function createState(...configs) {
  return { configs, settings: DEFAULT_SETTINGS };
}

test.each(TEMPLATE_IDS)('the %s template is a valid config', templateId => {
  const config = createNewConfig(createState(), templateId);
  expect(parse(widgetConfigSchema, config)).toEqual(config);
});

test('numbers a name that is already used', () => {
  const first = createNewConfig(createState(), 'focus');
  expect(createNewConfig(createState(first), 'focus').name).toBe(
    'Focus layout 2',
  );
});

test('a duplicate shares no id with its original', () => {
  const listIds = config => [config.id, ...config.buttons.map(({ id }) => id)];
  const original = createWidgetConfig();
  const duplicate = duplicateConfig(createState(original), original);
  const ids = [...listIds(original), ...listIds(duplicate)];
  expect(new Set(ids).size).toBe(ids.length);
});

test('a duplicate of the longest name fits the limit and splits no emoji', () => {
  const name = '🐦'.repeat(MAX_CONFIG_NAME_LENGTH / 2);
  const original = createWidgetConfig({ name });
  expect(duplicateConfig(createState(original), original).name).toBe(
    `${'🐦'.repeat(27)} copy`,
  );
});
