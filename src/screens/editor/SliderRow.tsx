import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useServices } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, PILL_RADIUS } from '../../theme/theme';

const THUMB_SIZE = 20;
const GRADIENT_HEIGHT = 8;

export interface SliderRowProps {
  label: string;
  value: number;
  maxValue: number;
  unit?: 'percent' | 'degrees' | 'dp';
  /** Replaces the plain track with a gradient. */
  trackColors?: string[];
  onChange: (value: number) => void;
}

export function SliderRow({
  label,
  value,
  maxValue,
  unit,
  trackColors,
  onChange,
}: SliderRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Gradient } = useServices().views;
  const valueText = unit ? t(`editor.units.${unit}`, { value }) : `${value}`;
  return (
    <View>
      <View aria-hidden style={styles.heading}>
        <AppText style={styles.label}>{label}</AppText>
        <AppText color="onSurfaceVariant" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      <View>
        {trackColors && (
          <Gradient colors={trackColors} angle={90} style={styles.gradient} />
        )}
        <Slider
          accessibilityLabel={label}
          // TalkBack otherwise reads only a percentage of the track.
          accessibilityValue={{ text: valueText }}
          value={value}
          maximumValue={maxValue}
          step={1}
          onValueChange={onChange}
          thumbSize={THUMB_SIZE}
          thumbTintColor={trackColors ? colors.onSurface : colors.primary}
          minimumTrackTintColor={trackColors ? 'transparent' : colors.primary}
          maximumTrackTintColor={trackColors ? 'transparent' : colors.outline}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: 12, marginBottom: -6 },
  label: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
  // The style reaches only the library's wrapper; a row stretches the native view.
  slider: { height: MIN_TOUCH_SIZE, flexDirection: 'row' },
  gradient: {
    position: 'absolute',
    top: (MIN_TOUCH_SIZE - GRADIENT_HEIGHT) / 2,
    start: THUMB_SIZE / 2,
    end: THUMB_SIZE / 2,
    height: GRADIENT_HEIGHT,
    borderRadius: PILL_RADIUS,
  },
});
