import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runToolOrThrow } from '../support/runTool.mjs';
import { REACT_NATIVE_CLI } from './autolinking.mjs';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
// `__d(factory,id,[dependencyIds]);`
const MODULE_DEFINITION = /^__d\([^]*?\},(\d+),\[[\w,]*\]\);$/gm;

/** Metro lists the prelude and polyfills, then the modules in bundle order. */
function listModules(code, sources) {
  const definitions = Array.from(code.matchAll(MODULE_DEFINITION));
  const entryIndex = sources.indexOf(path.resolve('index.js'));
  const modulePaths = sources.slice(entryIndex);
  if (modulePaths.length !== definitions.length) {
    throw new Error(
      `The bundle defines ${definitions.length} modules, but its source map lists ${modulePaths.length}.`,
    );
  }
  return definitions.map(([text, id], index) => ({
    id: Number(id),
    path: path.relative('', modulePaths[index]).split(path.sep).join('/'),
    size: Buffer.byteLength(text),
  }));
}

/** Uses the arguments of React Native's Gradle plugin, which does not minify. */
export function buildBundle(outputDirectory) {
  const filePath = path.join(outputDirectory, 'index.android.bundle');
  runToolOrThrow(process.execPath, [
    ...[REACT_NATIVE_CLI, 'bundle', '--platform', 'android'],
    ...['--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'],
    ...['--bundle-output', filePath, '--assets-dest', outputDirectory],
    ...['--sourcemap-output', `${filePath}.map`],
  ]);
  const code = readFileSync(filePath, 'utf8');
  const { sources } = JSON.parse(readFileSync(`${filePath}.map`, 'utf8'));
  return { filePath, code, modules: listModules(code, sources) };
}

/** Returns the size of the Hermes bytecode in bytes. */
export function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  runToolOrThrow(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    [
      '-w',
      '-O',
      '-output-source-map',
      '-emit-binary',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
  return statSync(bytecodePath).size;
}
