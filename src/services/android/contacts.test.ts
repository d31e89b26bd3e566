import NativePerchContacts from '../../specs/NativePerchContacts';
import { androidContacts } from './contacts';

jest.mock('../../specs/NativePerchContacts', () => ({
  listContacts: jest.fn(),
  openContact: jest.fn(),
  pickPhoneNumber: jest.fn(),
  onContactsChange:
    require('../../../test/support/nativeEvent').createNativeEvent(),
}));

test('rejects the listing without the permission', async () => {
  NativePerchContacts.listContacts.mockRejectedValue(
    new Error('READ_CONTACTS'),
  );

  await expect(androidContacts.listContacts()).rejects.toThrow('READ_CONTACTS');
});

test('opens a contact by its unchanged lookup key', async () => {
  await androidContacts.openContact('0r12-4B%2F.3789r2');

  expect(NativePerchContacts.openContact).toHaveBeenCalledWith(
    '0r12-4B%2F.3789r2',
  );
});

test.each([{ name: 'Ada', number: '555-0177,,12#' }, null])(
  'returns the picker result %j',
  async result => {
    NativePerchContacts.pickPhoneNumber.mockResolvedValue(result);

    expect(await androidContacts.pickPhoneNumber()).toEqual(result);
  },
);

test('reports a change to the contacts', () => {
  const listener = jest.fn();
  androidContacts.onContactsChange(listener);

  NativePerchContacts.onContactsChange.emit();

  expect(listener).toHaveBeenCalledTimes(1);
});
