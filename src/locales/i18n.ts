import { createInstance } from 'i18next';
import answers from './en/answers.json';
import browser from './en/browser.json';
import buttons from './en/buttons.json';
import calculator from './en/calculator.json';
import common from './en/common.json';
import editor from './en/editor.json';
import home from './en/home.json';
import permissions from './en/permissions.json';
import picker from './en/picker.json';
import recorder from './en/recorder.json';
import scanner from './en/scanner.json';
import search from './en/search.json';
import settings from './en/settings.json';
import settingsPages from './en/settingsPages.json';
import storage from './en/storage.json';
import templates from './en/templates.json';
import timer from './en/timer.json';
import widget from './en/widget.json';

const translation = {
  answers,
  browser,
  buttons,
  calculator,
  common,
  editor,
  home,
  permissions,
  picker,
  recorder,
  scanner,
  search,
  settings,
  settingsPages,
  storage,
  templates,
  timer,
  widget,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Strings are rendered as text, never as HTML.
  interpolation: { escapeValue: false },
});
