import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../src/components/IconButton';
import { WidgetPreview } from '../../src/components/widgetPreview/WidgetPreview';
import type { ButtonKey } from '../../src/constants/buttons';
import { useToast } from '../../src/hooks/useToast';
import { SCREEN_MARGIN } from '../../src/theme/theme';
import type { LaunchRoute } from '../../src/types/launch';
import type { WidgetBinding } from '../../src/types/widget';
import { NOMINAL_SIZES } from '../../src/widget/breakpoints';
import type { WidgetSlot } from '../../src/widget/snapshot';
import type { FakeServices } from '../fakes/createFakeServices';

const ROUTE_KEYS: (ButtonKey & LaunchRoute)[] = [
  'voiceSearch',
  'privateSearch',
  'switchEngine',
  'appSearch',
  'contactSearch',
  'fileSearch',
  'calculator',
  'timer',
  'qrScanner',
  'voiceRecorder',
];
const TOGGLE_KEYS: ButtonKey[] = ['flashlight', 'doNotDisturb', 'autoRotate'];

interface PinnedWidgetProps {
  services: FakeServices;
  binding: WidgetBinding;
  isEditing: boolean;
}

/** Stands in for Kotlin: routes the taps that open Perch, and names the others in a toast. */
export function PinnedWidget({
  services: { apps, device, phone, searchWindow, widgets },
  binding: { widgetId, configId },
  isEditing,
}: PinnedWidgetProps): ReactElement | null {
  const showToast = useToast();
  const screenWidth = useWindowDimensions().width;
  const [activeButtons, setActiveButtons] = useState<ButtonKey[]>([]);
  const snapshot =
    widgets.snapshots.get(configId) ?? widgets.snapshots.get(null);
  const { width, height } =
    widgets.resizes.get(widgetId) ??
    NOMINAL_SIZES[widgets.sizes.get(widgetId) ?? '4x1'];

  function handleSlotPress({
    key,
    label,
    param,
    permission,
  }: WidgetSlot): void {
    const route = ROUTE_KEYS.find(routeKey => routeKey === key);
    if (permission && !phone.grantedPermissions.has(permission)) {
      searchWindow.launch({
        route: 'permission',
        widgetId,
        permission,
        text: key,
      });
    } else if (route) {
      searchWindow.launch({ route, widgetId });
    } else if (key === 'pasteAndGo') {
      const text = device.clipboardText || (param ?? '');
      searchWindow.launch({ route: key, widgetId, text });
    } else if (TOGGLE_KEYS.includes(key)) {
      setActiveButtons(keys =>
        keys.includes(key)
          ? keys.filter(other => other !== key)
          : [...keys, key],
      );
    } else {
      showToast(`“${label}” runs on a phone`);
    }
  }

  return snapshot ? (
    <View>
      <WidgetPreview
        snapshot={snapshot}
        size={{ width: Math.min(width, screenWidth - SCREEN_MARGIN), height }}
        activeButtons={activeButtons}
        canPage
        onFieldPress={() => searchWindow.launch({ widgetId })}
        onSlotPress={handleSlotPress}
        onAppPress={app => apps.launchApp(app.id)}
      />
      {isEditing && (
        <IconButton
          icon="x"
          label="Remove widget"
          color="onError"
          background="error"
          onPress={() => widgets.removeWidget(widgetId)}
          style={styles.remove}
        />
      )}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  remove: { position: 'absolute', top: 4, end: 4 },
});
