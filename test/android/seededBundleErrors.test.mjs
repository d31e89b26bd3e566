// Runs each step of `npm run check:bundle` on a small faulty input.
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { findUnlinkedLibraries } from '../../scripts/checkBundle/autolinking.mjs';
import { compileBytecode } from '../../scripts/checkBundle/buildBundle.mjs';
import { openSearch } from '../../scripts/checkBundle/openSearch.mjs';
import {
  findDevelopmentModules,
  findSearchProblems,
} from '../../scripts/checkBundle/rules.mjs';
import { withTemporaryDirectory } from '../../scripts/support/withTemporaryDirectory.mjs';

const RENDER_FIELD = `nativeFabricUIManager.completeRoot(1, [
  nativeFabricUIManager.createNode(2, 'AndroidTextInput'),
]);`;

/** Opens a bundle that defines `modulePath` as module 1 and runs `rootCode`. */
async function checkSampleBundle(modulePath, rootCode) {
  const code = `
    const factories = [];
    __d = (factory, id) => { factories[id] = factory; };
    const __r = id => factories[id]();
    __d(() => {}, 1);
    RN$AppRegistry = { runApplication() { ${rootCode} } };`;
  return findSearchProblems(
    await openSearch({ code, modules: [{ id: 1, path: modulePath }] }),
  );
}

test('accepts a navigator that is bundled but never evaluated', async () => {
  assert.deepEqual(
    await checkSampleBundle('src/navigation/routes.ts', RENDER_FIELD),
    [],
  );
});

for (const [category, modulePath] of Object.entries({
  navigator: 'node_modules/@react-navigation/native/lib/module/index.js',
  camera: 'node_modules/react-native-vision-camera/src/index.ts',
  'web view': 'node_modules/react-native-webview/index.js',
  sound: 'node_modules/react-native-nitro-sound/lib/module/index.js',
  editor: 'src/screens/editor/EditorScreen.tsx',
  'unused Paper': 'node_modules/react-native-paper/lib/module/index.js',
})) {
  test(`rejects ${category} code that a timer evaluates after rendering`, async () => {
    const problems = await checkSampleBundle(
      modulePath,
      `${RENDER_FIELD} setTimeout(() => __r(1), 500);`,
    );

    assert.ok(
      problems.includes(`${category} code was evaluated: ${modulePath}`),
    );
  });
}

test('rejects a root that renders no search field', async () => {
  const [problem] = await checkSampleBundle('index.js', '');

  assert.match(problem, /no AndroidTextInput/);
});

test('rejects an error that reaches the exceptions manager', async () => {
  const problems = await checkSampleBundle(
    'index.js',
    `${RENDER_FIELD} nativeModuleProxy.ExceptionsManager.reportException({ message: 'Seeded' });`,
  );

  assert.deepEqual(problems, ['Seeded']);
});

test('rejects dev/ and test/ modules in the bundle', () => {
  const modules = [
    'src/runtime.ts',
    'dev/fakes/apps.ts',
    'test/support/render.tsx',
  ].map(modulePath => ({ path: modulePath }));

  assert.deepEqual(findDevelopmentModules(modules), [
    'dev/fakes/apps.ts',
    'test/support/render.tsx',
  ]);
});

test('rejects a native library that is not autolinked', () => {
  const autolinking = {
    'react-native-webview': { platforms: { android: null } },
  };

  assert.deepEqual(
    findUnlinkedLibraries(['react', 'react-native-webview'], autolinking),
    ['react-native-webview'],
  );
});

test('rejects a bundle that hermesc cannot compile', () =>
  withTemporaryDirectory(directory => {
    const bundlePath = path.join(directory, 'index.android.bundle');
    writeFileSync(bundlePath, 'import.meta.url;');

    assert.throws(() => compileBytecode(bundlePath), /import\.meta/);
  }));
