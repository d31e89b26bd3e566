import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { WIDGET_SIZES, WIDGET_STYLES } from '../../types/widget';
import { useIsPinned } from '../home/useIsPinned';
import { ButtonsRow } from './ButtonsRow';
import { ChoiceSection } from './ChoiceSection';
import { ColorSection } from './ColorSection';
import { createStyleChanges } from './draftRules';
import { EngineRow } from './EngineRow';
import { NameSection } from './NameSection';
import { NowPlayingRow } from './NowPlayingRow';
import { RecentAppsRow } from './RecentAppsRow';
import { SurfaceCard } from './SurfaceCard';
import { ThemeSection } from './ThemeSection';
import { useDraftStore } from './useDraft';
import { formatSize } from './widgetSizes';

interface EditorControlsProps {
  isNewConfig: boolean;
  onOpenPicker: () => void;
}

export const EditorControls = memo(function EditorControlsView({
  isNewConfig,
  onOpenPicker,
}: EditorControlsProps): ReactElement {
  const { t } = useTranslation();
  const { initialConfig, getDraft, updateDraft } = useDraftStore();
  const isPinned = useIsPinned(initialConfig.id);
  return (
    <>
      <ChoiceSection
        field="size"
        title={t('editor.size')}
        options={WIDGET_SIZES}
        getOptionLabel={formatSize}
        note={isPinned ? t('editor.sizeNote') : undefined}
      />
      <ChoiceSection
        field="style"
        title={t('editor.style')}
        options={WIDGET_STYLES}
        getOptionLabel={style => t(`editor.styles.${style}`)}
        onChange={style => updateDraft(createStyleChanges(getDraft(), style))}
      />
      <ColorSection />
      <SurfaceCard />
      <ThemeSection />
      <Section title={t('editor.content')}>
        <Card hasDividers>
          <ButtonsRow onPress={onOpenPicker} />
          <EngineRow />
          <RecentAppsRow />
          <NowPlayingRow isNewConfig={isNewConfig} />
        </Card>
      </Section>
      <NameSection />
    </>
  );
});
