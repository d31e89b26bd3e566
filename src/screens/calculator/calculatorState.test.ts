import { getOutcome, INITIAL_STATE, reduceCalculator } from './calculatorState';

const COMMANDS = { '=': 'submit', '⌫': 'backspace', C: 'clear' };

function pressKeys(keys, initialState = INITIAL_STATE) {
  return [...keys]
    .map(key =>
      COMMANDS[key] ? { type: COMMANDS[key] } : { type: 'insert', symbol: key },
    )
    .reduce(reduceCalculator, initialState);
}

function selectRange(state, start, end = start) {
  return reduceCalculator(state, { type: 'select', selection: { start, end } });
}

test.each([
  ['2+×3', '2×3'],
  ['2×−3', '2×−3'],
  ['2×−+3', '2+3'],
  ['×2', '2'],
  ['−2', '−2'],
  ['1.2.3', '1.23'],
  ['.5', '0.5'],
  ['2)', '2'],
  ['(2)3', '(2)×3'],
  ['5%%2', '5%×2'],
  ['12⌫3', '13'],
  ['⌫', ''],
  ['12C', ''],
  ['2+3=', '5'],
  ['2−3=×4=', '−4'],
  ['2+3=7', '7'],
  ['2×(3+4=', '14'],
  ['1÷3=×3=', '1'],
  ['1÷3=÷2=×6=', '1'],
  ['1÷3=⌫3×3=', '0.999999999999'],
  ['50%=+10%=', '0.55'],
  ['1÷0=', '1÷0'],
  ['=', ''],
])('the keys %s leave %j in the field', (keys, expected) => {
  expect(pressKeys(keys).text).toBe(expected);
});

test.each([
  ['2+3×', '5'],
  ['2×(3+4', '14'],
  ['2×(', '2'],
])('previews the unfinished %s as %s', (keys, expected) => {
  expect(getOutcome(pressKeys(keys)).result).toBe(expected);
});

test.each(['', '−', '((', '5÷0.', '5÷0.0', '5÷(0', '5÷(2−2'])(
  'shows no error for the unfinished %j',
  keys => {
    expect(getOutcome(pressKeys(keys))).toBeNull();
  },
);

test.each(['5÷0', '5÷0.0=', '5÷(0='])(
  'reports division by zero for %s',
  keys => {
    expect(getOutcome(pressKeys(keys)).error).toBe('divisionByZero');
  },
);

test('inserts and deletes at the cursor', () => {
  expect(pressKeys('⌫9+', selectRange(pressKeys('1234'), 2)).text).toBe(
    '19+34',
  );
});

test('continues from the answer to an expression with a decimal comma', () => {
  const state = reduceCalculator(INITIAL_STATE, {
    type: 'setText',
    text: '1,5×2',
  });
  expect(pressKeys('=×1.125=', state).text).toBe('3.375');
});

test('replaces the selection', () => {
  expect(pressKeys('0', selectRange(pressKeys('1234'), 1, 3)).text).toBe('104');
});

test('evaluates a chain of results longer than the nesting limit', () => {
  expect(pressKeys(`0${'+1='.repeat(500)}`).text).toBe('500');
});
