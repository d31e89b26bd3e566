import type { Services } from '../../services';
import type { Contact } from '../../services/contacts';
import type { AppStore } from '../../store/createStore';
import { isSamePhoneNumber } from '../matching/phoneNumbers';
import type { SearchItem, SearchMatch } from '../searchIndex';
import { createIndexedSource } from './createIndexedSource';
import { requirePermission } from './requirePermission';
import type { SearchSource } from './searchSource';

export interface ContactItem
  extends SearchItem, Pick<Contact, 'phones' | 'photoUri'> {}

function createContactItem(contact: Contact): ContactItem {
  const phones = contact.phones.filter(
    (phone, index) =>
      !contact.phones
        .slice(0, index)
        .some(earlier => isSamePhoneNumber(earlier.number, phone.number)),
  );
  return {
    id: contact.id,
    label: contact.name,
    keywords: [...contact.nicknames, ...contact.companies],
    phoneNumbers: contact.phones.map(phone => phone.number),
    phones,
    photoUri: contact.photoUri,
  };
}

export function createContactsSource(
  { contacts }: Services,
  store: AppStore,
): Required<SearchSource<SearchMatch<ContactItem>>> {
  const source = createIndexedSource('contacts', store, async () =>
    (await contacts.listContacts()).map(createContactItem),
  );
  contacts.onContactsChange(source.invalidate);
  return requirePermission('contacts', store, source);
}
