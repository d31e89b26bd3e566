import { useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useCopyText } from '../../hooks/useCopyText';
import { SCREEN_MARGIN } from '../../theme/theme';
import { ToolScreen } from '../tools/ToolScreen';
import { CalculatorKeypad } from './CalculatorKeypad';
import {
  getOutcome,
  INITIAL_STATE,
  isShowingAnswer,
  reduceCalculator,
} from './calculatorState';
import { ExpressionField } from './ExpressionField';
import { OutcomeLine } from './OutcomeLine';

/** What the field holds without scrolling on the narrowest phone. */
const MAX_FIELD_CHARACTER_COUNT = 20;

interface CalculatorScreenProps {
  onClose: () => void;
}

export function CalculatorScreen({
  onClose,
}: CalculatorScreenProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [state, dispatch] = useReducer(reduceCalculator, INITIAL_STATE);
  const outcome = getOutcome(state);
  const result = outcome?.result;
  const isAnswer = isShowingAnswer(state);
  // A number that overflows the field is repeated below it, where it wraps.
  const isOutcomeRedundant =
    result === state.text.replace('−', '-') &&
    result.length <= MAX_FIELD_CHARACTER_COUNT;

  return (
    <ToolScreen
      title={t('calculator.title')}
      onClose={onClose}
      controls={<CalculatorKeypad dispatch={dispatch} />}
    >
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.display}
      >
        {isAnswer && (
          <AppText
            color="onSurfaceVariant"
            numberOfLines={1}
            style={styles.question}
          >
            {`${state.answer?.question} =`}
          </AppText>
        )}
        <ExpressionField state={state} dispatch={dispatch} />
        <OutcomeLine outcome={isOutcomeRedundant ? null : outcome} />
      </ScrollView>
      <View style={styles.actions}>
        <IconButton
          icon="copy"
          label={t('calculator.copyResult')}
          disabled={!result}
          onPress={() => result && copyText(result)}
        />
        <IconButton
          icon="delete"
          iconSize={26}
          color="primary"
          label={t('calculator.keys.backspace')}
          disabled={state.text === ''}
          onPress={() => dispatch({ type: 'backspace' })}
          onLongPress={() => dispatch({ type: 'clear' })}
        />
      </View>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  display: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SCREEN_MARGIN + 8,
  },
  question: { textAlign: 'right' },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
  },
});
