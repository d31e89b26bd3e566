import { screen } from '@testing-library/react-native';
import { SAMPLE_CONTACTS } from '../../../../dev/sample/contacts';
import { pressButton, renderSearchApp } from '../../../../test/support/render';
import { listHeadings, typeQuery } from '../../../../test/support/search';

const withoutAccess = { phone: { deniedPermissions: ['contacts'] } };

test.each([
  ['name', 'roux', 'Camille Roux'],
  ['nickname', 'peggy', 'Margaret Ossai'],
  ['company', 'harbour stu', 'Jo Campbell'],
  ['number', '07700 900455', 'Maya Lindqvist'],
])('finds a contact by %s', async (_field, query, expectedName) => {
  await renderSearchApp();
  await typeQuery(query);
  expect(
    screen.getByRole('button', { name: `Call ${expectedName}` }),
  ).toBeOnTheScreen();
});

test('a tap opens the contact', async () => {
  const { services } = await renderSearchApp();
  await typeQuery('weaver');
  await pressButton('Dr Weaver');
  expect(services.phone.openedTargets).toEqual([
    { kind: 'contact', value: 'Dr Weaver' },
  ]);
});

test('dials the stored number unchanged', async () => {
  const { services } = await renderSearchApp();
  await typeQuery('marco');
  await pressButton('Call Marco Bellini');
  expect(services.phone.openedTargets).toEqual([
    { kind: 'dial', value: '+1 617 555 0120,,42#' },
  ]);
});

test('messages the chosen one of several numbers', async () => {
  const { services } = await renderSearchApp();
  await typeQuery('campbell');
  await pressButton('Message Jo Campbell');
  await pressButton('07700 900321');
  expect(services.phone.openedTargets).toEqual([
    { kind: 'message', value: '07700 900321' },
  ]);
});

test('offers a number once although two accounts store it', async () => {
  await renderSearchApp();
  await typeQuery('campbell');
  await pressButton('Call Jo Campbell');
  expect(screen.getAllByText(/900321/)).toHaveLength(1);
});

test('shows the photo of a contact who has one', async () => {
  const photoUri = 'content://com.android.contacts/contacts/1/photo';
  await renderSearchApp({
    configure: services =>
      services.contacts.setContacts([{ ...SAMPLE_CONTACTS[0], photoUri }]),
  });
  await typeQuery('roux');
  expect(
    screen.getByTestId('contact-photo', { includeHiddenElements: true }),
  ).toHaveProp('source', { uri: photoUri });
});

test('reads no contacts before the grant', async () => {
  const listContacts = jest.fn();
  await renderSearchApp({
    ...withoutAccess,
    configure: services => Object.assign(services.contacts, { listContacts }),
  });
  await typeQuery('roux');
  expect(listContacts).not.toHaveBeenCalled();
});

test('shows contacts as soon as the Permission Sheet has granted access', async () => {
  await renderSearchApp(withoutAccess);
  await typeQuery('roux');
  await pressButton('Allow contacts');
  await pressButton('Allow');
  expect(screen.getByText('Camille Roux')).toBeOnTheScreen();
});

test('the access row can be dismissed', async () => {
  await renderSearchApp(withoutAccess);
  await typeQuery('roux');
  await pressButton('Don’t ask about contacts again');
  expect(listHeadings()).not.toContain('Contacts');
});
