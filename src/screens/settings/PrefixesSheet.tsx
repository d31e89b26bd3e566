import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { BottomSheet } from '../../components/BottomSheet';
import { EngineBadge } from '../../components/EngineBadge';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SheetMessage } from '../../components/SheetMessage';
import { ENGINE_IDS, ENGINES, type EngineId } from '../../constants/engines';
import { useAppSelector } from '../../hooks/useStore';
import { PrefixForm } from './PrefixForm';

interface PrefixesSheetProps {
  onClose: () => void;
}

export function PrefixesSheet({ onClose }: PrefixesSheetProps): ReactElement {
  const { t } = useTranslation();
  const prefixes = useAppSelector(state => state.settings.enginePrefixes);
  const [editedEngineId, setEditedEngineId] = useState<EngineId | null>(null);
  const closeForm = (): void => setEditedEngineId(null);

  // The list stays mounted under the form to keep its scroll offset.
  return (
    <>
      <BottomSheet title={t('settings.prefixes.title')} onClose={onClose}>
        <SheetMessage>{t('settings.prefixes.explanation')}</SheetMessage>
        <View aria-hidden={editedEngineId !== null} collapsable={false}>
          {ENGINE_IDS.map(engineId => (
            <ListRow
              key={engineId}
              aria-label={t('settings.prefixes.rowLabel', {
                engine: ENGINES[engineId].name,
                prefix: prefixes[engineId],
              })}
              title={ENGINES[engineId].name}
              maxLineCount={1}
              leading={<EngineBadge engineId={engineId} />}
              trailing={
                <>
                  <Badge label={`!${prefixes[engineId]}`} tone="primary" />
                  <Icon name="pencil" size={18} color="onSurfaceVariant" />
                </>
              }
              onPress={() => setEditedEngineId(engineId)}
            />
          ))}
        </View>
      </BottomSheet>
      {editedEngineId && (
        <BottomSheet
          title={t('settings.prefixes.editTitle', {
            engine: ENGINES[editedEngineId].name,
          })}
          onClose={closeForm}
        >
          <PrefixForm engineId={editedEngineId} onSaved={closeForm} />
        </BottomSheet>
      )}
    </>
  );
}
