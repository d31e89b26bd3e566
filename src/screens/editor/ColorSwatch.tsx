import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, PILL_RADIUS } from '../../theme/theme';
import { createColorChanges } from './draftRules';
import { useDraftSelector, useDraftStore } from './useDraft';

interface ColorSwatchProps {
  label: string;
  /** Null for the automatic colour, which follows the theme. */
  colorHex: string | null;
}

export function ColorSwatch({
  label,
  colorHex,
}: ColorSwatchProps): ReactElement {
  const { colors } = useTheme();
  const { updateDraft } = useDraftStore();
  const isSelected = useDraftSelector(
    draft =>
      !draft.dynamicColor &&
      (draft.autoColor ? null : draft.colorHex) === colorHex,
  );
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => updateDraft(createColorChanges(colorHex))}
      style={[styles.ring, isSelected && { borderColor: colors.primary }]}
    >
      <View
        style={[
          styles.swatch,
          {
            backgroundColor: colorHex ?? colors.surfaceVariant,
            borderColor: colors.outline,
          },
        ]}
      >
        {colorHex === null && <Icon name="sun-moon" size={20} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: PILL_RADIUS,
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: PILL_RADIUS,
  },
});
