import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { runToolOrThrow } from '../support/runTool.mjs';

const COMBINE_SCRIPT =
  'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';
const GENERATE_SCRIPT =
  'node_modules/react-native/scripts/generate-specs-cli.js';

/**
 * Runs the two scripts that React Native's Gradle plugin runs. Returns the root
 * of the generated Java sources and the names of the modules found.
 */
export function generateSpecClasses(projectRoot, outputDirectory) {
  const { codegenConfig } = JSON.parse(readFileSync('package.json', 'utf8'));
  const specDirectory = path.join(projectRoot, codegenConfig.jsSrcsDir);
  const schemaPath = path.join(outputDirectory, 'schema.json');
  runToolOrThrow(process.execPath, [
    COMBINE_SCRIPT,
    '--platform=android',
    schemaPath,
    specDirectory,
  ]);
  runToolOrThrow(process.execPath, [
    GENERATE_SCRIPT,
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${codegenConfig.android.javaPackageName}`,
  ]);
  const { modules } = JSON.parse(readFileSync(schemaPath, 'utf8'));
  return {
    specDirectory,
    javaSourceRoot: path.join(outputDirectory, 'java'),
    specNames: Object.keys(modules),
  };
}

export function checkCodegen(projectRoot, outputDirectory) {
  const { specDirectory, specNames } = generateSpecClasses(
    projectRoot,
    outputDirectory,
  );
  // Codegen silently skips a file that it does not recognise as a specification.
  const skippedNames = readdirSync(specDirectory)
    .map(fileName => path.parse(fileName).name)
    .filter(name => name.startsWith('Native') && !specNames.includes(name));
  if (skippedNames.length > 0) {
    throw new Error(`No class was generated for: ${skippedNames.join(', ')}`);
  }
  return `${specNames.length} specifications`;
}
