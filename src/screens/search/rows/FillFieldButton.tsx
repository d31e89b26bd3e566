import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useSearchActions } from '../useSearchActions';

interface FillFieldButtonProps {
  query: string;
}

export function FillFieldButton({ query }: FillFieldButtonProps): ReactElement {
  const { t } = useTranslation();
  const { fillField } = useSearchActions();
  return (
    <IconButton
      icon="arrow-up-left"
      iconSize={20}
      label={t('search.fillField', { query })}
      onPress={() => fillField(`${query} `)}
    />
  );
}
