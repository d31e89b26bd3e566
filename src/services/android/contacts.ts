import NativePerchContacts from '../../specs/NativePerchContacts';
import type { ContactsService } from '../contacts';
import { toUnsubscribe } from './toUnsubscribe';

export const androidContacts: ContactsService = {
  listContacts: () => NativePerchContacts.listContacts(),
  onContactsChange: listener =>
    toUnsubscribe(NativePerchContacts.onContactsChange(listener)),
  openContact: contactId => NativePerchContacts.openContact(contactId),
  pickPhoneNumber: () => NativePerchContacts.pickPhoneNumber(),
};
