import path from 'node:path';
import { runTool, runToolOrThrow } from '../support/runTool.mjs';
import {
  KOTLINC_OPTIONS,
  MAIN_SOURCE_ROOT,
  TEST_SOURCE_ROOT,
  readKotlinSources,
} from './kotlinSources.mjs';

const JUNIT_CLASSPATH =
  process.env.JUNIT_CLASSPATH ?? '/usr/share/java/junit4.jar';
const PURE_IMPORT = /^(java|kotlin|app\.perch(?!\.(R|BuildConfig|specs)\b))\./;
const COMMENT = /\/\*[^]*?\*\/|(?<=^|\s)\/\/.*/g;
const FRAMEWORK_STACK_FRAME = /^\s+at (?!app\.perch).*\n/gm;

function usesSource(source, dependency) {
  const code = source.text.replace(COMMENT, '');
  return dependency.topLevelNames.some(name =>
    source.packageName === dependency.packageName
      ? new RegExp(`(?<![\\w.])${name}\\b`).test(code)
      : source.imports.includes(`${dependency.packageName}.${name}`),
  );
}

/** The sources that need no Android class, directly or through another file. */
function selectPureSources(sources) {
  const impureSources = new Set(
    sources.filter(
      ({ imports }) => !imports.every(name => PURE_IMPORT.test(name)),
    ),
  );
  // Iterating a Set also visits the entries added during the loop.
  for (const dependency of impureSources) {
    sources
      .filter(source => usesSource(source, dependency))
      .forEach(source => impureSources.add(source));
  }
  return sources.filter(source => !impureSources.has(source));
}

export function checkJunit(projectRoot, outputDirectory) {
  const pureSources = selectPureSources(
    readKotlinSources(projectRoot, MAIN_SOURCE_ROOT),
  );
  const testSources = readKotlinSources(projectRoot, TEST_SOURCE_ROOT);
  runToolOrThrow('kotlinc', [
    ...KOTLINC_OPTIONS,
    ...['-classpath', JUNIT_CLASSPATH, '-d', outputDirectory],
    ...[...pureSources, ...testSources].map(source => source.filePath),
  ]);

  const testClasses = testSources.flatMap(({ packageName, topLevelNames }) =>
    topLevelNames
      .filter(name => name.endsWith('Test'))
      .map(name => `${packageName}.${name}`),
  );
  const classpath = [outputDirectory, JUNIT_CLASSPATH].join(path.delimiter);
  const { status, output } = runTool(
    'kotlin',
    ['-classpath', classpath, 'org.junit.runner.JUnitCore', ...testClasses],
    // Gradle runs unit tests in the module's directory.
    { cwd: path.join(projectRoot, 'android/app') },
  );
  const testCount = Number(output.match(/^OK \((\d+) tests?\)/m)?.[1]);
  if (status !== 0 || testCount === 0) {
    throw new Error(output.replace(FRAMEWORK_STACK_FRAME, ''));
  }
  return `${testCount} tests; ${pureSources.length} pure files fully compiled`;
}
