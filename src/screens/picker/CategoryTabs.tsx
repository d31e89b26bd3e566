import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import {
  BUTTON_CATEGORIES,
  type ButtonCategory,
} from '../../constants/buttons';

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

interface CategoryTabsProps {
  selectedCategory: ButtonCategory;
  onSelect: (category: ButtonCategory) => void;
}

export function CategoryTabs({
  selectedCategory,
  onSelect,
}: CategoryTabsProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '45%' : '30%';
  return (
    <View role="tablist" collapsable={false} style={styles.tabs}>
      {BUTTON_CATEGORIES.map(category => (
        <Button
          key={category}
          role="tab"
          aria-selected={category === selectedCategory}
          label={t(`buttons.categories.${category}`)}
          variant={category === selectedCategory ? 'primary' : 'neutral'}
          isCompact
          onPress={() => onSelect(category)}
          style={[styles.tab, { flexBasis }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The tabs wrap, so that all six categories are in view on a narrow phone.
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    rowGap: 12,
    paddingTop: 6,
    paddingBottom: 14,
  },
  tab: { flexGrow: 1, paddingHorizontal: 8, borderRadius: 12 },
});
