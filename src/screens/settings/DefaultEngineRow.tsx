import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EngineSheet } from '../../components/EngineSheet';
import { ENGINES, type EngineId } from '../../constants/engines';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { configEnginesChanged } from '../../store/configsSlice';
import { settingsChanged } from '../../store/settingsSlice';
import { SettingsRow } from './SettingsRow';

/** Chooses the default engine, then offers it to the configs that use another. */
export function DefaultEngineRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const engineId = useAppSelector(state => state.settings.defaultEngineId);
  const configs = useAppSelector(state => state.configs);
  const [isChoosing, setIsChoosing] = useState(false);
  const [offeredConfigIds, setOfferedConfigIds] = useState<string[]>([]);
  const textValues = {
    engine: ENGINES[engineId].name,
    count: offeredConfigIds.length,
  };

  const selectEngine = (defaultEngineId: EngineId): void => {
    if (defaultEngineId === engineId) {
      return;
    }
    dispatch(settingsChanged({ defaultEngineId }));
    setOfferedConfigIds(
      configs
        .filter(config => config.engineId !== defaultEngineId)
        .map(config => config.id),
    );
  };

  const changeConfigs = (): void => {
    dispatch(configEnginesChanged(offeredConfigIds, engineId));
    showToast(t('settings.widgetEngines.done', textValues));
  };

  return (
    <>
      <SettingsRow
        icon="globe"
        title={t('settings.search.defaultEngine')}
        subtitle={ENGINES[engineId].name}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <EngineSheet
          selectedEngineId={engineId}
          onSelect={selectEngine}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {offeredConfigIds.length > 0 && (
        <ConfirmSheet
          icon="arrow-left-right"
          title={t('settings.widgetEngines.title', textValues)}
          message={t('settings.widgetEngines.message', textValues)}
          confirmLabel={t('settings.widgetEngines.confirm', textValues)}
          cancelLabel={t('settings.widgetEngines.cancel', textValues)}
          onConfirm={changeConfigs}
          onClose={() => setOfferedConfigIds([])}
        />
      )}
    </>
  );
}
