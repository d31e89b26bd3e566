import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { THEME_MODES } from '../../types/settings';
import { ChoiceSection } from './ChoiceSection';
import { useDraftSelector } from './useDraft';

export function ThemeSection(): ReactElement {
  const { t } = useTranslation();
  const followsTheme = useDraftSelector(
    draft => draft.autoColor || draft.dynamicColor,
  );
  return (
    <ChoiceSection
      field="themeMode"
      title={t('editor.theme')}
      options={THEME_MODES}
      getOptionLabel={mode => t(`common.themeModes.${mode}`)}
      note={followsTheme ? undefined : t('editor.themeNote')}
    />
  );
}
