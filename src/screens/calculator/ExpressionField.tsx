import {
  useEffect,
  useRef,
  useState,
  type Dispatch,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { FONTS } from '../../theme/theme';
import {
  isShowingAnswer,
  type CalculatorAction,
  type CalculatorState,
} from './calculatorState';

const MIN_FONT_SIZE = 22;
const MAX_FONT_SIZE = 52;
/** The advance width of Inter's widest digit, in ems. */
const CHARACTER_WIDTH = 0.66;

interface ExpressionFieldProps {
  state: CalculatorState;
  dispatch: Dispatch<CalculatorAction>;
}

/** Takes the cursor, paste and a hardware keyboard, but opens no system keyboard. */
export function ExpressionField({
  state,
  dispatch,
}: ExpressionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [width, setWidth] = useState(Infinity);
  const fittedFontSize =
    width / (Math.max(1, state.text.length) * CHARACTER_WIDTH);

  // Only a focused field shows its cursor and scrolls to it.
  useEffect(() => inputRef.current?.focus(), [state.text]);

  return (
    <TextInput
      ref={inputRef}
      aria-label={t('calculator.expression')}
      value={state.text}
      selection={state.selection}
      placeholder="0"
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      selectionColor={colors.primaryContainer}
      selectionHandleColor={colors.primary}
      autoFocus
      showSoftInputOnFocus={false}
      autoCorrect={false}
      spellCheck={false}
      autoCapitalize="none"
      allowFontScaling={false}
      disableFullscreenUI
      submitBehavior="submit"
      onChangeText={text => dispatch({ type: 'setText', text })}
      onSelectionChange={({ nativeEvent: { selection } }) =>
        dispatch({ type: 'select', selection })
      }
      onSubmitEditing={() => dispatch({ type: 'submit' })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[
        styles.field,
        {
          color: isShowingAnswer(state) ? colors.primary : colors.onSurface,
          fontSize: Math.max(
            MIN_FONT_SIZE,
            Math.min(MAX_FONT_SIZE, fittedFontSize),
          ),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    height: 72,
    padding: 0,
    fontFamily: FONTS.medium,
    textAlign: 'right',
  },
});
