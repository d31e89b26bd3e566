import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Numerals } from '../tools/Numerals';
import { EMPTY_ENTRY } from './timerEntry';

const MIN_HEIGHT_FOR_LARGE_DIGITS = 700;

interface EntryDisplayProps {
  entry: string;
}

export function EntryDisplay({ entry }: EntryDisplayProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const fontSize = height < MIN_HEIGHT_FOR_LARGE_DIGITS ? 60 : 88;
  const color = entry === EMPTY_ENTRY ? 'onSurfaceVariant' : 'onSurface';
  const minutes = entry.slice(0, 2);
  const seconds = entry.slice(2);

  const renderField = (digits: string, unit: string): ReactElement => (
    <View style={styles.field}>
      <Numerals fontSize={fontSize} color={color}>
        {digits}
      </Numerals>
      <AppText
        variant="captionStrong"
        color="onSurfaceVariant"
        style={styles.unit}
      >
        {unit}
      </AppText>
    </View>
  );

  return (
    <View
      accessible
      aria-live="polite"
      aria-label={t('timer.entry', {
        minutes: Number(minutes),
        seconds: Number(seconds),
      })}
      style={styles.display}
    >
      {renderField(minutes, t('timer.minutes'))}
      <Numerals fontSize={fontSize} color={color}>
        :
      </Numerals>
      {renderField(seconds, t('timer.seconds'))}
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexDirection: 'row', justifyContent: 'center' },
  field: { alignItems: 'center' },
  unit: { marginTop: -8 },
});
