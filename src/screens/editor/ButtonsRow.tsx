import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chevron } from '../../components/Chevron';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ButtonCounter } from '../picker/ButtonCounter';
import { useButtonStates } from '../picker/useButtonStates';
import { useDraftSelector } from './useDraft';

interface ButtonsRowProps {
  onPress: () => void;
}

export function ButtonsRow({ onPress }: ButtonsRowProps): ReactElement {
  const { t } = useTranslation();
  const buttons = useDraftSelector(draft => draft.buttons);
  const getState = useButtonStates();
  const needsAccess = buttons.some(
    ({ type }) => getState(type) === 'needsPermission',
  );
  const labels = buttons.map(({ type }) => t(`buttons.labels.${type}`));
  const summary = needsAccess
    ? t('editor.buttons.needAccess')
    : labels.join(', ') || t('editor.buttons.none');

  return (
    <ListRow
      aria-label={t('picker.title')}
      accessibilityHint={summary}
      title={t('picker.title')}
      subtitle={summary}
      maxLineCount={1}
      leading={
        <IconTile
          icon={needsAccess ? 'triangle-alert' : 'layout-grid'}
          tone={needsAccess ? 'warning' : 'neutral'}
        />
      }
      trailing={
        <>
          <ButtonCounter buttonCount={buttons.length} />
          <Chevron />
        </>
      }
      onPress={onPress}
    />
  );
}
