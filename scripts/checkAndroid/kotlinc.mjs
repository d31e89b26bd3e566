import path from 'node:path';
import { runTool } from '../support/runTool.mjs';
import { generateSpecClasses } from './codegen.mjs';
import { createDiagnosticFilter } from './diagnosticFilter.mjs';
import {
  KOTLINC_OPTIONS,
  MAIN_SOURCE_ROOT,
  readKotlinSources,
} from './kotlinSources.mjs';

const REACT_SOURCE_ROOT =
  'node_modules/react-native/ReactAndroid/src/main/java';
// Promise, ReadableMap and the supertypes of the generated classes.
const REACT_PACKAGES = ['bridge', 'turbomodule/core/interfaces'].map(name =>
  path.join(REACT_SOURCE_ROOT, 'com/facebook/react', name),
);
// A header, further message lines, the source line and a line of carets.
const DIAGNOSTIC =
  /^(.+\.kt):(\d+):(\d+): error: \[(\w+)\] (.*)(?:\n(?!.+\.kt:\d).*)*/gm;

function parseDiagnostics(output) {
  return Array.from(
    output.matchAll(DIAGNOSTIC),
    ([text, filePath, line, column, name, message]) => ({
      text,
      filePath: path.resolve(filePath),
      lineIndex: Number(line) - 1,
      columnIndex: Number(column) - 1,
      name,
      message,
    }),
  );
}

/**
 * Compiles the app without the Android SDK. That always fails, so only the
 * diagnostics that the missing SDK cannot explain count as errors.
 */
export function checkKotlinc(projectRoot, outputDirectory) {
  const sources = readKotlinSources(projectRoot, MAIN_SOURCE_ROOT);
  const { javaSourceRoot } = generateSpecClasses(projectRoot, outputDirectory);
  const { status, output } = runTool('kotlinc', [
    ...KOTLINC_OPTIONS,
    '-Xrender-internal-diagnostic-names',
    ...['-d', path.join(outputDirectory, 'classes')],
    `-Xjava-source-roots=${javaSourceRoot},${REACT_SOURCE_ROOT}`,
    ...REACT_PACKAGES,
    ...sources.map(source => source.filePath),
  ]);
  const diagnostics = parseDiagnostics(output);
  if (status !== 1 || diagnostics.length === 0) {
    throw new Error(`kotlinc did not analyse the sources:\n${output}`);
  }
  const errors = diagnostics.filter(createDiagnosticFilter(sources));
  if (errors.length > 0) {
    const lines = errors.map(error => error.text);
    throw new Error([`${errors.length} errors`, ...lines].join('\n'));
  }
  return `${sources.length} files`;
}
