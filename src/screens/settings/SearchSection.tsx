import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { ENGINE_IDS, ENGINES } from '../../constants/engines';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { settingsChanged } from '../../store/settingsSlice';
import { DefaultEngineRow } from './DefaultEngineRow';
import { PrefixesSheet } from './PrefixesSheet';
import { SettingsRow } from './SettingsRow';

export function SearchSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { defaultEngineId, enginePrefixes, suggestionsEnabled } =
    useAppSelector(state => state.settings);
  const [isEditingPrefixes, setIsEditingPrefixes] = useState(false);
  const engine = ENGINES[defaultEngineId];
  const [first, second, ...otherPrefixes] = ENGINE_IDS.map(
    engineId => enginePrefixes[engineId],
  );

  return (
    <Section title={t('settings.search.title')}>
      <Card hasDividers>
        <DefaultEngineRow />
        <SettingsRow
          icon="zap"
          title={t('settings.prefixes.title')}
          subtitle={t('settings.prefixes.summary', {
            first,
            second,
            count: otherPrefixes.length,
          })}
          onPress={() => setIsEditingPrefixes(true)}
        />
        <SwitchRow
          icon="sparkles"
          title={t('settings.search.suggestions')}
          subtitle={
            engine.suggestEndpoint
              ? t('settings.search.suggestionsHint')
              : t('settings.search.noSuggestions', { engine: engine.name })
          }
          isOn={suggestionsEnabled}
          onChange={isOn =>
            dispatch(settingsChanged({ suggestionsEnabled: isOn }))
          }
        />
      </Card>
      {isEditingPrefixes && (
        <PrefixesSheet onClose={() => setIsEditingPrefixes(false)} />
      )}
    </Section>
  );
}
