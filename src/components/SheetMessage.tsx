import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

interface SheetMessageProps {
  children: string;
}

/** The centred explanation under a sheet's title. */
export function SheetMessage({ children }: SheetMessageProps): ReactElement {
  return (
    <AppText color="onSurfaceVariant" style={styles.message}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 12, textAlign: 'center' },
});
