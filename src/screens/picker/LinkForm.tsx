import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { SheetMessage } from '../../components/SheetMessage';
import { TextField } from '../../components/TextField';
import { MAX_QUERY_LENGTH } from '../../constants/limits';
import { parseWebUrl } from '../../utils/parseWebUrl';
import { findLinkError, type SlotParameter } from './parameterRules';

interface LinkFormProps {
  initialText: string;
  isOptional: boolean;
  submitLabel: string;
  onEdit: () => void;
  onSubmit: (parameter: SlotParameter) => void;
}

export function LinkForm({
  initialText,
  isOptional,
  submitLabel,
  onEdit,
  onSubmit,
}: LinkFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const error = findLinkError(text, isOptional);
  const host = error ? undefined : parseWebUrl(text)?.host;

  const submitForm = (): void => {
    setWasSubmitted(true);
    if (!error) {
      onSubmit({ param: text.trim() || null, paramLabel: null });
    }
  };

  return (
    <>
      <SheetMessage>
        {t(isOptional ? 'picker.link.optionalMessage' : 'picker.link.message')}
      </SheetMessage>
      <TextField
        label={t('picker.link.label')}
        placeholder={t('picker.link.placeholder')}
        value={text}
        error={
          wasSubmitted && error
            ? t(`picker.link.errors.${error}`, { maxLength: MAX_QUERY_LENGTH })
            : null
        }
        autoFocus={!isOptional}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={newText => {
          setText(newText);
          onEdit();
        }}
        onSubmitEditing={submitForm}
      />
      {!error && text.trim() !== '' && (
        <Note
          icon={host ? 'globe' : 'search'}
          message={
            host ? t('picker.link.opens', { host }) : t('picker.link.searches')
          }
        />
      )}
      <Button label={submitLabel} onPress={submitForm} />
    </>
  );
}
