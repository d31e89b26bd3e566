import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { settingsChanged } from '../../store/settingsSlice';
import { THEME_MODES } from '../../types/settings';

export function ThemeSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const themeMode = useAppSelector(state => state.settings.appTheme);
  return (
    <Section title={t('settings.theme')}>
      <SegmentedControl
        label={t('settings.theme')}
        options={THEME_MODES}
        value={themeMode}
        getOptionLabel={mode => t(`common.themeModes.${mode}`)}
        onChange={appTheme => dispatch(settingsChanged({ appTheme }))}
      />
    </Section>
  );
}
