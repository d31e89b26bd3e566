import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

interface LoadFailureProps {
  tool: 'recorder' | 'timer';
  onRetry: () => void;
}

export function LoadFailure({ tool, onRetry }: LoadFailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="circle-alert"
      tone="error"
      title={t(`${tool}.loadFailed.title`)}
      message={t(`${tool}.loadFailed.message`)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
