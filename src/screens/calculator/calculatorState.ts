import { getEvaluation, type Evaluation } from '../../utils/evaluateExpression';
import { formatExpression } from '../../utils/formatExpression';
import { countOpenBrackets, insertSymbol } from './insertSymbol';

/** Keeps a long chain of results within the evaluator's nesting and length limits. */
const MAX_CARRIED_LENGTH = 300;

interface Selection {
  start: number;
  end: number;
}

interface Answer {
  /** The result as the field shows it, possibly rounded. */
  text: string;
  /** An expression for the unrounded result, so that 1÷3 = ×3 gives 1. */
  exactExpression: string;
  /** What was typed to get it. */
  question: string;
}

export interface CalculatorState {
  text: string;
  selection: Selection;
  /** True from Equals until the next edit. */
  isSubmitted: boolean;
  answer: Answer | null;
}

export type CalculatorAction =
  | { type: 'insert'; symbol: string }
  | { type: 'setText'; text: string }
  | { type: 'select'; selection: Selection }
  | { type: 'backspace' | 'clear' | 'submit' };

export const INITIAL_STATE: CalculatorState = {
  text: '',
  selection: { start: 0, end: 0 },
  isSubmitted: false,
  answer: null,
};

function substituteAnswer({ text, answer }: CalculatorState): string {
  if (!answer || !text.startsWith(answer.text)) {
    return text;
  }
  const suffix = text.slice(answer.text.length);
  return /^($|[-+*/−×÷%(])/.test(suffix)
    ? `(${answer.exactExpression})${suffix}`
    : text;
}

/** Drops a trailing operator and closes open brackets. */
function completeExpression(text: string): string {
  const operand = text.replace(/[-+*/−×÷(\s=]+$/, '');
  return operand + ')'.repeat(Math.max(0, countOpenBrackets(operand)));
}

/** What to show under the field. Null while the expression is merely unfinished. */
export function getOutcome(state: CalculatorState): Evaluation | null {
  const expression = substituteAnswer(state);
  const evaluation = getEvaluation(expression);
  if (evaluation.error !== 'invalidSyntax') {
    // 5÷0.0 can still become 5÷0.05.
    const isDivisorUnfinished =
      evaluation.error === 'divisionByZero' && /[.,]0*$/.test(expression);
    return isDivisorUnfinished && !state.isSubmitted ? null : evaluation;
  }
  const completion = getEvaluation(completeExpression(expression));
  return completion.error && !state.isSubmitted ? null : completion;
}

export function isShowingAnswer(state: CalculatorState): boolean {
  return state.isSubmitted && state.text === state.answer?.text;
}

function replacePrefix(
  state: CalculatorState,
  prefix: string,
): CalculatorState {
  const text = prefix + state.text.slice(state.selection.end);
  return {
    text,
    selection: { start: prefix.length, end: prefix.length },
    isSubmitted: false,
    answer: keepAnswer(state, text),
  };
}

/** An edit inside the answer makes it an ordinary number. */
function keepAnswer({ answer }: CalculatorState, text: string): Answer | null {
  return answer && text.startsWith(answer.text) ? answer : null;
}

function submitExpression(state: CalculatorState): CalculatorState {
  if (state.text.trim() === '' || isShowingAnswer(state)) {
    return state;
  }
  const submittedState = { ...state, isSubmitted: true };
  const result = getOutcome(submittedState)?.result;
  if (!result) {
    return submittedState;
  }
  const text = result.replace('-', '−');
  const expression = completeExpression(substituteAnswer(state));
  // A comma would change how the numbers typed next are read.
  const canCarryExpression =
    expression.length <= MAX_CARRIED_LENGTH && !expression.includes(',');
  return {
    text,
    selection: { start: text.length, end: text.length },
    isSubmitted: true,
    answer: {
      text,
      exactExpression: canCarryExpression ? expression : result,
      question: formatExpression(completeExpression(state.text)),
    },
  };
}

export function reduceCalculator(
  state: CalculatorState,
  action: CalculatorAction,
): CalculatorState {
  const { start, end } = state.selection;
  switch (action.type) {
    case 'insert': {
      const startsAfresh =
        isShowingAnswer(state) && /[\d.(]/.test(action.symbol);
      return startsAfresh
        ? reduceCalculator(INITIAL_STATE, action)
        : replacePrefix(
            state,
            insertSymbol(state.text.slice(0, start), action.symbol),
          );
    }
    case 'backspace':
      return replacePrefix(
        state,
        state.text.slice(0, start === end ? Math.max(0, start - 1) : start),
      );
    case 'setText': {
      // The cursor keeps its distance from the end, as it does in any edit.
      const cursor = Math.max(
        0,
        action.text.length - (state.text.length - end),
      );
      return {
        text: action.text,
        selection: { start: cursor, end: cursor },
        isSubmitted: false,
        answer: keepAnswer(state, action.text),
      };
    }
    case 'select':
      return { ...state, selection: action.selection };
    case 'clear':
      return INITIAL_STATE;
    case 'submit':
      return submitExpression(state);
  }
}
