import type { Services } from '../../src/services';
import { SAMPLE_APPS } from '../sample/apps';
import { SAMPLE_CONTACTS } from '../sample/contacts';
import { createFakeApps, type FakeApps } from './apps';
import { createFakeBrowser, type FakeBrowser } from './browser';
import { createFakeContacts, type FakeContacts } from './contacts';
import { createFakeDevice, type FakeDevice } from './device';
import { createFakeFileSystem, type FakeFileSystem } from './fileSystem';
import { createFakeIntents, type FakeIntents } from './intents';
import { createFakePermissions } from './permissions';
import { createFakePhone, type FakePhone, type PhoneOptions } from './phone';
import { createFakeCamera, type FakeCamera } from './qrCamera';
import { createFakeRecorder, type FakeRecorder } from './recorder';
import { createFakeSearchWindow, type FakeSearchWindow } from './searchWindow';
import { createFakeStorage, type FakeStorage } from './storage';
import { createFakeSuggestServer, type FakeSuggestServer } from './suggestions';
import { createFakeTimer } from './timer';
import { FakeBottomFade, FakeGradient } from './views';
import { createFakeWidgets, type FakeWidgets } from './widgets';

export interface FakeServices extends Services {
  phone: FakePhone;
  camera: FakeCamera;
  suggestServer: FakeSuggestServer;
  apps: FakeApps;
  contacts: FakeContacts;
  device: FakeDevice;
  fileSystem: FakeFileSystem;
  intents: FakeIntents;
  privateBrowsing: FakeBrowser;
  recorder: FakeRecorder;
  searchWindow: FakeSearchWindow;
  storage: FakeStorage;
  widgets: FakeWidgets;
}

export function createFakeServices(options: PhoneOptions = {}): FakeServices {
  const phone = createFakePhone(options);
  const browser = createFakeBrowser(phone);
  const camera = createFakeCamera(phone);
  const suggestServer = createFakeSuggestServer();
  return {
    phone,
    camera,
    suggestServer,
    apps: createFakeApps(phone, SAMPLE_APPS),
    contacts: createFakeContacts(phone, SAMPLE_CONTACTS),
    device: createFakeDevice(phone),
    fileSystem: createFakeFileSystem(phone),
    intents: createFakeIntents(phone),
    permissions: createFakePermissions(phone),
    privateBrowsing: browser,
    recorder: createFakeRecorder(phone),
    searchWindow: createFakeSearchWindow(phone),
    storage: createFakeStorage(),
    timer: createFakeTimer(),
    widgets: createFakeWidgets(phone),
    createSuggestProvider: suggestServer.createProvider,
    views: {
      BottomFade: FakeBottomFade,
      Gradient: FakeGradient,
      PrivateWebView: browser.PrivateWebView,
      QrCamera: camera.QrCamera,
    },
  };
}
