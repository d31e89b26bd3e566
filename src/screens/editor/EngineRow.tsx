import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EngineBadge } from '../../components/EngineBadge';
import { EngineSheet } from '../../components/EngineSheet';
import { Chevron } from '../../components/Chevron';
import { ListRow } from '../../components/ListRow';
import { ENGINES } from '../../constants/engines';
import { useDraftField } from './useDraft';

export function EngineRow(): ReactElement {
  const { t } = useTranslation();
  const [engineId, setEngineId] = useDraftField('engineId');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('editor.engine')}
        subtitle={ENGINES[engineId].name}
        leading={<EngineBadge engineId={engineId} size={40} />}
        trailing={<Chevron />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <EngineSheet
          selectedEngineId={engineId}
          onSelect={setEngineId}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
