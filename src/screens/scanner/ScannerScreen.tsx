import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { PermissionSheet } from '../../components/PermissionSheet';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsGranted } from '../../store/selectors';
import { ToolScreen } from '../tools/ToolScreen';
import { CameraScanner } from './CameraScanner';

interface ScannerScreenProps {
  onSearch: (text: string) => void;
  onClose: () => void;
}

export function ScannerScreen({
  onSearch,
  onClose,
}: ScannerScreenProps): ReactElement {
  const { t } = useTranslation();
  const isGranted = useAppSelector(state => selectIsGranted(state, 'camera'));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {isGranted ? (
        <CameraScanner onSearch={onSearch} onClose={onClose} />
      ) : (
        <ToolScreen title={t('scanner.title')} onClose={onClose}>
          {isGranted === false ? (
            <EmptyState
              icon="scan-qr-code"
              title={t('scanner.denied.title')}
              message={t('scanner.denied.message')}
            >
              <Button
                label={t('scanner.denied.action')}
                onPress={() => setIsSheetOpen(true)}
              />
            </EmptyState>
          ) : (
            <LoadingIndicator />
          )}
        </ToolScreen>
      )}
      {isSheetOpen && (
        <PermissionSheet
          permission="camera"
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
