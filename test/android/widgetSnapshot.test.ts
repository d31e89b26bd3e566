import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';
import { WIDGET_SIZES } from '../../src/types/widget';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/perch/widget';
const KOTLIN_SOURCE = readdirSync(KOTLIN_DIRECTORY)
  .map(fileName => readFileSync(`${KOTLIN_DIRECTORY}/${fileName}`, 'utf8'))
  .join('\n');
const { statements } = ts.createSourceFile(
  'snapshot.ts',
  readFileSync('src/widget/snapshot.ts', 'utf8'),
  ts.ScriptTarget.Latest,
  true,
);

// [name, [{ name, type }]] for each interface.
const INTERFACES = statements.filter(ts.isInterfaceDeclaration).map(node => [
  node.name.text,
  node.members.map(member => ({
    name: member.name.getText(),
    type: member.type.getText(),
  })),
]);
// [name, [literal]] for each union of strings.
const UNIONS = statements
  .filter(ts.isTypeAliasDeclaration)
  .map(node => [
    node.name.text,
    node.type.types.map(({ literal }) => literal.text),
  ]);

/** Reduces a type of either language to a form that the other one shares. */
function normalizeType(type) {
  return type
    .replace(/ \| null$/, '?')
    .replace(/^(\w+)\[\]$/, 'List<$1>')
    .replace(/\b(String|ButtonKey|IconName|PermissionId)\b/, 'string')
    .replace(/\b(Int|Long|Double)\b/, 'number')
    .replace(/\bBoolean\b/, 'boolean');
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)];
}

test('finds the declarations of snapshot.ts', () => {
  expect([...INTERFACES, ...UNIONS].map(([name]) => name)).toEqual(
    expect.arrayContaining(['WidgetSnapshot', 'RowKind']),
  );
});

describe.each(INTERFACES)('%s', (interfaceName, fields) => {
  test('has the same fields and types in Kotlin', () => {
    const [, parameters] = KOTLIN_SOURCE.match(
      new RegExp(`data class ${interfaceName}\\(([^]*?)\\n\\)`),
    );
    const kotlinFields = listMatches(parameters, /val (\w+): (.+),/g).map(
      ([, name, type]) => {
        const isColor = KOTLIN_SOURCE.includes(
          `Color.parseColor(json.getString("${name}"))`,
        );
        return `${name}: ${isColor ? 'string' : normalizeType(type)}`;
      },
    );

    expect(kotlinFields).toEqual(
      fields.map(({ name, type }) => `${name}: ${normalizeType(type)}`),
    );
  });

  test('is parsed from exactly its JSON keys', () => {
    const [body] = KOTLIN_SOURCE.match(
      new RegExp(`fun read${interfaceName}\\([^]*?\\n\\n`),
    );
    const keys = listMatches(body, /json\.\w+\("(\w+)"/g).map(([, key]) => key);

    expect(keys.sort()).toEqual(fields.map(({ name }) => name).sort());
  });
});

test.each(UNIONS)('%s has the same values in Kotlin', (unionName, values) => {
  const [, entries] = KOTLIN_SOURCE.match(
    new RegExp(`enum class ${unionName} { (.+) }`),
  );

  expect(entries.split(', ')).toEqual(
    values.map(value => value.replace(/[A-Z]/g, '_$&').toUpperCase()),
  );
});

test.each(WIDGET_SIZES)('size %s has a provider', size => {
  expect(KOTLIN_SOURCE).toContain(
    `"${size}" to Widget${size}Provider::class.java`,
  );
});
