import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionSheet } from '../../components/PermissionSheet';
import { RowLink } from '../../components/RowLink';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectHasPermission } from '../../store/selectors';
import { sourceToggled } from '../../store/settingsSlice';
import type { IconName } from '../../types/icon';
import type { PermissionId } from '../../types/permission';
import type { LocalSourceId } from '../../types/settings';

const SOURCES: Record<
  LocalSourceId,
  { icon: IconName; permission?: PermissionId }
> = {
  apps: { icon: 'layout-grid' },
  contacts: { icon: 'users-round', permission: 'contacts' },
  settings: { icon: 'settings' },
  files: { icon: 'folder', permission: 'allFiles' },
};

interface SourceRowProps {
  sourceId: LocalSourceId;
}

export function SourceRow({ sourceId }: SourceRowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { icon, permission } = SOURCES[sourceId];
  const title = t(`settings.sources.${sourceId}.title`);
  const isOn = useAppSelector(state => state.settings.enabledSources[sourceId]);
  const needsAccess = useAppSelector(
    state => !!permission && !selectHasPermission(state, permission),
  );
  const [isAskingAccess, setIsAskingAccess] = useState(false);

  const toggleSource = (isEnabled: boolean): void => {
    dispatch(sourceToggled({ sourceId, isEnabled }));
    setIsAskingAccess(isEnabled && needsAccess);
  };

  return (
    <>
      <SwitchRow
        icon={icon}
        title={title}
        subtitle={t(`settings.sources.${sourceId}.hint`)}
        isOn={isOn}
        onChange={toggleSource}
      />
      {isOn && needsAccess && (
        <RowLink
          label={t('settings.sources.allow', { source: title })}
          onPress={() => setIsAskingAccess(true)}
        />
      )}
      {isAskingAccess && permission && (
        <PermissionSheet
          permission={permission}
          onClose={() => setIsAskingAccess(false)}
        />
      )}
    </>
  );
}
