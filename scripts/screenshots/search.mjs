import { showKeyboard } from '../../test/browser/preview.mjs';

const SUGGESTION_DELAY_MS = 500;

function typeQuery(page, text) {
  return page.getByRole('searchbox').fill(text);
}

function pressButton(page, name, options) {
  return page.getByRole('button', { name }).first().click(options);
}

/** `before` changes the fakes ahead of typing, and `after` acts on the results. */
function createScene(name, text, { switches = '', before, after } = {}) {
  return {
    name,
    query: `start=search&${switches}`,
    async prepare(page) {
      await page.evaluate(before ?? (() => {}));
      await typeQuery(page, text);
      await page.waitForTimeout(SUGGESTION_DELAY_MS);
      await after?.(page);
    },
  };
}

function createRouteScene(name, switches) {
  return { name, query: switches };
}

export const scenes = [
  createScene('start', ''),
  createScene('results', 'cam'),
  createScene('first-run', '', { switches: 'fresh' }),
  createScene('denied-offline', 'cam', {
    switches: 'offline&deny=contacts,allFiles',
  }),
  createScene('keyboard', 'cam', { after: showKeyboard }),
  createScene('loading', 'weather', {
    before: () => {
      window.perch.services.suggestServer.latencyMs = 60_000;
    },
  }),
  createScene('many-matches', 'ma'),
  createScene('more', 'ma', {
    after: page => pressButton(page, 'More: Contacts'),
  }),
  createScene('keyword', 'dark mode'),
  createScene('prefix', '!g cats'),
  createScene('no-matches', 'qzx vvk'),
  createScene('arithmetic', '18% * 240'),
  createScene('sum-or-number', '950-1200'),
  createScene('sum-error', '1,250*4'),
  createScene('files', 'report'),
  createScene('files-indexing', 'report', {
    switches: 'deny=allFiles',
    before: () => {
      const { fileSystem, phone } = window.perch.services;
      fileSystem.readDelayMs = 150;
      phone.setPermission('allFiles', true);
    },
  }),
  createScene('source-failed', 'cam', {
    before: () => {
      const { contacts } = window.perch.services;
      contacts.listContacts = () => Promise.reject(new Error('No provider'));
      contacts.setContacts([]);
    },
  }),
  createScene('url', 'example.com/tides'),
  createScene('email', 'jo@example.com'),
  createScene('too-long', 'long '.repeat(500)),
  createScene('engines', '', {
    after: page => pressButton(page, /^Search engine/),
  }),
  createScene('app-actions', 'camp', {
    after: page => pressButton(page, 'CampSpot', { delay: 800 }),
  }),
  createScene('phone-choice', 'jo', {
    after: page => pressButton(page, 'Call Jo Campbell'),
  }),
  createScene('clear-history', '', {
    after: page => pressButton(page, 'Clear'),
  }),
  createScene('right-to-left', 'احمد'),
  createRouteScene('private', 'start=privateSearch'),
  createRouteScene('all-apps', 'start=appSearch'),
  createRouteScene('contacts-denied', 'start=contactSearch&deny=contacts'),
  createRouteScene('files-empty', 'start=fileSearch'),
  createRouteScene('switch-engine', 'start=switchEngine'),
];
