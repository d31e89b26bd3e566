interface Notation {
  pattern: RegExp;
  decimalSeparator: '.' | ',';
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

export function usesDecimalComma(literal: string): boolean {
  return findNotation(literal)?.decimalSeparator === ',';
}

/**
 * Returns `literal` with a decimal point and no grouping, or null when it is
 * malformed or ambiguous. `1,000` is always ambiguous; `1.000` only when the
 * surrounding expression `hasDecimalComma`.
 */
export function parseNumberLiteral(
  literal: string,
  hasDecimalComma: boolean,
): string | null {
  const notation = findNotation(literal);
  const isAmbiguous =
    AMBIGUOUS_LITERAL.test(literal) &&
    (hasDecimalComma || literal.includes(','));
  if (!notation || isAmbiguous) {
    return null;
  }
  return literal
    .split(notation.decimalSeparator)
    .map(part => part.replace(/\D/g, ''))
    .join('.');
}
