import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Evaluation } from '../../utils/evaluateExpression';
import { Numerals } from '../tools/Numerals';

const LONG_RESULT_LENGTH = 13;

interface OutcomeLineProps {
  outcome: Evaluation | null;
}

function formatResult(result: string): string {
  return result
    .replace(/\d+/, integerPart => integerPart.replace(/\B(?=(\d{3})+$)/g, ','))
    .replace('-', '−');
}

export function OutcomeLine({ outcome }: OutcomeLineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" collapsable={false} style={styles.line}>
      {!!outcome?.result && (
        <Numerals
          fontSize={outcome.result.length > LONG_RESULT_LENGTH ? 18 : 30}
          color="onSurfaceVariant"
          style={styles.result}
        >
          {formatResult(outcome.result)}
        </Numerals>
      )}
      {!!outcome?.error && (
        <>
          <AppText
            variant="caption"
            color="error"
            maxFontSizeMultiplier={1.3}
            style={styles.cause}
          >
            {t(`calculator.errors.${outcome.error}`)}
          </AppText>
          <Numerals fontSize={30} color="error">
            {t('calculator.error')}
          </Numerals>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 12,
  },
  result: { flex: 1, textAlign: 'right' },
  cause: { flex: 1, textAlign: 'right' },
});
