import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { BUTTONS, type ButtonKey } from '../../constants/buttons';
import { useTheme } from '../../hooks/useTheme';

interface ButtonTileProps {
  buttonKey: ButtonKey;
  /** How many buttons of this type are on the bar. */
  addedCount: number;
  isUnsupported: boolean;
  onPress: (buttonKey: ButtonKey) => void;
}

export const ButtonTile = memo(function ButtonTileView({
  buttonKey,
  addedCount,
  isUnsupported,
  onPress,
}: ButtonTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, parameter } = BUTTONS[buttonKey];
  const label = t(`buttons.labels.${buttonKey}`);
  const isAdded = addedCount > 0;
  const idleColor = isUnsupported ? 'onSurfaceVariant' : 'onSurface';
  const idleBackground = isUnsupported ? 'surfaceVariant' : 'surface';
  const color = isAdded ? 'primary' : idleColor;
  // A button with a parameter can be added again, so its tile is no toggle.
  const accessibilityProps = parameter
    ? { 'aria-valuetext': t('picker.addedCount', { addedCount }) }
    : { role: 'checkbox' as const, 'aria-checked': isAdded };

  return (
    <Touchable
      {...accessibilityProps}
      aria-label={label}
      accessibilityHint={
        isUnsupported ? t('buttons.states.unsupported') : undefined
      }
      onPress={() => onPress(buttonKey)}
      style={[
        styles.tile,
        {
          backgroundColor:
            colors[isAdded ? 'primaryContainer' : idleBackground],
        },
      ]}
    >
      <View style={isUnsupported && styles.dimmed}>
        <Icon name={icon} size={24} color={color} />
      </View>
      <AppText variant="small" color={color} style={styles.label}>
        {label}
      </AppText>
      {(isAdded || isUnsupported) && (
        <View style={styles.marker}>
          <Icon name={isAdded ? 'check' : 'ban'} size={14} color={color} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 84,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 4,
    paddingTop: 16,
    paddingBottom: 6,
    borderRadius: 16,
  },
  dimmed: { opacity: 0.45 },
  label: { textAlign: 'center' },
  marker: { position: 'absolute', top: 7, end: 7 },
});
