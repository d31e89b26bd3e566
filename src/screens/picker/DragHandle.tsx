import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Icon } from '../../components/Icon';
import { MIN_TOUCH_SIZE } from '../../theme/theme';

/** Below Android's touch slop, so that the drag starts before the list scrolls. */
const ACTIVATION_DISTANCE = 2;

interface DragHandleProps {
  name: string;
  index: number;
  rowCount: number;
  onDrag: (translationY: number) => void;
  /** `translationY` is 0 when the gesture was cancelled. */
  onDrop: (translationY: number) => void;
  onMove: (toIndex: number) => void;
}

/** Reorders a row by dragging, or through TalkBack's actions menu. */
export function DragHandle({
  name,
  index,
  rowCount,
  onDrag,
  onDrop,
  onMove,
}: DragHandleProps): ReactElement {
  const { t } = useTranslation();
  const gesture = usePanGesture({
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => onDrag(event.translationY),
    onDeactivate: event => onDrop(event.canceled ? 0 : event.translationY),
  });
  const actions = [
    { name: 'moveUp', label: t('picker.moveUp'), toIndex: index - 1 },
    { name: 'moveDown', label: t('picker.moveDown'), toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < rowCount);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={t('picker.reorder', { name })}
        aria-valuetext={t('picker.position', {
          position: index + 1,
          buttonCount: rowCount,
        })}
        accessibilityActions={actions}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
        }
        style={styles.handle}
      >
        <Icon name="grip-vertical" size={20} color="onSurfaceVariant" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
