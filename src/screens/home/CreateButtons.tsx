import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';

/** Grows with the font scale, so that large text stacks the buttons. */
const MIN_BUTTON_WIDTH = 128;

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
  const { fontScale } = useWindowDimensions();
  const buttonStyle = [
    styles.button,
    { flexBasis: MIN_BUTTON_WIDTH * fontScale },
  ];
  return (
    <View style={styles.row}>
      <Button
        label={t('home.newWidget')}
        icon={isSecondary ? undefined : 'plus'}
        variant={isSecondary ? 'neutral' : 'primary'}
        onPress={onNewWidget}
        style={buttonStyle}
      />
      <Button
        label={t('home.templates')}
        icon={isSecondary ? undefined : 'layout-template'}
        variant="neutral"
        onPress={onTemplates}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, paddingHorizontal: 12 },
});
