import { Suspense, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../hooks/useRuntime';
import { useSearchWindowState } from '../../hooks/useSearchWindowState';
import type { CameraStatus } from '../../services/qrCamera';
import { ToolScreen } from '../tools/ToolScreen';
import { ScannerControls } from './ScannerControls';
import { ScanResultSheet } from './ScanResultSheet';
import { useScanResult } from './useScanResult';
import { Viewfinder } from './Viewfinder';

interface CameraScannerProps {
  onSearch: (text: string) => void;
  onClose: () => void;
}

export function CameraScanner({
  onSearch,
  onClose,
}: CameraScannerProps): ReactElement {
  const { t } = useTranslation();
  const { QrCamera } = useServices().views;
  const { isResumed } = useSearchWindowState();
  const { scannedText, acceptScan, dismissResult } = useScanResult();
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  // CameraX reopens a busy camera once it is free, if the view stays mounted.
  const isAvailable = status !== 'missing' && status !== 'failed';

  return (
    <ToolScreen
      title={t('scanner.title')}
      onClose={onClose}
      controls={
        isAvailable && (
          <ScannerControls
            isCameraBusy={status === 'busy'}
            hasTorch={hasTorch}
            isTorchOn={isTorchOn}
            onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
    >
      {isAvailable ? (
        <Viewfinder>
          <Suspense>
            <QrCamera
              isActive={isResumed}
              isTorchOn={isTorchOn}
              onScan={acceptScan}
              onStatusChange={setStatus}
              onDeviceFound={device => setHasTorch(device.hasTorch)}
            />
          </Suspense>
        </Viewfinder>
      ) : (
        <EmptyState
          icon="camera-off"
          tone={status === 'failed' ? 'error' : 'warning'}
          title={t(`scanner.${status}.title`)}
          message={t(`scanner.${status}.message`)}
        >
          {status === 'missing' ? (
            <Button
              label={t('common.close')}
              variant="neutral"
              onPress={onClose}
            />
          ) : (
            <Button
              label={t('common.retry')}
              onPress={() => setStatus('starting')}
            />
          )}
        </EmptyState>
      )}
      {scannedText !== null && (
        <ScanResultSheet
          text={scannedText}
          onSearch={onSearch}
          onClose={dismissResult}
        />
      )}
    </ToolScreen>
  );
}
