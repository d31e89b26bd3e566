// Runs each step of `npm run check:android` on a faulty copy of sampleProject/.
import assert from 'node:assert/strict';
import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { checkCodegen } from '../../scripts/checkAndroid/codegen.mjs';
import { checkJunit } from '../../scripts/checkAndroid/junit.mjs';
import { checkKotlinc } from '../../scripts/checkAndroid/kotlinc.mjs';
import { checkKtlint } from '../../scripts/checkAndroid/ktlint.mjs';
import { withTemporaryDirectory } from '../../scripts/support/withTemporaryDirectory.mjs';

const SPEC = 'src/specs/NativePerchNotes.ts';
const NOTE = 'android/app/src/main/java/app/perch/notes/Note.kt';
const MODULE = 'android/app/src/main/java/app/perch/notes/NotesModule.kt';
const PLAYER = 'android/app/src/main/java/app/perch/notes/NotePlayer.kt';

/** Each edit is `[relativePath, originalText, faultyText]`. */
function runOnSample(check, ...edits) {
  return withTemporaryDirectory(directory => {
    const projectRoot = path.join(directory, 'project');
    const outputDirectory = path.join(directory, 'output');
    cpSync('test/android/sampleProject', projectRoot, { recursive: true });
    mkdirSync(outputDirectory);
    for (const [relativePath, originalText, faultyText] of edits) {
      const filePath = path.join(projectRoot, relativePath);
      const text = readFileSync(filePath, 'utf8');
      writeFileSync(filePath, text.replace(originalText, faultyText));
    }
    return check(projectRoot, outputDirectory);
  });
}

for (const check of [checkCodegen, checkKtlint, checkJunit, checkKotlinc]) {
  test(`${check.name} accepts the unmodified sample`, () =>
    assert.doesNotReject(runOnSample(check)));
}

const SEEDED_ERRORS = [
  [
    checkCodegen,
    'an unsupported parameter type',
    [SPEC, 'text: string', 'text: Date'],
    /Date/,
  ],
  [
    checkCodegen,
    'a specification that codegen skips',
    [SPEC, ' extends TurboModule', ''],
    /No class was generated for: NativePerchNotes/,
  ],
  [
    checkKtlint,
    'wrong indentation',
    [NOTE, '    val text', '  val text'],
    /standard:indent/,
  ],
  [
    checkJunit,
    'a wrong result',
    [NOTE, 'minOf', 'maxOf'],
    /expected:<2> but was:<3>/,
  ],
  [
    checkJunit,
    'a type error in a pure file',
    [NOTE, '): Int =', '): String ='],
    /type mismatch/,
  ],
  [
    checkKotlinc,
    'a syntax error',
    [PLAYER, 'finish()', 'finish(]'],
    /\[SYNTAX\]/,
  ],
  [
    checkKotlinc,
    'an unimplemented specification member',
    [SPEC, '  countWords', '  clearNotes(): void;\n  countWords'],
    /\[ABSTRACT_CLASS_MEMBER_NOT_IMPLEMENTED\]/,
  ],
  [
    checkKotlinc,
    'a parameter type that differs from the specification',
    [MODULE, 'limit: Double', 'limit: Int'],
    /\[NOTHING_TO_OVERRIDE\]/,
  ],
];

for (const [check, description, edit, expectedMessage] of SEEDED_ERRORS) {
  test(`${check.name} rejects ${description}`, () =>
    assert.rejects(runOnSample(check, edit), expectedMessage));
}

const FAULTY_STATEMENTS = {
  'Intent()': /Unresolved reference 'Intent'/,
  'stopAll()': /Unresolved reference 'stopAll'/,
  'WordCounter.countLines()': /Unresolved reference 'countLines'/,
  'note.title': /Unresolved reference 'title'/,
  'WordCounter.SEPARATOR': /\[INVISIBLE_REFERENCE\]/,
  'WordCounter.countWords(note)': /No value passed for parameter 'limit'/,
  'NotePlayer()': /No value passed for parameter 'context'/,
  'NotePlayer(context, note)': /\[TOO_MANY_ARGUMENTS\]/,
  'when (note.text.isEmpty()) { true -> Unit }': /\[NO_ELSE_IN_WHEN\]/,
  'Note(body = "")': /\[NAMED_PARAMETER_NOT_FOUND\]/,
  'WordCounter.countWords(note, 1.5)': /\[ARGUMENT_TYPE_MISMATCH\]/,
};

// One compilation covers all of these, since each takes several seconds.
test('checkKotlinc reports wrong names and arguments beside Android calls', async t => {
  const statements = [...Object.keys(FAULTY_STATEMENTS), 'MediaPlayer.create'];
  const report = await runOnSample(
    checkKotlinc,
    [PLAYER, 'MediaPlayer.create', statements.join('\n        ')],
    [PLAYER, 'import app.perch.R', '$&\nimport app.perch.missing.Store'],
  ).catch(error => error.message);

  await t.test('an import', () =>
    assert.match(report, /\[UNRESOLVED_IMPORT\]/),
  );
  for (const [statement, expected] of Object.entries(FAULTY_STATEMENTS)) {
    await t.test(statement, () => assert.match(report, expected));
  }
});
