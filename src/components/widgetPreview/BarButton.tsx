import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PILL_RADIUS } from '../../theme/theme';
import { getButtonState } from '../../widget/buttonState';
import { ICON_OPACITY, METRICS } from '../../widget/metrics';
import { WARNING_COLORS } from '../../widget/palettes';
import type { WidgetRow, WidgetSlot } from '../../widget/snapshot';
import { AppIcon } from '../AppIcon';
import { Icon } from '../Icon';
import { BarCell } from './BarCell';
import { useBar } from './barContext';

interface BarButtonProps {
  row: WidgetRow;
  slot: WidgetSlot;
}

export function BarButton({ row, slot }: BarButtonProps): ReactElement {
  const { snapshot, palette, state, activeButtons, onSlotPress } = useBar();
  const buttonState = getButtonState(slot.key, state);
  const isActive =
    slot.key === 'playPause'
      ? !!state.nowPlaying?.isPlaying
      : activeButtons.includes(slot.key);
  const isHighlighted = isActive && !slot.activeIcon;
  const app =
    slot.key === 'launchApp' &&
    state.installedApps.find(({ id }) => id === slot.param);
  const status =
    buttonState === 'ready'
      ? isActive && snapshot.labels.active
      : snapshot.labels[buttonState];

  return (
    <BarCell
      row={row}
      label={status ? `${slot.label}, ${status}` : slot.label}
      isHighlighted={isHighlighted}
      onPress={onSlotPress && (() => onSlotPress(slot))}
    >
      <View style={{ opacity: ICON_OPACITY[buttonState] }}>
        {app ? (
          <AppIcon app={app} size={METRICS.buttonAppIconSize} />
        ) : (
          <Icon
            name={(isActive && slot.activeIcon) || slot.icon}
            size={METRICS.iconSize}
            tint={isHighlighted ? palette.background : palette.content}
          />
        )}
      </View>
      {buttonState === 'needsPermission' && (
        <View style={styles.warning}>
          <View style={[styles.warningMark, styles.warningStem]} />
          <View style={styles.warningMark} />
        </View>
      )}
    </BarCell>
  );
}

const styles = StyleSheet.create({
  warning: {
    position: 'absolute',
    width: METRICS.warningSize,
    height: METRICS.warningSize,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: PILL_RADIUS,
    backgroundColor: WARNING_COLORS.background,
    // A centred view moves by half its margin.
    marginStart: 2 * METRICS.warningOffset,
    marginBottom: 2 * METRICS.warningOffset,
  },
  warningMark: {
    width: 2,
    height: 2,
    borderRadius: PILL_RADIUS,
    backgroundColor: WARNING_COLORS.content,
  },
  warningStem: { height: 5 },
});
