import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startPreview } from './preview.mjs';

const CONTROL_ROLE =
  /^(button|checkbox|link|radio|searchbox|slider|switch|tab|textbox)$/;
/** An icon glyph is a private-use character, which this does not match. */
const READABLE_TEXT = /[\p{L}\p{N}]/u;

/** The preview switches of each screen, then the `[role, name]` controls that open it. */
const SCREENS = {
  Home: ['start=app'],
  'empty Home': ['start=app&fresh'],
  Templates: ['start=app', ['tab', 'Templates']],
  Settings: ['start=app&fresh', ['tab', 'Settings']],
  'engine sheet': [
    'start=app',
    ['tab', 'Settings'],
    ['button', 'Default engine'],
  ],
  'Widget Editor': [
    'start=app',
    ['button', 'Edit Commute'],
    ['button', 'Mix a colour'],
  ],
  'Button Picker': [
    'start=app',
    ['button', 'New widget'],
    ['button', 'Buttons'],
  ],
  Search: ['start=search'],
  Calculator: ['start=calculator'],
  Timer: ['start=timer'],
  'Voice Recorder': ['start=voiceRecorder'],
  'QR Scanner': ['start=qrScanner'],
};

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview.stop());

/** The roles and names that Chromium computes for a screen reader. */
async function listControls(page) {
  const session = await page.context().newCDPSession(page);
  const { nodes } = await session.send('Accessibility.getFullAXTree');
  return nodes
    .filter(node => !node.ignored && CONTROL_ROLE.test(node.role?.value))
    .map(node => ({ role: node.role.value, name: node.name?.value ?? '' }));
}

for (const [screenName, [query, ...steps]] of Object.entries(SCREENS)) {
  test(`every control of ${screenName} has an accessible name`, async () => {
    const page = await preview.openPage(query);
    for (const [role, name] of steps) {
      await page.getByRole(role, { name }).click();
    }
    // A tool screen shows only Back while it loads.
    await page
      .getByRole('button')
      .or(page.getByRole('switch'))
      .or(page.getByRole('radio'))
      .nth(1)
      .waitFor();

    const controls = await listControls(page);
    assert.ok(controls.length > 1);
    assert.deepEqual(
      controls.filter(({ name }) => !READABLE_TEXT.test(name)),
      [],
    );
    await page.close();
  });
}
