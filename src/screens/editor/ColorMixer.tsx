import { colord, type HslColor } from 'colord';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseHexColor } from '../../widget/hexColor';
import { createColorChanges } from './draftRules';
import { SliderRow } from './SliderRow';
import { useDraftSelector, useDraftStore } from './useDraft';

const RGB_DIGIT_COUNT = 6;
const MAX_HUE = 360;

function formatHex(hsl: HslColor): string {
  return colord(hsl).toHex().toUpperCase();
}

const HUE_TRACK = [0, 60, 120, 180, 240, 300, MAX_HUE].map(h =>
  formatHex({ h, s: 85, l: 55 }),
);

export function ColorMixer(): ReactElement {
  const { t } = useTranslation();
  const { updateDraft } = useDraftStore();
  const colorHex = useDraftSelector(draft => draft.colorHex);
  const { rgbHex } = parseHexColor(colorHex);
  // Grey, black and white have no hue, so the hex alone would reset the sliders.
  const [mixedHsl, setMixedHsl] = useState<HslColor | null>(null);
  const hsl =
    mixedHsl && formatHex(mixedHsl) === rgbHex
      ? mixedHsl
      : colord(rgbHex).toHsl();

  const mixColor = (changes: Partial<HslColor>): void => {
    const nextHsl = { ...hsl, ...changes };
    const alphaPrefix = colorHex.slice(0, -RGB_DIGIT_COUNT);
    setMixedHsl(nextHsl);
    updateDraft(createColorChanges(alphaPrefix + formatHex(nextHsl).slice(1)));
  };

  return (
    <View style={styles.mixer}>
      <SliderRow
        label={t('editor.color.hue')}
        value={hsl.h}
        maxValue={MAX_HUE}
        unit="degrees"
        trackColors={HUE_TRACK}
        onChange={h => mixColor({ h })}
      />
      <SliderRow
        label={t('editor.color.saturation')}
        value={hsl.s}
        maxValue={100}
        unit="percent"
        trackColors={[0, 100].map(s => formatHex({ h: hsl.h, s, l: 50 }))}
        onChange={s => mixColor({ s })}
      />
      <SliderRow
        label={t('editor.color.lightness')}
        value={hsl.l}
        maxValue={100}
        unit="percent"
        trackColors={[5, 50, 92].map(l => formatHex({ ...hsl, l }))}
        onChange={l => mixColor({ l })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mixer: { gap: 4, marginTop: 4, marginBottom: -12 },
});
