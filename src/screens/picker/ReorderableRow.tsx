import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { useSpring } from '../../hooks/useSpring';
import { useTheme } from '../../hooks/useTheme';
import { DragHandle } from './DragHandle';

interface ReorderableRowProps {
  name: string;
  index: number;
  rowCount: number;
  /** True for the row under the finger. */
  isLifted: boolean;
  /** The translation that makes room for the lifted row; 0 for that row itself. */
  shift: number;
  onHeightChange: (height: number) => void;
  /** Returns the translation to draw, which keeps the row inside the list. */
  onDrag: (translationY: number) => number;
  onDrop: (translationY: number) => void;
  onMove: (toIndex: number) => void;
  children: ReactNode;
}

export function ReorderableRow({
  isLifted,
  shift,
  onHeightChange,
  onDrag,
  children,
  ...handleProps
}: ReorderableRowProps): ReactElement {
  const { colors } = useTheme();
  const startSpring = useSpring();
  const [offset] = useState(() => new Animated.Value(0));

  useEffect(() => startSpring(offset, shift), [offset, shift, startSpring]);

  return (
    <Animated.View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[
        isLifted && [styles.lifted, { backgroundColor: colors.surfaceVariant }],
        { transform: [{ translateY: offset }] },
      ]}
    >
      <View style={styles.row}>
        <DragHandle
          {...handleProps}
          onDrag={translationY => offset.setValue(onDrag(translationY))}
        />
        {children}
      </View>
      <Divider />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // Not zIndex: Fabric applies that by reinserting views, which cancels the drag gesture.
  lifted: { elevation: 6 },
});
