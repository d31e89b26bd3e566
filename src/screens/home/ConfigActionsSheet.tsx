import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { IconName } from '../../types/icon';
import type { WidgetConfig } from '../../types/widget';
import { useIsPinned } from './useIsPinned';

type ConfigAction = (config: WidgetConfig) => void;

/** Each action runs after `onClose`. */
interface ConfigActionsSheetProps {
  config: WidgetConfig;
  onEdit: ConfigAction;
  onPin: ConfigAction;
  onDuplicate: ConfigAction;
  onDelete: ConfigAction;
  onClose: () => void;
}

export function ConfigActionsSheet({
  config,
  onEdit,
  onPin,
  onDuplicate,
  onDelete,
  onClose,
}: ConfigActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const isPinned = useIsPinned(config.id);

  const renderAction = (
    icon: IconName,
    title: string,
    action: ConfigAction,
  ): ReactElement => (
    <ListRow
      title={title}
      titleColor={action === onDelete ? 'error' : undefined}
      leading={
        <IconTile
          icon={icon}
          tone={action === onDelete ? 'error' : 'neutral'}
        />
      }
      onPress={() => {
        onClose();
        action(config);
      }}
    />
  );

  return (
    <BottomSheet title={config.name} onClose={onClose}>
      <View>
        {renderAction('pencil', t('home.actions.edit'), onEdit)}
        {renderAction(
          'house-plus',
          t(isPinned ? 'home.actions.addAnother' : 'home.addToHomeScreen'),
          onPin,
        )}
        {renderAction('copy', t('home.actions.duplicate'), onDuplicate)}
        {renderAction('trash-2', t('common.delete'), onDelete)}
      </View>
    </BottomSheet>
  );
}
