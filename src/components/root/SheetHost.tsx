import {
  createContext,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import type { Unsubscribe } from '../../types/subscription';

export const SheetRegistryContext = createContext<(() => Unsubscribe) | null>(
  null,
);

interface SheetHostProps {
  children: ReactNode;
}

/** Draws sheets above `children`, and hides `children` from TalkBack meanwhile. */
export function SheetHost({ children }: SheetHostProps): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, []);

  return (
    <SheetRegistryContext value={registerSheet}>
      <Portal.Host>
        <View
          style={styles.content}
          collapsable={false}
          aria-hidden={sheetCount > 0}
        >
          {children}
        </View>
      </Portal.Host>
    </SheetRegistryContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
