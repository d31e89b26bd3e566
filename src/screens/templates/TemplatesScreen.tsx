import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/TabScreen';
import { TEMPLATE_IDS } from '../../constants/templates';
import { useRuntime } from '../../hooks/useRuntime';
import type { TabProps } from '../../navigation/routes';
import { createNewConfig } from '../home/newConfigs';
import { PreviewList } from '../home/PreviewList';
import { TemplateCard } from './TemplateCard';

export function TemplatesScreen({
  navigation,
}: TabProps<'Templates'>): ReactElement {
  const { t } = useTranslation();
  const { store } = useRuntime();
  return (
    <TabScreen title={t('templates.title')}>
      {contentStyle => (
        <PreviewList
          data={TEMPLATE_IDS}
          keyExtractor={templateId => templateId}
          contentContainerStyle={contentStyle}
          renderCard={templateId => (
            <TemplateCard
              templateId={templateId}
              onUse={() =>
                navigation.navigate('Editor', {
                  config: createNewConfig(store.getState(), templateId),
                })
              }
            />
          )}
        />
      )}
    </TabScreen>
  );
}
