const TRAILING_OPERATORS = /[+−×÷]+$/;
const ENDS_WITH_OPERAND = /[\d.%)]$/;

export function countOpenBrackets(text: string): number {
  return text.split('(').length - text.split(')').length;
}

function insertOperator(prefix: string, operator: string): string {
  if (operator === '−' && /(^|[(×÷])$/.test(prefix)) {
    return prefix + operator;
  }
  const operand = prefix.replace(TRAILING_OPERATORS, '');
  return ENDS_WITH_OPERAND.test(operand) ? operand + operator : operand;
}

function insertDigit(prefix: string, digit: string): string {
  return /[%)]$/.test(prefix) ? `${prefix}×${digit}` : prefix + digit;
}

/**
 * Returns `prefix`, the text before the cursor, after the key `symbol`. A second
 * operator replaces the first, and a key that cannot follow is ignored.
 */
export function insertSymbol(prefix: string, symbol: string): string {
  switch (symbol) {
    case '+':
    case '−':
    case '×':
    case '÷':
      return insertOperator(prefix, symbol);
    case '(':
      return prefix + symbol;
    case ')':
      return countOpenBrackets(prefix) > 0 && ENDS_WITH_OPERAND.test(prefix)
        ? prefix + symbol
        : prefix;
    case '%':
      return /[\d.)]$/.test(prefix) ? prefix + symbol : prefix;
    case '.':
      return /\.\d*$/.test(prefix)
        ? prefix
        : insertDigit(prefix, /\d$/.test(prefix) ? '.' : '0.');
    default:
      return insertDigit(prefix, symbol);
  }
}
