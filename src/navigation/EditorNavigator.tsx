import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { createDraftStore } from '../screens/editor/draftStore';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { DraftContext } from '../screens/editor/useDraft';
import { ButtonPickerScreen } from '../screens/picker/ButtonPickerScreen';
import type { EditorRoutes, RootRoutes } from './routes';

const Stack = createNativeStackNavigator<EditorRoutes>();

/** The Widget Editor and the Button Picker, which edit one draft. */
export function EditorNavigator({
  route,
}: NativeStackScreenProps<RootRoutes, 'Editor'>): ReactElement {
  const [draftStore] = useState(() => createDraftStore(route.params.config));
  return (
    <DraftContext value={draftStore}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Controls" component={EditorScreen} />
        <Stack.Screen name="ButtonPicker" component={ButtonPickerScreen} />
      </Stack.Navigator>
    </DraftContext>
  );
}
