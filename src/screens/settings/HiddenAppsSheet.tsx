import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { SheetMessage } from '../../components/SheetMessage';
import { useInstalledApps } from '../../hooks/useInstalledApps';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { appRestored } from '../../store/settingsSlice';

interface HiddenAppsSheetProps {
  onClose: () => void;
}

export function HiddenAppsSheet({
  onClose,
}: HiddenAppsSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hiddenAppIds = useAppSelector(state => state.settings.hiddenAppIds);
  const { status, apps, reload } = useInstalledApps();

  const renderContent = (): ReactElement => {
    if (status === 'loading') {
      return <LoadingIndicator />;
    }
    if (status === 'failed') {
      return (
        <>
          <SheetMessage>{t('settings.hiddenApps.failed')}</SheetMessage>
          <Button label={t('common.retry')} onPress={reload} />
        </>
      );
    }
    const hiddenApps = apps.filter(app => hiddenAppIds.includes(app.id));
    if (hiddenApps.length === 0) {
      return <SheetMessage>{t('settings.hiddenApps.empty')}</SheetMessage>;
    }
    return (
      <View>
        {hiddenApps.map(app => (
          <ListRow
            key={app.id}
            title={app.label}
            subtitle={app.isWorkProfile && t('common.workApp')}
            maxLineCount={2}
            leading={<AppIcon app={app} />}
            actions={
              <Button
                label={t('settings.hiddenApps.restore')}
                aria-label={t('settings.hiddenApps.restoreLabel', {
                  app: app.label,
                })}
                variant="tonal"
                isCompact
                onPress={() => dispatch(appRestored(app.id))}
              />
            }
          />
        ))}
      </View>
    );
  };

  return (
    <BottomSheet
      title={t('settings.hiddenApps.title')}
      illustration={<IconTile icon="eye-off" tone="primary" size={64} />}
      footer={
        <Button label={t('common.done')} variant="neutral" onPress={onClose} />
      }
      onClose={onClose}
    >
      {renderContent()}
    </BottomSheet>
  );
}
