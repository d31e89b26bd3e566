import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../hooks/useTheme';
import type { WidgetConfig } from '../../types/widget';
import { describeConfig } from './describeConfig';
import { PreviewCard } from './PreviewCard';

interface ConfigOptionProps {
  config: WidgetConfig;
  isSelected: boolean;
  /** True for a config that choosing will save. */
  isNew: boolean;
  onChoose: (config: WidgetConfig) => void;
}

export const ConfigOption = memo(function ConfigOptionView({
  config,
  isSelected,
  isNew,
  onChoose,
}: ConfigOptionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const summary = describeConfig(t, config);
  return (
    <PreviewCard
      role="radio"
      aria-label={config.name}
      aria-checked={isSelected}
      config={config}
      title={config.name}
      subtitle={isNew ? t('home.choose.new', { summary }) : summary}
      onPress={() => onChoose(config)}
      style={{
        backgroundColor:
          colors[isSelected ? 'primaryContainer' : 'surfaceVariant'],
      }}
    >
      {isSelected && (
        <View style={styles.check}>
          <Icon name="circle-check" color="primary" />
        </View>
      )}
    </PreviewCard>
  );
});

const styles = StyleSheet.create({
  check: { paddingEnd: 16 },
});
