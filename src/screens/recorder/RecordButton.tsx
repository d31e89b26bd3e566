import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { PILL_RADIUS } from '../../theme/theme';

interface RecordButtonProps {
  isRecording: boolean;
  onPress: () => void;
}

export function RecordButton({
  isRecording,
  onPress,
}: RecordButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t(isRecording ? 'recorder.stop' : 'recorder.record')}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: isRecording ? colors.error : colors.primary },
      ]}
    >
      {isRecording ? (
        <View
          style={[styles.stopSymbol, { backgroundColor: colors.onError }]}
        />
      ) : (
        <Icon name="mic" size={30} color="onPrimary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 4,
    borderRadius: PILL_RADIUS,
  },
  stopSymbol: { width: 26, height: 26, borderRadius: 6 },
});
