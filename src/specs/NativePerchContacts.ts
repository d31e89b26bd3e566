import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type NativePhone = { number: string; label: string };

type NativeContact = {
  id: string;
  name: string;
  nicknames: string[];
  companies: string[];
  photoUri: string | null;
  phones: NativePhone[];
};

type PickedPhoneNumber = { name: string; number: string };

export interface Spec extends TurboModule {
  listContacts(): Promise<NativeContact[]>;
  openContact(contactId: string): Promise<void>;
  pickPhoneNumber(): Promise<PickedPhoneNumber | null>;
  readonly onContactsChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PerchContacts');
