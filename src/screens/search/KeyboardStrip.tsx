import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText';
import { EngineBadge } from '../../components/EngineBadge';
import { Touchable } from '../../components/Touchable';
import { ENGINE_IDS, ENGINES, type EngineId } from '../../constants/engines';
import { useTheme } from '../../hooks/useTheme';
import { PILL_RADIUS, SCREEN_MARGIN } from '../../theme/theme';
import { GROUP_SIZE } from './resultRows';
import { useSearchActions } from './useSearchActions';

const CHIP_HIT_SLOP = { top: 6, bottom: 6 };

interface KeyboardStripProps {
  suggestions: string[];
  engineId: EngineId;
  onSelectEngine: (engineId: EngineId) => void;
}

/** The top suggestions, which the keyboard would hide, or else the engines. */
function KeyboardStripView({
  suggestions,
  engineId,
  onSelectEngine,
}: KeyboardStripProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fillField, searchWeb } = useSearchActions();
  const hasSuggestions = suggestions.length > 0;

  const renderSuggestion = (
    suggestion: string,
    index: number,
  ): ReactElement => (
    <Touchable
      key={index}
      aria-label={t('search.searchFor', { query: suggestion })}
      hitSlop={CHIP_HIT_SLOP}
      onPress={() => searchWeb(suggestion)}
      onLongPress={() => fillField(`${suggestion} `)}
      style={[styles.chip, { backgroundColor: colors.surfaceVariant }]}
    >
      <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {suggestion}
      </AppText>
    </Touchable>
  );

  const renderEngine = (id: EngineId): ReactElement => (
    <Touchable
      key={id}
      aria-label={t('search.searchWith', { engine: ENGINES[id].name })}
      aria-selected={id === engineId}
      hitSlop={CHIP_HIT_SLOP}
      onPress={() => onSelectEngine(id)}
      style={[
        styles.chip,
        styles.engineChip,
        {
          backgroundColor:
            id === engineId ? colors.primaryContainer : colors.surface,
        },
      ]}
    >
      <EngineBadge engineId={id} size={24} />
      <AppText
        variant="captionStrong"
        color={id === engineId ? 'primary' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1.4}
      >
        {ENGINES[id].name}
      </AppText>
    </Touchable>
  );

  return (
    <ScrollView
      key={hasSuggestions ? 'suggestions' : 'engines'}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, { borderColor: colors.outline }]}
      contentContainerStyle={styles.content}
    >
      {hasSuggestions
        ? suggestions.slice(0, GROUP_SIZE).map(renderSuggestion)
        : ENGINE_IDS.map(renderEngine)}
    </ScrollView>
  );
}

export const KeyboardStrip = memo(
  KeyboardStripView,
  // Each keystroke brings a new list, which is usually empty or unchanged.
  ({ suggestions, ...props }, { suggestions: nextSuggestions, ...nextProps }) =>
    shallowEqual(suggestions, nextSuggestions) &&
    shallowEqual(props, nextProps),
);

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  chip: {
    height: 36,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: PILL_RADIUS,
  },
  engineChip: { paddingStart: 6, paddingEnd: 12 },
});
