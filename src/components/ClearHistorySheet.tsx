import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/useRuntime';
import { useAppDispatch } from '../hooks/useStore';
import { useToast } from '../hooks/useToast';
import { historyCleared } from '../store/historySlice';
import { trackEvent } from '../utils/telemetry';
import { ConfirmSheet } from './ConfirmSheet';

interface ClearHistorySheetProps {
  onClose: () => void;
}

export function ClearHistorySheet({
  onClose,
}: ClearHistorySheetProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const clearHistory = (): void => {
    dispatch(historyCleared());
    services.widgets.clearAppLaunches();
    trackEvent(services, 'historyCleared');
    showToast(t('common.clearHistory.done'));
  };

  return (
    <ConfirmSheet
      icon="trash-2"
      title={t('common.clearHistory.title')}
      message={t('common.clearHistory.message')}
      confirmLabel={t('common.clearHistory.confirm')}
      isDestructive
      onConfirm={clearHistory}
      onClose={onClose}
    />
  );
}
