import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { WidgetConfig } from '../../types/widget';

interface PinOfferSheetProps {
  config: WidgetConfig;
  onPin: (config: WidgetConfig) => void;
  onClose: () => void;
}

export function PinOfferSheet({
  config,
  onPin,
  onClose,
}: PinOfferSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      icon="house-plus"
      title={t('home.pinOffer.title')}
      message={t('home.pinOffer.message', { name: config.name })}
      confirmLabel={t('home.addToHomeScreen')}
      cancelLabel={t('home.pinOffer.later')}
      onConfirm={() => onPin(config)}
      onClose={onClose}
    />
  );
}
