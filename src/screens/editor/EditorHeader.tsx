import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDraftSelector } from './useDraft';

interface EditorHeaderProps {
  onBack: () => void;
  onSave: () => void;
}

export function EditorHeader({
  onBack,
  onSave,
}: EditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const name = useDraftSelector(draft => draft.name.trim());
  return (
    <ScreenHeader title={name || t('editor.untitled')} onBack={onBack}>
      <Button label={t('common.save')} onPress={onSave} />
    </ScreenHeader>
  );
}
