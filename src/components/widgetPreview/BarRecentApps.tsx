import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { METRICS } from '../../widget/metrics';
import type { WidgetRow } from '../../widget/snapshot';
import { AppIcon } from '../AppIcon';
import { BarCell } from './BarCell';
import { useBar } from './barContext';

interface BarRecentAppsProps {
  row: WidgetRow;
  maxAppCount: number;
}

export function BarRecentApps({
  row,
  maxAppCount,
}: BarRecentAppsProps): ReactElement {
  const { snapshot, palette, state, onAppPress } = useBar();
  const apps = state.recentAppIds
    .flatMap(appId => state.installedApps.filter(({ id }) => id === appId))
    .slice(0, maxAppCount);

  if (apps.length === 0) {
    return (
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.message, { color: palette.secondaryContent }]}
      >
        {snapshot.labels.noRecentApps}
      </Text>
    );
  }
  return (
    <>
      {apps.map(app => (
        <BarCell
          key={app.id}
          row={row}
          label={app.label}
          onPress={onAppPress && (() => onAppPress(app))}
        >
          <AppIcon app={app} size={METRICS.appIconSize} />
        </BarCell>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  message: {
    flex: 1,
    alignSelf: 'center',
    fontSize: METRICS.titleTextSize,
    textAlign: 'center',
  },
});
