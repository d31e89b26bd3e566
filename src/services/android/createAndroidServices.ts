import { lazy } from 'react';
import type { Services } from '..';
import { createHttpSuggestProvider } from '../httpSuggestProvider';
import { androidApps } from './apps';
import { BottomFade } from './BottomFade';
import { androidContacts } from './contacts';
import { androidDevice } from './device';
import { androidFileSystem } from './fileSystem';
import { Gradient } from './Gradient';
import { androidIntents } from './intents';
import { androidPermissions } from './permissions';
import { androidPrivateBrowsing } from './privateBrowsing';
import { androidRecorder } from './recorder';
import { androidSearchWindow } from './searchWindow';
import { androidStorage } from './storage';
import { androidTimer } from './timer';
import { androidWidgets } from './widgets';

/** The phone's services. No ad, analytics or crash-report provider is supplied. */
export function createAndroidServices(): Services {
  return {
    apps: androidApps,
    contacts: androidContacts,
    device: androidDevice,
    fileSystem: androidFileSystem,
    intents: androidIntents,
    permissions: androidPermissions,
    privateBrowsing: androidPrivateBrowsing,
    recorder: androidRecorder,
    searchWindow: androidSearchWindow,
    storage: androidStorage,
    timer: androidTimer,
    widgets: androidWidgets,
    createSuggestProvider: createHttpSuggestProvider,
    views: {
      // Not lazy: React delays the reveal of a suspended view by 300 ms.
      BottomFade,
      Gradient,
      PrivateWebView: lazy(() => import('./PrivateWebView')),
      QrCamera: lazy(() => import('./QrCamera')),
    },
  };
}
