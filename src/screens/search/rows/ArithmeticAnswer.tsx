import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useCopyText } from '../../../hooks/useCopyText';
import { formatExpression } from '../../../utils/formatExpression';

const MAX_LENGTH_FOR_LARGE_TEXT = 7;

interface ArithmeticAnswerProps {
  expression: string;
  result: string;
}

export function ArithmeticAnswer({
  expression,
  result,
}: ArithmeticAnswerProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <View style={styles.answer}>
      <AppText color="onSurfaceVariant" numberOfLines={2}>
        {formatExpression(expression)} =
      </AppText>
      <View style={styles.resultRow}>
        <AppText
          accessibilityLiveRegion="polite"
          variant={
            result.length > MAX_LENGTH_FOR_LARGE_TEXT ? 'header' : 'display'
          }
          maxFontSizeMultiplier={1.3}
          style={styles.result}
        >
          {result}
        </AppText>
        <Button
          label={t('common.copy')}
          icon="copy"
          variant="tonal"
          isCompact
          onPress={() => copyText(result)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: 20, paddingVertical: 16 },
  resultRow: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  result: { flex: 1 },
});
