// Builds the release bundle as Gradle does, and runs it in Node to open Search.
import { readFileSync } from 'node:fs';
import { buildBundle, compileBytecode } from './checkBundle/buildBundle.mjs';
import {
  findUnlinkedLibraries,
  readAutolinking,
} from './checkBundle/autolinking.mjs';
import { formatSizeReport } from './checkBundle/formatSizeReport.mjs';
import { openSearch } from './checkBundle/openSearch.mjs';
import {
  findDevelopmentModules,
  findSearchProblems,
} from './checkBundle/rules.mjs';
import { runTool } from './support/runTool.mjs';
import { withTemporaryDirectory } from './support/withTemporaryDirectory.mjs';

function reportStep(name, problems) {
  if (problems.length === 0) {
    console.log(`PASS ${name}`);
  } else {
    console.error([`FAIL ${name}`, ...problems].join('\n  '));
    process.exitCode = 1;
  }
}

const seededRun = runTool(process.execPath, [
  '--test',
  'test/android/seededBundleErrors.test.mjs',
]);
reportStep(
  'each step fails on its seeded errors',
  seededRun.status === 0 ? [] : [seededRun.output],
);

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
reportStep(
  'every native library is autolinked',
  findUnlinkedLibraries(Object.keys(dependencies), readAutolinking()),
);

await withTemporaryDirectory(async outputDirectory => {
  const bundle = buildBundle(outputDirectory);
  const bytecodeSize = compileBytecode(bundle.filePath);
  reportStep(
    'the bundle has no development code',
    findDevelopmentModules(bundle.modules),
  );

  const result = await openSearch(bundle);
  reportStep(
    'Search renders and evaluates only its own code',
    findSearchProblems(result),
  );
  console.log(formatSizeReport(bundle, bytecodeSize, result.evaluatedModules));
});
