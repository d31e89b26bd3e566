import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import type { WidgetConfig } from '../../types/widget';
import { describeConfig } from './describeConfig';
import { PreviewCard } from './PreviewCard';
import { useIsPinned } from './useIsPinned';

interface ConfigCardProps {
  config: WidgetConfig;
  onEdit: (config: WidgetConfig) => void;
  onPin: (config: WidgetConfig) => void;
  onShowActions: (config: WidgetConfig) => void;
}

export const ConfigCard = memo(function ConfigCardView({
  config,
  onEdit,
  onPin,
  onShowActions,
}: ConfigCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, name } = config;
  const isPinned = useIsPinned(id);
  return (
    <PreviewCard
      config={config}
      title={name}
      subtitle={describeConfig(t, config)}
      aria-label={t('home.edit', { name })}
      onPress={() => onEdit(config)}
      onLongPress={() => onShowActions(config)}
    >
      {isPinned && <Badge label={t('home.onHomeScreen')} />}
      {isPinned === false && (
        <Button
          label={t('home.addToHome')}
          aria-label={t('home.addNamedToHome', { name })}
          variant="tonal"
          isCompact
          onPress={() => onPin(config)}
        />
      )}
      <IconButton
        icon="ellipsis-vertical"
        iconSize={20}
        label={t('home.moreActions', { name })}
        onPress={() => onShowActions(config)}
      />
    </PreviewCard>
  );
});
