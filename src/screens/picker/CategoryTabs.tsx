import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import {
  BUTTON_CATEGORIES,
  type ButtonCategory,
} from '../../constants/buttons';

const MIN_TAB_WIDTH_PERCENT = 30;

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
  return (
    <View role="tablist" style={styles.tabs}>
      {BUTTON_CATEGORIES.map(category => (
        <Button
          key={category}
          role="tab"
          aria-selected={category === selectedCategory}
          label={t(`buttons.categories.${category}`)}
          variant={category === selectedCategory ? 'primary' : 'neutral'}
          isCompact
          onPress={() => onSelect(category)}
          style={[
            styles.tab,
            { flexBasis: `${MIN_TAB_WIDTH_PERCENT * fontScale}%` },
          ]}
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
