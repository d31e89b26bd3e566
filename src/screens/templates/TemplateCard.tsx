import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import type { TemplateId } from '../../constants/templates';
import { PreviewCard } from '../home/PreviewCard';
import { useSampleConfig } from '../home/useSampleConfig';

interface TemplateCardProps {
  templateId: TemplateId;
  onUse: () => void;
}

export function TemplateCard({
  templateId,
  onUse,
}: TemplateCardProps): ReactElement {
  const { t } = useTranslation();
  const config = useSampleConfig(templateId);
  const name = t(`templates.${templateId}.name`);
  return (
    <PreviewCard
      config={config}
      title={name}
      subtitle={t(`templates.${templateId}.description`)}
      aria-label={name}
      onPress={onUse}
    >
      <Button
        label={t('templates.use')}
        aria-label={t('templates.useNamed', { name })}
        variant="tonal"
        isCompact
        onPress={onUse}
        style={styles.useButton}
      />
    </PreviewCard>
  );
}

const styles = StyleSheet.create({
  useButton: { marginEnd: 16 },
});
