import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../hooks/useRuntime';
import { ColorMixer } from './ColorMixer';
import { ColorSwatch } from './ColorSwatch';
import { HexField } from './HexField';
import { useDraftSelector, useDraftStore } from './useDraft';

const WALLPAPER_COLORS_API = 31;
const MIN_HEX_FIELD_WIDTH = 130;

const SWATCHES = [
  { name: 'automatic', colorHex: null },
  { name: 'midnight', colorHex: '#0B0F1A' },
  { name: 'cream', colorHex: '#FFF6EE' },
  { name: 'sky', colorHex: '#DCEAFF' },
  { name: 'green', colorHex: '#1F9D62' },
  { name: 'violet', colorHex: '#7B5BE0' },
] as const;

export function ColorSection(): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { apiLevel } = useServices().device;
  const { updateDraft } = useDraftStore();
  const usesWallpaper = useDraftSelector(draft => draft.dynamicColor);
  const [isMixerOpen, setIsMixerOpen] = useState(false);

  return (
    <Section title={t('editor.color.title')}>
      <Card hasDividers>
        <View style={styles.picker}>
          <View
            role="radiogroup"
            collapsable={false}
            aria-label={t('editor.color.title')}
            style={styles.swatches}
          >
            {SWATCHES.map(({ name, colorHex }) => (
              <ColorSwatch
                key={name}
                label={t(`editor.color.swatches.${name}`)}
                colorHex={colorHex}
              />
            ))}
          </View>
          <View style={styles.custom}>
            <View
              style={[
                styles.hexField,
                { flexBasis: MIN_HEX_FIELD_WIDTH * fontScale },
              ]}
            >
              <HexField />
            </View>
            <Button
              label={t('editor.color.mix')}
              aria-label={t('editor.color.mixLabel')}
              aria-expanded={isMixerOpen}
              icon={isMixerOpen ? 'chevron-up' : 'palette'}
              variant={isMixerOpen ? 'tonal' : 'neutral'}
              onPress={() => setIsMixerOpen(!isMixerOpen)}
              style={styles.mixButton}
            />
          </View>
          {isMixerOpen && <ColorMixer />}
        </View>
        {apiLevel >= WALLPAPER_COLORS_API && (
          <SwitchRow
            icon="wallpaper"
            title={t('editor.color.wallpaper')}
            subtitle={t('editor.color.wallpaperHint')}
            isOn={usesWallpaper}
            onChange={dynamicColor =>
              updateDraft({ dynamicColor, hexText: null })
            }
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 12, padding: 16, paddingTop: 12 },
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -4,
  },
  custom: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 8,
  },
  // The button grows only when large text wraps it onto its own line.
  hexField: { flexGrow: 100, flexShrink: 1 },
  mixButton: { flexGrow: 1, minHeight: 50, borderRadius: 14 },
});
