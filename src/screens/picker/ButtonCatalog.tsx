import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Section } from '../../components/Section';
import {
  BUTTON_KEYS,
  BUTTONS,
  type ButtonCategory,
  type ButtonKey,
} from '../../constants/buttons';
import { useDraftSelector } from '../editor/useDraft';
import { ButtonTile } from './ButtonTile';
import { CategoryTabs } from './CategoryTabs';
import { useButtonStates } from './useButtonStates';

const COLUMN_COUNT = 4;
const TILE_MARGIN = 3;

interface ButtonCatalogProps {
  onPress: (buttonKey: ButtonKey) => void;
}

export function ButtonCatalog({ onPress }: ButtonCatalogProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const slots = useDraftSelector(draft => draft.buttons);
  const getState = useButtonStates();
  const [category, setCategory] = useState<ButtonCategory>('search');
  // Large text gets fewer, wider tiles, so that no word is split.
  const columnCount = Math.floor(COLUMN_COUNT / Math.max(1, fontScale));

  return (
    <Section title={t('picker.catalog')}>
      <CategoryTabs selectedCategory={category} onSelect={setCategory} />
      <View style={styles.grid}>
        {BUTTON_KEYS.filter(key => BUTTONS[key].category === category).map(
          key => (
            <View
              key={key}
              style={[
                styles.cell,
                { width: `${Math.floor(100 / columnCount)}%` },
              ]}
            >
              <ButtonTile
                buttonKey={key}
                addedCount={slots.filter(({ type }) => type === key).length}
                isUnsupported={getState(key) === 'unsupported'}
                onPress={onPress}
              />
            </View>
          ),
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    // Three rows, as in the largest category, so that the tabs never move.
    minHeight: 270,
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -TILE_MARGIN,
  },
  cell: { padding: TILE_MARGIN },
});
