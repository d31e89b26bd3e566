import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Divider } from '../../../components/Divider';
import { useTheme } from '../../../hooks/useTheme';
import { CARD_RADIUS } from '../../../theme/theme';
import type { ResultRow } from '../resultRows';
import { ResultRowView } from './ResultRowView';

interface ResultCellProps {
  row: ResultRow;
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of its group's card. */
export const ResultCell = memo(
  function ResultCellView({
    row,
    isFirst,
    isLast,
  }: ResultCellProps): ReactElement {
    const { colors } = useTheme();
    return (
      <View
        style={[
          isFirst && styles.first,
          isLast && styles.last,
          { backgroundColor: colors.surface },
        ]}
      >
        {!isFirst && row.type !== 'apps' && <Divider />}
        <ResultRowView row={row} />
      </View>
    );
  },
  // Rows are rebuilt whenever any group reports, so they are compared by their fields.
  (previous, next) =>
    previous.isFirst === next.isFirst &&
    previous.isLast === next.isLast &&
    shallowEqual(previous.row, next.row),
);

const styles = StyleSheet.create({
  first: {
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  last: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
});
