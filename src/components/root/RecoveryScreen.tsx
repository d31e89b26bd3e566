import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

export function RecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="triangle-alert"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button
          label={t('common.retry')}
          onPress={() => resetErrorBoundary()}
        />
      </EmptyState>
    </Screen>
  );
}
