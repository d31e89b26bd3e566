import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useAppDispatch } from '../../../hooks/useStore';
import { settingsChanged } from '../../../store/settingsSlice';
import { useSearchActions } from '../useSearchActions';

interface ContactsAccessRowProps {
  isDismissible: boolean;
}

export function ContactsAccessRow({
  isDismissible,
}: ContactsAccessRowProps): ReactElement {
  const { t } = useTranslation();
  const { showSheet } = useSearchActions();
  const dispatch = useAppDispatch();
  return (
    <ListRow
      title={t('search.contactsAccess.title')}
      subtitle={t('search.contactsAccess.subtitle')}
      leading={<IconTile icon="users-round" />}
      trailing={
        !isDismissible && (
          <Badge label={t('search.contactsAccess.allow')} tone="primary" />
        )
      }
      onPress={() => showSheet({ type: 'permission', permission: 'contacts' })}
      actions={
        isDismissible && (
          <IconButton
            icon="x"
            iconSize={18}
            label={t('search.contactsAccess.dismiss')}
            onPress={() =>
              dispatch(settingsChanged({ contactsPromptDismissed: true }))
            }
          />
        )
      }
    />
  );
}
