import { useScrollToTop } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import { AdBanner } from '../../components/AdBanner';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/TabScreen';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import type { TabProps } from '../../navigation/routes';
import { configSaved } from '../../store/configsSlice';
import type { WidgetConfig } from '../../types/widget';
import { reportError } from '../../utils/telemetry';
import { ConfigActionsSheet } from './ConfigActionsSheet';
import { ConfigCard } from './ConfigCard';
import { CreateButtons } from './CreateButtons';
import { DeleteConfigSheet } from './DeleteConfigSheet';
import { FirstWidgetPrompt } from './FirstWidgetPrompt';
import { createNewConfig, duplicateConfig } from './newConfigs';
import { PinInstructionsSheet } from './PinInstructionsSheet';
import { PinOfferSheet } from './PinOfferSheet';
import { PreviewList } from './PreviewList';

interface OpenSheet {
  kind: 'actions' | 'delete' | 'pinInstructions';
  config: WidgetConfig;
}

export function HomeScreen({
  navigation,
  route,
}: TabProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const { services, store } = useRuntime();
  const showToast = useToast();
  const configs = useAppSelector(state => state.configs);
  // After a failed read, an empty list does not mean that the user has no widgets.
  const isLoaded = useAppSelector(
    state => state.persistence.loadStatus === 'loaded',
  );
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const savedConfig = configs.find(
    config => config.id === route.params?.savedConfigId,
  );
  const listRef = useRef<FlatList<WidgetConfig>>(null);
  useScrollToTop(listRef);

  // A new config is first in the list, so show it.
  const configCount = configs.length;
  const previousCount = useRef(configCount);
  useEffect(() => {
    if (configCount > previousCount.current) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
    previousCount.current = configCount;
  }, [configCount]);

  const closeSheet = (): void => setSheet(null);
  const showActions = useCallback(
    (config: WidgetConfig) => setSheet({ kind: 'actions', config }),
    [],
  );
  const openEditor = useCallback(
    (config: WidgetConfig) => navigation.navigate('Editor', { config }),
    [navigation],
  );
  const pinConfig = useCallback(
    async (config: WidgetConfig) => {
      const canPin = await services.widgets
        .requestPin(config.id, config.size)
        .catch(error => reportError(services, error));
      if (!canPin) {
        setSheet({ kind: 'pinInstructions', config });
      }
    },
    [services],
  );
  const pinDefaultBar = (): void => {
    const config = createNewConfig(store.getState());
    store.dispatch(configSaved(config));
    pinConfig(config);
  };
  const saveDuplicate = (config: WidgetConfig): void => {
    const duplicate = duplicateConfig(store.getState(), config);
    store.dispatch(configSaved(duplicate));
    showToast(t('home.actions.duplicated', { name: duplicate.name }));
  };

  const isFirstRun = isLoaded && configCount === 0;
  const createButtons = (
    <CreateButtons
      isSecondary={isFirstRun}
      onNewWidget={() => openEditor(createNewConfig(store.getState()))}
      onTemplates={() => navigation.navigate('Templates')}
    />
  );

  return (
    <>
      <TabScreen
        title={t('home.title')}
        headerActions={
          <IconButton
            icon="search"
            label={t('home.openSearch')}
            color="onSurface"
            background="surfaceVariant"
            onPress={() => services.searchWindow.open()}
          />
        }
      >
        {contentStyle => (
          <PreviewList
            ref={listRef}
            data={configs}
            contentContainerStyle={contentStyle}
            ListHeaderComponent={
              <View style={styles.header}>
                {isFirstRun ? (
                  <FirstWidgetPrompt onPinDefaultBar={pinDefaultBar}>
                    {createButtons}
                  </FirstWidgetPrompt>
                ) : (
                  createButtons
                )}
                <AdBanner placement="home" />
              </View>
            }
            renderCard={config => (
              <ConfigCard
                config={config}
                onEdit={openEditor}
                onPin={pinConfig}
                onShowActions={showActions}
              />
            )}
          />
        )}
      </TabScreen>
      {savedConfig && (
        <PinOfferSheet
          config={savedConfig}
          onPin={pinConfig}
          onClose={() => navigation.setParams({ savedConfigId: undefined })}
        />
      )}
      {sheet?.kind === 'actions' && (
        <ConfigActionsSheet
          config={sheet.config}
          onEdit={openEditor}
          onPin={pinConfig}
          onDuplicate={saveDuplicate}
          onDelete={config => setSheet({ kind: 'delete', config })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'delete' && (
        <DeleteConfigSheet config={sheet.config} onClose={closeSheet} />
      )}
      {sheet?.kind === 'pinInstructions' && (
        <PinInstructionsSheet config={sheet.config} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 4, paddingBottom: 16 },
});
