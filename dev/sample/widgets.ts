import type { ButtonKey } from '../../src/constants/buttons';
import type { Runtime } from '../../src/runtime';
import { configSaved } from '../../src/store/configsSlice';
import type { WidgetConfig } from '../../src/types/widget';
import {
  createButtonSlot,
  createWidgetConfig,
} from '../../src/widget/createWidgetConfig';

function createConfig(
  overrides: Partial<WidgetConfig>,
  buttonKeys: ButtonKey[],
): WidgetConfig {
  const buttons = buttonKeys.map(key => createButtonSlot(key));
  return createWidgetConfig({ ...overrides, buttons });
}

/** Saves sample configs and pins one. */
export async function seedWidgets({ store, services }: Runtime): Promise<void> {
  const everyday = createConfig({ name: 'Everyday', size: '5x1' }, [
    'voiceSearch',
    'qrScanner',
    'calculator',
    'flashlight',
  ]);
  const commute = createConfig(
    {
      name: 'Commute',
      size: '5x2',
      style: 'lumen',
      autoColor: false,
      colorHex: '#0B0F1A',
      transparency: 28,
      blur: 12,
      showNowPlaying: true,
    },
    ['switchMediaApp', 'voiceSearch', 'skipPrevious', 'playPause', 'skipNext'],
  );
  const work = createConfig(
    {
      name: 'Work',
      size: '4x2',
      autoColor: false,
      colorHex: '#DCE9FF',
      engineId: 'google',
      showRecentApps: true,
    },
    ['fileSearch', 'timer'],
  );
  [work, commute, everyday].forEach(config =>
    store.dispatch(configSaved(config)),
  );
  await services.widgets.requestPin(everyday.id, everyday.size);
}
