import type { Contact, ContactsService } from '../../src/services/contacts';
import { createEmitter } from '../../src/utils/createEmitter';
import type { FakePhone } from './phone';

export interface FakeContacts extends ContactsService {
  setContacts(contacts: Contact[]): void;
}

export function createFakeContacts(
  phone: FakePhone,
  initialContacts: Contact[],
): FakeContacts {
  const changes = createEmitter();
  let storedContacts = initialContacts;
  return {
    setContacts(contacts) {
      storedContacts = contacts;
      changes.emit();
    },
    async listContacts() {
      if (!phone.grantedPermissions.has('contacts')) {
        throw new Error('READ_CONTACTS is not granted');
      }
      return storedContacts;
    },
    onContactsChange: changes.subscribe,
    openContact: contactId => phone.openTarget('contact', contactId),
    async pickPhoneNumber() {
      await phone.openTarget('contactPicker', 'phone numbers');
      const contact = storedContacts.find(({ phones }) => phones.length > 0);
      return contact
        ? { name: contact.name, number: contact.phones[0].number }
        : null;
    },
  };
}
