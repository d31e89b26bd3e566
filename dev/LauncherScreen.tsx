import { format } from 'date-fns/format';
import { useEffect, useReducer, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { RootProviders } from '../src/components/root/RootProviders';
import { WindowShell } from '../src/components/root/WindowShell';
import { WALLPAPERS } from '../src/components/widgetPreview/wallpapers';
import type { Runtime } from '../src/runtime';
import { TEXT_VARIANTS } from '../src/theme/theme';
import type { FakeServices } from './fakes/createFakeServices';
import { FakeGradient } from './fakes/views';
import { LauncherIcon } from './launcher/LauncherIcon';
import { PinnedWidget } from './launcher/PinnedWidget';

interface LauncherScreenProps {
  runtime: Runtime;
  services: FakeServices;
  onOpenApp: () => void;
}

/** A home screen that draws the snapshots that the app has published. */
export function LauncherScreen({
  runtime,
  services,
  onOpenApp,
}: LauncherScreenProps): ReactElement {
  const { widgets, searchWindow } = services;
  const [isEditing, setIsEditing] = useState(false);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => widgets.onRedraw(redraw), [widgets]);
  const now = new Date();

  return (
    <RootProviders runtime={runtime}>
      <WindowShell themeMode="system" isResumed={false}>
        <FakeGradient {...WALLPAPERS.aurora} angle={160} style={styles.screen}>
          <ScrollView contentContainerStyle={styles.content}>
            <View style={styles.clock}>
              <Text style={styles.time}>{format(now, 'HH:mm')}</Text>
              <Text style={styles.text}>{format(now, 'EEEE d MMMM')}</Text>
            </View>
            {widgets.bindings.map(binding => (
              <PinnedWidget
                key={binding.widgetId}
                services={services}
                binding={binding}
                isEditing={isEditing}
              />
            ))}
            {widgets.bindings.length === 0 && (
              <Text style={styles.text}>Open Perch to add a search bar</Text>
            )}
          </ScrollView>
          <View style={styles.dock}>
            <LauncherIcon
              label="Perch"
              iconUri="/app-icons/bird/0B7A43"
              onPress={onOpenApp}
            />
            <LauncherIcon
              label="Add widget"
              iconUri="/app-icons/plus/3B78E7"
              onPress={() =>
                searchWindow.launch({
                  route: 'chooseWidgetConfig',
                  widgetId: widgets.addWidget('5x1'),
                })
              }
            />
            <LauncherIcon
              label={isEditing ? 'Done' : 'Edit screen'}
              iconUri={`/app-icons/${isEditing ? 'check' : 'pencil'}/4B5565`}
              onPress={() => setIsEditing(!isEditing)}
            />
          </View>
        </FakeGradient>
      </WindowShell>
    </RootProviders>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { alignItems: 'center', gap: 20, paddingVertical: 32 },
  clock: { alignItems: 'center', paddingVertical: 16 },
  time: {
    ...TEXT_VARIANTS.display,
    fontSize: 64,
    lineHeight: 72,
    color: 'white',
  },
  text: { ...TEXT_VARIANTS.body, color: 'white' },
  dock: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 12,
    paddingTop: 20,
    paddingBottom: 32,
  },
});
