import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ROW_HEIGHT } from '../../theme/theme';
import { useDraftField } from '../editor/useDraft';
import { getShiftDirection, moveItem, resolveDrag } from './reorder';
import { ReorderableRow } from './ReorderableRow';
import { SlotDetails, type SlotActions } from './SlotDetails';
import { useButtonStates } from './useButtonStates';

interface Drag {
  fromIndex: number;
  toIndex: number;
  rowHeight: number;
}

/** The buttons on the bar, in order. */
export function SlotList(slotActions: SlotActions): ReactElement {
  const { t } = useTranslation();
  const [slots, setSlots] = useDraftField('buttons');
  const getState = useButtonStates();
  const heightsById = useRef(new Map<string, number>());
  const [drag, setDrag] = useState<Drag | null>(null);
  // A drop remounts the rows, so the new order and the end of every
  // natively driven translation reach the screen in one commit.
  const [dropCount, setDropCount] = useState(0);

  const listHeights = (): number[] =>
    slots.map(({ id }) => heightsById.current.get(id) ?? ROW_HEIGHT);

  const dragRow = (fromIndex: number, translationY: number): number => {
    const heights = listHeights();
    const { offset, toIndex } = resolveDrag(heights, fromIndex, translationY);
    if (toIndex !== drag?.toIndex) {
      setDrag({ fromIndex, toIndex, rowHeight: heights[fromIndex] });
    }
    return offset;
  };

  const dropRow = (fromIndex: number, translationY: number): void => {
    const { toIndex } = resolveDrag(listHeights(), fromIndex, translationY);
    setDrag(null);
    setDropCount(count => count + 1);
    setSlots(moveItem(slots, fromIndex, toIndex));
  };

  if (slots.length === 0) {
    return (
      <Card>
        <AppText color="onSurfaceVariant" style={styles.empty}>
          {t('picker.empty')}
        </AppText>
      </Card>
    );
  }
  return (
    <Card>
      <View key={dropCount} style={styles.list}>
        {slots.map((slot, index) => {
          const name = [
            t(`buttons.labels.${slot.type}`),
            slot.paramLabel ?? slot.param,
          ]
            .filter(Boolean)
            .join(', ');
          return (
            <ReorderableRow
              key={slot.id}
              name={name}
              index={index}
              rowCount={slots.length}
              isLifted={index === drag?.fromIndex}
              shift={
                drag
                  ? drag.rowHeight *
                    getShiftDirection(index, drag.fromIndex, drag.toIndex)
                  : 0
              }
              onHeightChange={height =>
                heightsById.current.set(slot.id, height)
              }
              onDrag={translationY => dragRow(index, translationY)}
              onDrop={translationY => dropRow(index, translationY)}
              onMove={toIndex => setSlots(moveItem(slots, index, toIndex))}
            >
              <SlotDetails
                {...slotActions}
                slot={slot}
                name={name}
                state={getState(slot.type)}
              />
            </ReorderableRow>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Hides the last row's divider.
  list: { marginBottom: -1 },
  empty: { padding: 17, textAlign: 'center' },
});
