import {
  getTextBeforeArguments,
  isMemberOfSpecSubclass,
  mayHaveAndroidReceiver,
  mayHaveAndroidSupertype,
} from './kotlinScope.mjs';
import { listMatches } from './kotlinSources.mjs';

const SDK_INDEPENDENT_DIAGNOSTIC =
  /^(SYNTAX|REDECLARATION|CLASSIFIER_REDECLARATION|CONFLICTING_(IMPORT|OVERLOADS)|ABSTRACT_(CLASS_)?MEMBER_NOT_IMPLEMENTED|VIRTUAL_MEMBER_HIDDEN|FINAL_SUPERTYPE|SUPERTYPE_NOT_INITIALIZED|EXPOSED_\w+|MUST_BE_INITIALIZED\w*|WRONG_MODIFIER_\w+|CONST_VAL_NOT_TOP_LEVEL_OR_OBJECT)$/;
const RESOLVABLE_IMPORT =
  /^import (java|kotlin|app\.perch(?!\.(R|BuildConfig)\b))\./;
const NAMES_FROM_OUTSIDE = ['android', 'androidx', 'com', 'org', 'it'];
const GENERATED_ROOT_CLASSES = ['R', 'BuildConfig'];
const TYPE_NAME = /^[A-Z]\w*[a-z]|^R$/;
const IMPORTED_TOP_LEVEL_TYPE = /^import [a-z\d.]+\.([A-Z]\w+)$/gm;
const QUALIFIER_END = /(\.|[\w)]::)$/;
const INFIX_OPERAND_END =
  /(?<!\b(return|else|in|is|as|by|throw))(?<=[\w)\]"]) $/;
const NUMBER_MISMATCH =
  /actual type is '(Int|Long|Float|Double)', but '(?!\1)(Int|Long|Float|Double)' was/;

function listImportedNames(source) {
  return source.imports.map(importPath => importPath.split(/[. ]/).at(-1));
}

/** The app's types that have no supertype, so all their members are known. */
function listSelfContainedTypes(sources) {
  const header = /\b(?:class|object) (\w+)(?:\([^]*?\n?\))?(?= \{|\n\n|\n$)/g;
  return sources.flatMap(({ text }) =>
    Array.from(text.matchAll(header))
      .filter(([declaration]) => !declaration.includes(' : '))
      .map(match => match[1]),
  );
}

/** The possible types of the receiver that ends `linePrefix`; '' is unknown. */
function listReceiverTypes(source, linePrefix) {
  const receiver = linePrefix.match(/(?<![\w.])(\w+)(\([\w.]*\))?\??\.$/);
  if (!receiver || TYPE_NAME.test(receiver[1])) {
    return [receiver?.[1] ?? ''];
  }
  const declaration = new RegExp(
    `\\b${receiver[1]}(?:: (\\w+)| = (\\w+)\\(.*\\)$| =|(?:, \\w+)*\\)? (?:->|in|by))`,
    'gm',
  );
  const types = Array.from(
    source.text.matchAll(declaration),
    match => match[1] ?? match[2] ?? '',
  );
  return types.length > 0 && !receiver[2] ? types : [''];
}

/** Returns a predicate for the diagnostics that a build with the SDK has too. */
export function createDiagnosticFilter(sources) {
  const sourcesByPath = new Map(
    sources.map(source => [source.filePath, source]),
  );
  const selfContainedTypes = new Set(listSelfContainedTypes(sources));
  const importableNames = new Set(
    sources.flatMap(source => [
      ...source.topLevelNames,
      ...listMatches(source.text, IMPORTED_TOP_LEVEL_TYPE),
    ]),
  );
  // An import of a typealias for an Android type is unresolved too.
  const declaredImportLines = new Set(
    sources.flatMap(({ packageName, topLevelNames }) =>
      topLevelNames.map(name => `import ${packageName}.${name}`),
    ),
  );
  const declaredCallables = new Set(
    sources.flatMap(({ text }) =>
      listMatches(text, /\b(?:fun|class) (?:<.*?> )?(\w+)[(<]/g),
    ),
  );

  function isUnresolvedAppName({ source, lines, lineIndex, prefix, message }) {
    const name = message.match(/^Unresolved reference '(\w+)'\.$/)?.[1];
    // A lambda parameter of an Android type is reported under the type's name.
    const isAtName = lines[lineIndex].startsWith(name, prefix.length);
    if (!name || !isAtName || listImportedNames(source).includes(name)) {
      return false;
    }
    if (QUALIFIER_END.test(prefix)) {
      return listReceiverTypes(source, prefix).every(type =>
        selfContainedTypes.has(type),
      );
    }
    if (GENERATED_ROOT_CLASSES.includes(name)) {
      return source.packageName !== 'app.perch';
    }
    if (NAMES_FROM_OUTSIDE.includes(name) || INFIX_OPERAND_END.test(prefix)) {
      return false;
    }
    if (importableNames.has(name)) {
      return true;
    }
    // Only a supertype brings nested types, such as View.MeasureSpec, into scope.
    return TYPE_NAME.test(name)
      ? !mayHaveAndroidSupertype(lines, lineIndex)
      : !mayHaveAndroidReceiver(lines, lineIndex, prefix);
  }

  function isInCallToAppCode({ lines, lineIndex, prefix }) {
    const text = [...lines.slice(0, lineIndex), prefix].join('\n');
    // An empty argument list is reported at its opening parenthesis.
    const isAtArguments = lines[lineIndex].startsWith('()', prefix.length);
    const callee = isAtArguments ? text : getTextBeforeArguments(text);
    const [, qualifier, name] = callee.match(/(\.?)(\w*)$/);
    return (
      declaredCallables.has(name) &&
      (qualifier !== '' ||
        TYPE_NAME.test(name) ||
        !mayHaveAndroidReceiver(lines, lineIndex, prefix))
    );
  }

  return diagnostic => {
    const { filePath, lineIndex, columnIndex, name, message } = diagnostic;
    const source = sourcesByPath.get(filePath);
    if (!source) {
      return false;
    }
    const lines = source.text.split('\n');
    const prefix = lines[lineIndex].slice(0, columnIndex);
    const location = { source, lines, lineIndex, prefix, message };
    switch (name) {
      case 'UNRESOLVED_IMPORT':
        return (
          RESOLVABLE_IMPORT.test(lines[lineIndex]) &&
          !declaredImportLines.has(lines[lineIndex])
        );
      case 'UNRESOLVED_REFERENCE':
        return isUnresolvedAppName(location);
      case 'INVISIBLE_REFERENCE':
        return message.includes("'app/perch/");
      case 'NO_VALUE_FOR_PARAMETER':
      case 'TOO_MANY_ARGUMENTS':
      case 'NAMED_PARAMETER_NOT_FOUND':
        return isInCallToAppCode(location);
      case 'ARGUMENT_TYPE_MISMATCH':
        return NUMBER_MISMATCH.test(message) && isInCallToAppCode(location);
      case 'NO_ELSE_IN_WHEN':
        // The missing branches are named only when the subject's type is known.
        return message.includes("Add the '");
      case 'NOTHING_TO_OVERRIDE':
        return isMemberOfSpecSubclass(lines, lineIndex);
      default:
        return SDK_INDEPENDENT_DIAGNOSTIC.test(name);
    }
  };
}
