import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { BottomSheet } from '../../components/BottomSheet';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../hooks/useRuntime';
import { useAppDispatch } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import type { InstalledApp } from '../../services/apps';
import { appHidden, appRestored } from '../../store/settingsSlice';
import { useSearchActions } from './useSearchActions';

interface AppActionsSheetProps {
  app: InstalledApp;
  onClose: () => void;
}

export function AppActionsSheet({
  app,
  onClose,
}: AppActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { apps } = useServices();
  const { openAppInfo } = useSearchActions();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const showInfo = (): void => {
    onClose();
    openAppInfo(app.id);
  };
  const hideApp = (): void => {
    onClose();
    dispatch(appHidden(app.id));
    showToast(t('search.app.hidden', { app: app.label }), {
      label: t('common.undo'),
      onPress: () => dispatch(appRestored(app.id)),
    });
  };
  const uninstallApp = (): void => {
    onClose();
    apps
      .uninstallApp(app.id)
      .catch(() => showToast(t('common.noAppAvailable')));
  };

  return (
    <BottomSheet
      title={app.label}
      illustration={<AppIcon app={app} size={64} />}
      onClose={onClose}
    >
      <View>
        <ListRow
          title={t('search.app.info')}
          leading={<IconTile icon="info" />}
          onPress={showInfo}
        />
        <ListRow
          title={t('search.app.hide')}
          subtitle={t('search.app.hideHint')}
          leading={<IconTile icon="eye-off" />}
          onPress={hideApp}
        />
        {app.canUninstall && (
          <ListRow
            title={t('search.app.uninstall')}
            titleColor="error"
            leading={<IconTile icon="trash-2" tone="error" />}
            onPress={uninstallApp}
          />
        )}
      </View>
    </BottomSheet>
  );
}
