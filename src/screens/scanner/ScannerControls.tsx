import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';

interface ScannerControlsProps {
  isCameraBusy: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
  onToggleTorch: () => void;
}

export function ScannerControls({
  isCameraBusy,
  hasTorch,
  isTorchOn,
  onToggleTorch,
}: ScannerControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <AppText
        accessibilityLiveRegion="polite"
        variant="bodyStrong"
        color={isCameraBusy ? 'warning' : 'onSurface'}
        style={styles.text}
      >
        {t(isCameraBusy ? 'scanner.busy.title' : 'scanner.hint')}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" style={styles.text}>
        {t(isCameraBusy ? 'scanner.busy.message' : 'scanner.privacy')}
      </AppText>
      {hasTorch && (
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          icon="flashlight"
          iconSize={26}
          label={t('scanner.torch')}
          color={isTorchOn ? 'onPrimary' : 'onSurface'}
          background={isTorchOn ? 'primary' : 'outline'}
          onPress={onToggleTorch}
          style={styles.torch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: 2, paddingTop: 4 },
  text: { textAlign: 'center' },
  torch: { width: 64, height: 64, marginTop: 14 },
});
