// Writes the widget's icons, shapes, tokens and default snapshot from src/.
// Usage: npm run generate [-- --check]. With --check it lists outdated files and writes nothing.
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { build } from 'esbuild';
import {
  buildFiles,
  GENERATED_NOTICE,
} from './androidResources/buildFiles.mjs';

const OUTPUT_DIRECTORY = 'android/app/src/main';
const SOURCE_MODULES = [
  'constants/buttons',
  'constants/engines',
  'constants/limits',
  'widget/breakpoints',
  'widget/buildWidgetSnapshot',
  'widget/metrics',
  'widget/palettes',
  'widget/snapshot',
];

/** Bundles the TypeScript modules, which Node cannot import, and merges their exports. */
async function importSource() {
  const { outputFiles } = await build({
    stdin: {
      contents: SOURCE_MODULES.map(name => `export * from './${name}';`).join(
        '',
      ),
      resolveDir: 'src',
    },
    bundle: true,
    format: 'esm',
    write: false,
  });
  return import(
    `data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`
  );
}

function readOutputFile(relativePath) {
  const filePath = path.join(OUTPUT_DIRECTORY, relativePath);
  return existsSync(filePath) ? readFileSync(filePath, 'utf8') : null;
}

function listObsoletePaths(files) {
  return readdirSync(path.join(OUTPUT_DIRECTORY, 'res/drawable'))
    .map(fileName => `res/drawable/${fileName}`)
    .filter(
      relativePath =>
        !files.has(relativePath) &&
        readOutputFile(relativePath).includes(GENERATED_NOTICE),
    );
}

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
const files = buildFiles(await importSource());
const outdatedPaths = [
  ...[...files.keys()].filter(
    relativePath => readOutputFile(relativePath) !== files.get(relativePath),
  ),
  ...listObsoletePaths(files),
];

for (const relativePath of outdatedPaths) {
  const filePath = path.join(OUTPUT_DIRECTORY, relativePath);
  if (values.check) {
    console.log(`${filePath} is outdated; run \`npm run generate\``);
    process.exitCode = 1;
  } else if (files.has(relativePath)) {
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, files.get(relativePath));
  } else {
    rmSync(filePath);
  }
}
