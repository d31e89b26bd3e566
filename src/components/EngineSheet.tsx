import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ENGINE_IDS, ENGINES, type EngineId } from '../constants/engines';
import { useAppSelector } from '../hooks/useStore';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { BottomSheet } from './BottomSheet';
import { EngineBadge } from './EngineBadge';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** Larger text needs the badge's width, or a long engine name is split. */
const MAX_BADGE_FONT_SCALE = 1.5;

interface EngineSheetProps {
  selectedEngineId: EngineId;
  /** Runs after `onClose`. */
  onSelect: (engineId: EngineId) => void;
  onClose: () => void;
}

export function EngineSheet({
  selectedEngineId,
  onSelect,
  onClose,
}: EngineSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasBadges = useWindowDimensions().fontScale <= MAX_BADGE_FONT_SCALE;
  const prefixes = useAppSelector(state => state.settings.enginePrefixes);

  const describeLimits = (engineId: EngineId): string | undefined => {
    const { needsKey, suggestEndpoint } = ENGINES[engineId];
    if (needsKey) {
      return t('common.engines.needsKey');
    }
    return suggestEndpoint ? undefined : t('common.engines.noSuggestions');
  };

  return (
    <BottomSheet title={t('common.engines.title')} onClose={onClose}>
      <View role="radiogroup" collapsable={false}>
        {ENGINE_IDS.map(engineId => {
          const { name, privateFocused } = ENGINES[engineId];
          const isSelected = engineId === selectedEngineId;
          const limits = describeLimits(engineId);
          const details = [
            privateFocused && t('common.engines.privacyFocused'),
            limits,
          ];
          return (
            <View
              key={engineId}
              style={[
                styles.option,
                isSelected && { backgroundColor: colors.primaryContainer },
              ]}
            >
              <ListRow
                role="radio"
                aria-label={name}
                aria-checked={isSelected}
                accessibilityHint={details.filter(Boolean).join('. ')}
                title={name}
                subtitle={limits}
                leading={hasBadges && <EngineBadge engineId={engineId} />}
                trailing={
                  <View style={styles.details}>
                    {privateFocused && (
                      <Icon name="shield-check" size={18} color="primary" />
                    )}
                    <View style={styles.prefix}>
                      <Badge label={`!${prefixes[engineId]}`} />
                    </View>
                  </View>
                }
                onPress={() => {
                  onClose();
                  onSelect(engineId);
                }}
              />
            </View>
          );
        })}
      </View>
      <View aria-hidden style={styles.legend}>
        <Icon name="shield-check" size={16} color="primary" />
        <AppText variant="caption" color="onSurfaceVariant">
          {t('common.engines.privacyFocused')}
        </AppText>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: { borderRadius: 16 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  prefix: { minWidth: 60, alignItems: 'flex-end' },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
