import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ClearHistorySheet } from '../../components/ClearHistorySheet';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { settingsChanged } from '../../store/settingsSlice';
import { SettingsRow } from './SettingsRow';

export function HistorySection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(state => state.settings.historyEnabled);
  const entryCount = useAppSelector(state => state.history.length);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Section title={t('settings.history.title')}>
      <Card hasDividers>
        <SwitchRow
          icon="history"
          title={t('settings.history.save')}
          subtitle={t('settings.history.saveHint')}
          isOn={isEnabled}
          onChange={historyEnabled =>
            dispatch(settingsChanged({ historyEnabled }))
          }
        />
        {/* Enabled with no searches too, since it also clears recent use. */}
        <SettingsRow
          icon="trash-2"
          title={t('settings.history.clear')}
          subtitle={t('settings.history.count', { count: entryCount })}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && (
        <ClearHistorySheet onClose={() => setIsConfirming(false)} />
      )}
    </Section>
  );
}
