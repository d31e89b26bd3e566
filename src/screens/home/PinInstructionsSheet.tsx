import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FactList } from '../../components/FactList';
import { IconTile } from '../../components/IconTile';
import { SheetMessage } from '../../components/SheetMessage';
import type { WidgetConfig } from '../../types/widget';
import { formatSize } from '../editor/widgetSizes';

interface PinInstructionsSheetProps {
  config: WidgetConfig;
  onClose: () => void;
}

export function PinInstructionsSheet({
  config: { name, size },
  onClose,
}: PinInstructionsSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('home.pinInstructions.title')}
      illustration={<IconTile icon="house-plus" tone="primary" size={64} />}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <SheetMessage>{t('home.pinInstructions.message')}</SheetMessage>
      <FactList
        facts={[
          { icon: 'pointer', text: t('home.pinInstructions.hold') },
          { icon: 'blocks', text: t('home.pinInstructions.find') },
          {
            icon: 'move',
            text: t('home.pinInstructions.drag', { size: formatSize(size) }),
          },
          { icon: 'check', text: t('home.pinInstructions.choose', { name }) },
        ]}
      />
    </BottomSheet>
  );
}
