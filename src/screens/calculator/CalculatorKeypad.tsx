import { memo, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../types/icon';
import { Keypad } from '../tools/Keypad';
import type { KeypadKeyProps } from '../tools/KeypadKey';
import type { CalculatorAction } from './calculatorState';

interface CalculatorKeypadProps {
  dispatch: Dispatch<CalculatorAction>;
}

export const CalculatorKeypad = memo(function CalculatorKeypadView({
  dispatch,
}: CalculatorKeypadProps): ReactElement {
  const { t } = useTranslation();
  const createKey = (
    symbol: string,
    props?: Partial<KeypadKeyProps>,
  ): KeypadKeyProps => ({
    label: symbol,
    symbol,
    onPress: () => dispatch({ type: 'insert', symbol }),
    ...props,
  });
  const createDigitKeys = (digits: string): KeypadKeyProps[] =>
    [...digits].map(digit => createKey(digit));
  const createOperatorKey = (
    symbol: string,
    icon: IconName,
    label: string,
  ): KeypadKeyProps => createKey(symbol, { icon, label, variant: 'tonal' });

  return (
    <Keypad
      rows={[
        [
          {
            label: t('calculator.keys.clear'),
            symbol: t('calculator.allClear'),
            variant: 'neutral',
            onPress: () => dispatch({ type: 'clear' }),
          },
          createKey('(', {
            label: t('calculator.keys.openBracket'),
            variant: 'neutral',
          }),
          createKey(')', {
            label: t('calculator.keys.closeBracket'),
            variant: 'neutral',
          }),
          createOperatorKey('÷', 'divide', t('calculator.keys.divide')),
        ],
        [
          ...createDigitKeys('789'),
          createOperatorKey('×', 'x', t('calculator.keys.multiply')),
        ],
        [
          ...createDigitKeys('456'),
          createOperatorKey('−', 'minus', t('calculator.keys.subtract')),
        ],
        [
          ...createDigitKeys('123'),
          createOperatorKey('+', 'plus', t('calculator.keys.add')),
        ],
        [
          createKey('%', { label: t('calculator.keys.percent') }),
          createKey('0'),
          createKey('.', { label: t('calculator.keys.point') }),
          {
            label: t('calculator.keys.equals'),
            icon: 'equal',
            variant: 'primary',
            onPress: () => dispatch({ type: 'submit' }),
          },
        ],
      ]}
    />
  );
});
