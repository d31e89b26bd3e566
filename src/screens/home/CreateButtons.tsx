import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';

interface CreateButtonsProps {
  /** True where another button is the main action. */
  isSecondary?: boolean;
  onNewWidget: () => void;
  onTemplates: () => void;
}

export function CreateButtons({
  isSecondary = false,
  onNewWidget,
  onTemplates,
}: CreateButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        label={t('home.newWidget')}
        icon={isSecondary ? undefined : 'plus'}
        variant={isSecondary ? 'neutral' : 'primary'}
        onPress={onNewWidget}
        style={styles.button}
      />
      <Button
        label={t('home.templates')}
        icon={isSecondary ? undefined : 'layout-template'}
        variant="neutral"
        onPress={onTemplates}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: 12 },
});
