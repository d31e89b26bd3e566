import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import {
  findPhoneNumberError,
  normalizePhoneNumber,
  type SlotParameter,
} from './parameterRules';

const MAX_NAME_LENGTH = 60;

interface PhoneNumberFormProps {
  initialNumber: string;
  initialName: string;
  submitLabel: string;
  onEdit: () => void;
  onSubmit: (parameter: SlotParameter) => void;
}

export function PhoneNumberForm({
  initialNumber,
  initialName,
  submitLabel,
  onEdit,
  onSubmit,
}: PhoneNumberFormProps): ReactElement {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const showToast = useToast();
  const [text, setText] = useState(initialNumber);
  const [name, setName] = useState(initialName);
  // A contact's number is dialled as stored, even with letters or an extension.
  const [storedNumber, setStoredNumber] = useState(initialNumber || null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isStored = text === storedNumber;
  const phoneNumber = isStored ? text : normalizePhoneNumber(text);
  const error = isStored ? null : findPhoneNumberError(phoneNumber);

  const pickContact = async (): Promise<void> => {
    const contact = await contacts.pickPhoneNumber();
    if (contact) {
      setText(contact.number);
      setStoredNumber(contact.number || null);
      setName(contact.name);
    }
  };

  const submitForm = (): void => {
    setWasSubmitted(true);
    if (!error) {
      onSubmit({ param: phoneNumber, paramLabel: name.trim() || null });
    }
  };

  return (
    <>
      <Button
        label={t('picker.phone.pickContact')}
        icon="contact-round"
        variant="tonal"
        onPress={() =>
          pickContact().catch(() => showToast(t('common.noAppAvailable')))
        }
      />
      <TextField
        label={t('picker.phone.number')}
        value={text}
        error={wasSubmitted && error ? t(`picker.phone.errors.${error}`) : null}
        inputMode="tel"
        onChangeText={newText => {
          setText(newText);
          onEdit();
        }}
        onSubmitEditing={submitForm}
      />
      <TextField
        label={t('picker.phone.name')}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        onChangeText={newName => {
          setName(newName);
          onEdit();
        }}
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel} onPress={submitForm} />
    </>
  );
}
