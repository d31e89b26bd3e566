import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

export const MAIN_SOURCE_ROOT = 'android/app/src/main/java';
export const TEST_SOURCE_ROOT = 'android/app/src/test/java';

// A compiler run is too short for the JVM's optimising tier to pay off.
export const KOTLINC_OPTIONS = ['-J-XX:TieredStopAtLevel=1', '-nowarn'];

const TOP_LEVEL_DECLARATION =
  /^(?:(?!private)\w+ )*(?:class|object|interface|typealias|fun|va[lr]) (?:<.*?> )?(?:[\w.<>?, ]+\.)?(\w+)/gm;

export function listMatches(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

function parseKotlinSource(filePath) {
  const text = readFileSync(filePath, 'utf8');
  return {
    filePath,
    text,
    packageName: text.match(/^package (\S+)/m)?.[1],
    imports: listMatches(text, /^import (.+)$/gm),
    topLevelNames: listMatches(text, TOP_LEVEL_DECLARATION),
  };
}

export function readKotlinSources(projectRoot, sourceRoot) {
  const directory = path.resolve(projectRoot, sourceRoot);
  return readdirSync(directory, { recursive: true })
    .filter(relativePath => relativePath.endsWith('.kt'))
    .map(relativePath => parseKotlinSource(path.join(directory, relativePath)));
}
