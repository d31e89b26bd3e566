import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../components/AppIcon';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { InstalledApp } from '../../services/apps';
import type { SlotParameter } from './parameterRules';

interface AppOptionProps {
  app: InstalledApp;
  isSelected: boolean;
  onSelect: (parameter: SlotParameter) => void;
}

export const AppOption = memo(function AppOptionView({
  app,
  isSelected,
  onSelect,
}: AppOptionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={app.label}
      subtitle={app.isWorkProfile && t('common.workApp')}
      maxLineCount={1}
      leading={<AppIcon app={app} />}
      trailing={isSelected && <Icon name="check" color="primary" />}
      onPress={() => onSelect({ param: app.id, paramLabel: app.label })}
    />
  );
});
