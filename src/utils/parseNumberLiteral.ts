export type DecimalSeparator = '.' | ',';

interface Notation {
  pattern: RegExp;
  decimalSeparator: DecimalSeparator;
}

const NOTATIONS: Notation[] = [
  { pattern: /^(\d+(\.\d*)?|\.\d+)$/, decimalSeparator: '.' },
  { pattern: /^\d*,\d+$/, decimalSeparator: ',' },
  // 1,234,567.89, 1 234.5 and 1'234.5
  {
    pattern: /^[1-9]\d{0,2}([, '])\d{3}(\1\d{3})*(\.\d*)?$/,
    decimalSeparator: '.',
  },
  // Indian grouping: 12,34,567.89
  { pattern: /^[1-9]\d?(,\d\d)+,\d{3}(\.\d*)?$/, decimalSeparator: '.' },
  // 1.234,56 and 1 234,56
  {
    pattern: /^[1-9]\d{0,2}([. '])\d{3}(\1\d{3})*,\d+$/,
    decimalSeparator: ',',
  },
  // 1.234.567. A fourth group could be an IP address.
  { pattern: /^[1-9]\d{0,2}\.\d{3}\.\d{3}$/, decimalSeparator: ',' },
];

/** One separator before three digits: a decimal or a thousands separator. */
const AMBIGUOUS_LITERAL = /^[1-9]\d{0,2}[.,]\d{3}$/;

function findNotation(literal: string): Notation | undefined {
  return NOTATIONS.find(({ pattern }) => pattern.test(literal));
}

/** The decimal separators that the unambiguous literals among `tokens` imply. */
export function findDecimalSeparators(tokens: string[]): Set<DecimalSeparator> {
  return new Set(
    tokens
      .filter(token => /[.,]/.test(token) && !AMBIGUOUS_LITERAL.test(token))
      .flatMap(token => findNotation(token)?.decimalSeparator ?? []),
  );
}

/**
 * Returns `literal` with a decimal point and no grouping, or null when it is
 * malformed or ambiguous. `1,000` needs exactly one of `decimalSeparators`,
 * those of the surrounding expression; `1.000` is ambiguous only beside a
 * decimal comma.
 */
export function parseNumberLiteral(
  literal: string,
  decimalSeparators: Set<DecimalSeparator>,
): string | null {
  if (AMBIGUOUS_LITERAL.test(literal)) {
    const hasDecimalComma = decimalSeparators.has(',');
    if (literal.includes('.')) {
      return hasDecimalComma ? null : literal;
    }
    return decimalSeparators.size === 1
      ? literal.replace(',', hasDecimalComma ? '.' : '')
      : null;
  }
  const notation = findNotation(literal);
  if (!notation) {
    return null;
  }
  return literal
    .split(notation.decimalSeparator)
    .map(part => part.replace(/\D/g, ''))
    .join('.');
}
