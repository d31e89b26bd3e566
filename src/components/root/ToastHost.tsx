import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import {
  ToastContext,
  type ShowToast,
  type ToastAction,
} from '../../hooks/useToast';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../theme/theme';

const DURATION_MS = 4000;
const TAB_BAR_CLEARANCE = 80;

interface Toast {
  id: number;
  message: string;
  action?: ToastAction;
}

interface ToastHostProps {
  children: ReactNode;
}

export function ToastHost({ children }: ToastHostProps): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const showToast = useCallback<ShowToast>((message, action) => {
    setToast(previous => ({ id: (previous?.id ?? 0) + 1, message, action }));
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          duration={DURATION_MS}
          maxFontSizeMultiplier={1.5}
          action={toast.action}
          // A plain message leaves the controls beneath it usable.
          pointerEvents={toast.action ? 'box-none' : 'none'}
          onDismiss={() => setToast(null)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    bottom: TAB_BAR_CLEARANCE,
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
  },
  snackbar: { borderRadius: 16, marginHorizontal: SCREEN_MARGIN },
});
