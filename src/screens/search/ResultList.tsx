import { memo, useEffect, useRef, type ReactElement } from 'react';
import {
  SectionList,
  StyleSheet,
  View,
  type SectionListRenderItem,
} from 'react-native';
import { StorageNotice } from '../../components/StorageNotice';
import { SCREEN_MARGIN } from '../../theme/theme';
import type { ResultRow, ResultSection } from './resultRows';
import { ResultCell } from './rows/ResultCell';
import { SectionHeading } from './SectionHeading';

/** About one screen of rows and headings. The rest render in later batches. */
const INITIAL_CELL_COUNT = 24;

interface ResultListProps {
  sections: ResultSection[];
  /** The list returns to the top when this changes. */
  scrollResetKey: string;
  onEndReached?: () => void;
}

const renderRow: SectionListRenderItem<ResultRow, ResultSection> = ({
  item,
  index,
  section,
}) => (
  <ResultCell
    row={item}
    isFirst={index === 0}
    isLast={index === section.data.length - 1}
  />
);

/** Keys by index, since updating a row costs less than mounting one on each keystroke. */
function getRowKey(_row: ResultRow, index: number): string {
  return String(index);
}

function renderHeading({ section }: { section: ResultSection }): ReactElement {
  return section.heading ? (
    <SectionHeading {...section.heading} />
  ) : (
    <View style={styles.sectionGap} />
  );
}

export const ResultList = memo(function ResultListView({
  sections,
  scrollResetKey,
  onEndReached,
}: ResultListProps): ReactElement {
  const listRef = useRef<SectionList<ResultRow, ResultSection>>(null);

  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <SectionList
      ref={listRef}
      testID="result-list"
      sections={sections}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      renderSectionHeader={renderHeading}
      ListHeaderComponent={StorageNotice}
      onEndReached={onEndReached}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  sectionGap: { height: 12 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
