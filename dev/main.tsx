import { format } from 'date-fns/format';
import { createRoot } from 'react-dom/client';
import { createRuntime } from '../src/runtime';
import { waitUntilLoaded } from '../src/store/waitUntilLoaded';
import { emulateFontScale } from './emulateFontScale';
import { createFakeServices } from './fakes/createFakeServices';
import { NO_OP_PROVIDERS } from './fakes/providers';
import { PhoneScreen } from './PhoneScreen';
import { parsePreviewOptions } from './previewOptions';
import { seedSearches } from './sample/searches';
import { seedWidgets } from './sample/widgets';

async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(location.search);
  document.body.dataset.time = format(new Date(), 'HH:mm');
  if (options.fontScale !== 1) {
    emulateFontScale(options.fontScale);
  }
  const services = createFakeServices(options);
  if (options.hasProviders) {
    Object.assign(services, NO_OP_PROVIDERS);
  }
  const runtime = createRuntime(services);
  await waitUntilLoaded(runtime.store);

  if (!options.isFreshInstall) {
    seedSearches(runtime);
    await seedWidgets(runtime);
  }
  if (options.start !== 'launcher' && options.start !== 'app') {
    services.searchWindow.launch({ route: options.start });
  }

  // The control panel, browser flows and screenshots drive the fakes through this.
  Object.assign(window, { perch: { services, runtime } });
  window.parent.postMessage('phoneReady', location.origin);
  createRoot(document.getElementById('root')!).render(
    <PhoneScreen
      runtime={runtime}
      services={services}
      startsInApp={options.start === 'app'}
    />,
  );
}

startPreview();
