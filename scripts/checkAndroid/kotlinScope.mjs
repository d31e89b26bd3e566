// Reads scopes from indentation, which ktlint guarantees.

const SUPERTYPE_LIST = / :( |$)/;
const SPEC_AS_ONLY_SUPERTYPE = / : Native\w+Spec\(\w*\) \{$/;
const EXTENSION_DECLARATION = /\b(fun|va[lr]) (<.*?> )?[\w<>?, ]+\./;
const RECEIVER_FUNCTION = /\b(apply|run|with|edit|build\w+)\b.*\{/;
const BLOCK_WITHOUT_RECEIVER =
  /\b(class|object|interface|fun|init|if|else|when|for|while|try|catch|finally)\b[^{]*\{$|^\s*\)(: .*)? \{$|-> \{$|\.(let|also|use|map|mapNotNull|filter|forEach|any|all) \{[^{]*$/;

function getIndentation(line) {
  return line.search(/\S/);
}

/** The lines that open the scopes around `lineIndex`, innermost first. */
function listEnclosingLines(lines, lineIndex) {
  const enclosingLines = [];
  let limit = getIndentation(lines[lineIndex]);
  for (const line of lines.slice(0, lineIndex).reverse()) {
    const indentation = getIndentation(line);
    if (indentation >= 0 && indentation < limit) {
      enclosingLines.push(line);
      // A line that starts with ")" ends a header that began at the same depth.
      limit = line[indentation] === ')' ? indentation + 1 : indentation;
    }
  }
  return enclosingLines;
}

function mayDeclareAndroidSupertype(line) {
  return SUPERTYPE_LIST.test(line) && !SPEC_AS_ONLY_SUPERTYPE.test(line);
}

function mayIntroduceReceiver(line) {
  const opensUnknownBlock =
    line.includes('{') &&
    !BLOCK_WITHOUT_RECEIVER.test(line) &&
    !SPEC_AS_ONLY_SUPERTYPE.test(line);
  return (
    opensUnknownBlock ||
    mayDeclareAndroidSupertype(line) ||
    EXTENSION_DECLARATION.test(line) ||
    RECEIVER_FUNCTION.test(line)
  );
}

export function mayHaveAndroidSupertype(lines, lineIndex) {
  return listEnclosingLines(lines, lineIndex).some(mayDeclareAndroidSupertype);
}

/**
 * Whether an unqualified name here may be a member of an Android class: through
 * a supertype, an extension receiver or a lambda such as `apply`.
 */
export function mayHaveAndroidReceiver(lines, lineIndex, linePrefix) {
  return [linePrefix, ...listEnclosingLines(lines, lineIndex)].some(
    mayIntroduceReceiver,
  );
}

export function isMemberOfSpecSubclass(lines, lineIndex) {
  const [header = ''] = listEnclosingLines(lines, lineIndex);
  return SPEC_AS_ONLY_SUPERTYPE.test(header);
}

/** The text before the "(" of the argument list that contains `text`'s end. */
export function getTextBeforeArguments(text) {
  let depth = 0;
  for (let index = text.length - 1; index >= 0; index -= 1) {
    depth += Number(text[index] === ')') - Number(text[index] === '(');
    if (depth < 0) {
      return text.slice(0, index);
    }
  }
  return '';
}
