import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { MAX_BUTTON_COUNT } from '../../constants/limits';

interface ButtonCounterProps {
  buttonCount: number;
}

export function ButtonCounter({
  buttonCount,
}: ButtonCounterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t('picker.counter', { buttonCount, maxCount: MAX_BUTTON_COUNT })}
      tone={buttonCount < MAX_BUTTON_COUNT ? 'primary' : 'warning'}
    />
  );
}
