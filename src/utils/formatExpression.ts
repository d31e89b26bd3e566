import { tokenizeExpression } from './tokenizeExpression';

const DISPLAY_OPERATORS: Record<string, string | undefined> = {
  '+': '+',
  '-': '−',
  '*': '×',
  '/': '÷',
};

/** Typesets an arithmetic expression: `18%*240=` becomes `18% × 240`. */
export function formatExpression(text: string): string {
  return tokenizeExpression(text)
    .map((token, index, tokens) => {
      const operator = DISPLAY_OPERATORS[token];
      const isBinary = index > 0 && /[\d.%)]$/.test(tokens[index - 1]);
      return operator && isBinary ? ` ${operator} ` : (operator ?? token);
    })
    .join('')
    .trim();
}
