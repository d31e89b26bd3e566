// The checks of the Kotlin sources that need no Android SDK.
// Usage: npm run check:android -- [codegen] [ktlint] [junit] [kotlinc] [seeded]
import { checkCodegen } from './checkAndroid/codegen.mjs';
import { checkJunit } from './checkAndroid/junit.mjs';
import { checkKotlinc } from './checkAndroid/kotlinc.mjs';
import { checkKtlint } from './checkAndroid/ktlint.mjs';
import { runToolOrThrow } from './support/runTool.mjs';
import { withTemporaryDirectory } from './support/withTemporaryDirectory.mjs';

function checkSeededErrors() {
  runToolOrThrow(process.execPath, [
    '--test',
    'test/android/seededKotlinErrors.test.mjs',
  ]);
  return 'each step fails on its seeded errors';
}

// A step returns a summary, or throws an Error that lists what it found.
const STEPS = {
  codegen: checkCodegen,
  ktlint: checkKtlint,
  junit: checkJunit,
  kotlinc: checkKotlinc,
  seeded: checkSeededErrors,
};

const allNames = Object.keys(STEPS);
const requestedNames = process.argv.slice(2);
const unknownName = requestedNames.find(name => !allNames.includes(name));
if (unknownName) {
  console.error(
    `Unknown step "${unknownName}". Expected one of: ${allNames.join(', ')}.`,
  );
  process.exit(2);
}

for (const name of requestedNames.length > 0 ? requestedNames : allNames) {
  try {
    const summary = await withTemporaryDirectory(outputDirectory =>
      STEPS[name](process.cwd(), outputDirectory),
    );
    console.log(`PASS ${name}: ${summary}`);
  } catch (error) {
    console.error(`FAIL ${name}: ${error.message}`);
    process.exitCode = 1;
  }
}
