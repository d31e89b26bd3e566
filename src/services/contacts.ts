import type { Unsubscribe } from '../types/subscription';

export interface ContactPhone {
  /** As stored, including pauses and extensions. */
  number: string;
  /** The localised type, such as "Mobile". */
  label: string;
}

export interface Contact {
  /** The lookup key, which survives syncs and merges. */
  id: string;
  name: string;
  nicknames: string[];
  companies: string[];
  photoUri: string | null;
  /** One entry for each account that stores the number, default number first. */
  phones: ContactPhone[];
}

export interface ContactsService {
  /** Rejects without the contacts permission. */
  listContacts(): Promise<Contact[]>;
  /** Fires only after a successful `listContacts`. */
  onContactsChange(listener: () => void): Unsubscribe;
  openContact(contactId: string): Promise<void>;
  /** Opens the system picker, which needs no permission. Null when cancelled. */
  pickPhoneNumber(): Promise<{ name: string; number: string } | null>;
}
