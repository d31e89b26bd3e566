import { useRef, useState } from 'react';

/** The dismissed code is usually still in view. */
const RESCAN_DELAY_MS = 2500;

interface ScanResult {
  scannedText: string | null;
  acceptScan: (text: string) => void;
  dismissResult: () => void;
}

/** Holds the first code seen, so that its text cannot change under a finger. */
export function useScanResult(): ScanResult {
  const [scannedText, setScannedText] = useState<string | null>(null);
  const dismissal = useRef({ text: scannedText, atMs: 0 });
  return {
    scannedText,
    acceptScan(text) {
      const { text: dismissedText, atMs } = dismissal.current;
      if (text !== dismissedText || Date.now() - atMs >= RESCAN_DELAY_MS) {
        setScannedText(currentText => currentText ?? text);
      }
    },
    dismissResult() {
      dismissal.current = { text: scannedText, atMs: Date.now() };
      setScannedText(null);
    },
  };
}
