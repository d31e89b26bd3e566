import { existsSync } from 'node:fs';
import { runToolOrThrow } from '../support/runTool.mjs';

export const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';

/** The libraries that Gradle will link, by package name. */
export function readAutolinking() {
  const json = runToolOrThrow(process.execPath, [REACT_NATIVE_CLI, 'config']);
  return JSON.parse(json).dependencies;
}

export function findUnlinkedLibraries(packageNames, autolinking) {
  return packageNames
    .filter(name => existsSync(`node_modules/${name}/android/build.gradle`))
    .filter(name => !autolinking[name]?.platforms.android?.packageInstance);
}
