import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAppDispatch } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { configDeleted } from '../../store/configsSlice';
import type { WidgetConfig } from '../../types/widget';
import { useIsPinned } from './useIsPinned';

interface DeleteConfigSheetProps {
  config: WidgetConfig;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteConfigSheet({
  config,
  onDeleted,
  onClose,
}: DeleteConfigSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isPinned = useIsPinned(config.id);
  return (
    <ConfirmSheet
      icon="trash-2"
      title={t('home.delete.title', { name: config.name })}
      message={t(
        isPinned ? 'home.delete.messageWhenPinned' : 'home.delete.message',
      )}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={() => {
        dispatch(configDeleted(config.id));
        showToast(t('home.delete.done'));
        onDeleted?.();
      }}
      onClose={onClose}
    />
  );
}
