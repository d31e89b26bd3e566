import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../types/icon';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { SheetMessage } from './SheetMessage';

interface ConfirmSheetProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={title}
      illustration={
        <IconTile
          icon={icon}
          tone={isDestructive ? 'error' : 'primary'}
          size={64}
        />
      }
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => {
              onClose();
              onConfirm();
            }}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="neutral"
            onPress={onClose}
          />
        </>
      }
    >
      <SheetMessage>{message}</SheetMessage>
    </BottomSheet>
  );
}
