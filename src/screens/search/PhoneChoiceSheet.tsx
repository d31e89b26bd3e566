import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { ContactItem } from '../../search/sources/contactsSource';
import { ContactAvatar } from './rows/ContactAvatar';
import type { ContactMethod } from './useOpenActions';
import { useSearchActions } from './useSearchActions';

interface PhoneChoiceSheetProps {
  contact: ContactItem;
  method: ContactMethod;
  query: string;
  onClose: () => void;
}

export function PhoneChoiceSheet({
  contact,
  method,
  query,
  onClose,
}: PhoneChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { contactNumber } = useSearchActions();
  return (
    <BottomSheet
      title={t(`search.contact.${method}`, { name: contact.label })}
      illustration={<ContactAvatar contact={contact} size={64} />}
      onClose={onClose}
    >
      <View>
        {contact.phones.map(({ number, label }) => (
          <ListRow
            key={number}
            title={number}
            subtitle={label}
            leading={
              <IconTile
                icon={method === 'call' ? 'phone' : 'message-square'}
                tone="primary"
              />
            }
            onPress={() => {
              onClose();
              contactNumber(method, number, { id: contact.id, query });
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
