import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { PermissionSheet } from '../../components/PermissionSheet';
import { StorageNotice } from '../../components/StorageNotice';
import { TEMPLATE_IDS } from '../../constants/templates';
import { useHasPermission } from '../../hooks/useHasPermission';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { configSaved } from '../../store/configsSlice';
import { selectIsLoading, selectWidgetConfig } from '../../store/selectors';
import type { WidgetConfig } from '../../types/widget';
import { ConfigOption } from './ConfigOption';
import { createNewConfig } from './newConfigs';
import { PreviewList } from './PreviewList';

interface ChooseConfigSheetProps {
  widgetId: number;
  onClose: () => void;
}

/** Binds `widgetId` to a stored config, or to a new default bar or template. */
export function ChooseConfigSheet({
  widgetId,
  onClose,
}: ChooseConfigSheetProps): ReactElement {
  const { t } = useTranslation();
  const { services, store } = useRuntime();
  const showToast = useToast();
  const isLoading = useAppSelector(selectIsLoading);
  const storedConfigs = useAppSelector(state => state.configs);
  const boundConfig = useAppSelector(state =>
    selectWidgetConfig(state, widgetId),
  );
  const hasMediaAccess = useHasPermission('notificationListener');
  const [needsMediaAccess, setNeedsMediaAccess] = useState(false);
  const newConfigs = useMemo(
    () =>
      isLoading
        ? []
        : [undefined, ...TEMPLATE_IDS].map(templateId =>
            createNewConfig(store.getState(), templateId),
          ),
    [isLoading, store],
  );
  const unsavedConfigs = newConfigs.filter(
    ({ id }) => !storedConfigs.some(config => config.id === id),
  );

  const bindConfig = async (config: WidgetConfig): Promise<void> => {
    const isNew = unsavedConfigs.includes(config);
    if (isNew) {
      store.dispatch(configSaved(config));
    }
    await services.widgets.bindWidget(widgetId, config.id);
    if (isNew && config.showNowPlaying && !hasMediaAccess) {
      setNeedsMediaAccess(true);
    } else {
      onClose();
    }
  };
  const chooseConfig = (config: WidgetConfig): void => {
    bindConfig(config).catch(() => showToast(t('home.choose.failed')));
  };

  if (needsMediaAccess) {
    return (
      <PermissionSheet permission="notificationListener" onClose={onClose} />
    );
  }
  return (
    <BottomSheet
      title={t('home.choose.title')}
      isScrollable={false}
      onClose={onClose}
    >
      <StorageNotice />
      <PreviewList
        data={[...storedConfigs, ...unsavedConfigs]}
        ListEmptyComponent={LoadingIndicator}
        style={styles.list}
        renderCard={config => (
          <ConfigOption
            config={config}
            isSelected={config.id === boundConfig?.id}
            isNew={unsavedConfigs.includes(config)}
            onChoose={chooseConfig}
          />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
});
