import type { Contact } from '../../src/services/contacts';

function createContact(
  name: string,
  phones: [label: string, number: string][],
  details: Partial<Contact> = {},
): Contact {
  return {
    id: name,
    name,
    nicknames: [],
    companies: [],
    photoUri: null,
    phones: phones.map(([label, number]) => ({ label, number })),
    ...details,
  };
}

/** Invented people. The numbers come from ranges reserved for fiction. */
export const SAMPLE_CONTACTS: Contact[] = [
  createContact('Camille Roux', [['Mobile', '+33 6 39 98 01 42']]),
  createContact(
    'Jo Campbell',
    [
      ['Work', '+44 20 7946 0321'],
      ['Mobile', '07700 900321'],
      ['Mobile', '+44 7700 900321'],
    ],
    { companies: ['Harbour Studio'] },
  ),
  createContact('Margaret Ossai', [['Mobile', '+44 7700 900118']], {
    nicknames: ['Peggy'],
  }),
  createContact('❤️Mum❤️', [['Home', '020 7946 0990']]),
  createContact('Søren Vinterberg Holm', [['Mobile', '+1 202 555 0143']]),
  createContact('Nguyễn Thảo Vy', [['Mobile', '+1 415 555 0177']]),
  createContact('Marco Bellini', [['Work', '+1 617 555 0120,,42#']], {
    companies: ['Bellini Pizza'],
  }),
  createContact('Maya Lindqvist', [['Mobile', '+44 7700 900455']]),
  createContact('Mateo Álvarez', [['Mobile', '+1 312 555 0164']]),
  createContact('Malik Thompson', [['Mobile', '+1 919 555 0109']]),
  createContact('Marie-Hélène de la Tour-Beauregard', [
    ['Mobile', '+33 6 39 98 77 10'],
  ]),
  createContact('أحمد النجار', [['Mobile', '+44 7700 900762']]),
  createContact('Dr Weaver', []),
];
