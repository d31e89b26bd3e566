import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_ICONS, METRICS } from '../../widget/metrics';
import type { WidgetLayout, WidgetRow } from '../../widget/snapshot';
import { Icon } from '../Icon';
import { BarButton } from './BarButton';
import { BarCell } from './BarCell';
import { useBar } from './barContext';
import { BarField } from './BarField';
import { BarNowPlaying } from './BarNowPlaying';
import { BarRecentApps } from './BarRecentApps';

interface BarRowProps {
  row: WidgetRow;
  layout: WidgetLayout;
}

export function BarRow({ row, layout }: BarRowProps): ReactElement {
  const { snapshot, palette, onNextPage } = useBar();
  const slots = snapshot.slots.filter(({ id }) => row.slotIds.includes(id));
  return (
    <View style={styles.row}>
      {row.kind === 'field' && (
        <BarField hint={layout.hint} hasContainer={row.hasContainer} />
      )}
      {row.kind === 'nowPlaying' && <BarNowPlaying />}
      {row.kind === 'recentApps' && (
        <BarRecentApps row={row} maxAppCount={layout.recentAppCount} />
      )}
      {slots.map(slot => (
        <BarButton key={slot.id} row={row} slot={slot} />
      ))}
      {row.hasPager && (
        <BarCell
          row={row}
          label={snapshot.labels.nextPage}
          onPress={onNextPage}
        >
          <Icon
            name={BAR_ICONS.nextPage}
            size={METRICS.iconSize}
            tint={palette.content}
          />
        </BarCell>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: METRICS.rowHeight,
    flexDirection: 'row',
    marginHorizontal: METRICS.barPadding,
  },
});
