import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { MAX_CONFIG_NAME_LENGTH } from '../../constants/limits';
import { useDraftField } from './useDraft';

export function NameSection(): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useDraftField('name');
  return (
    <Section title={t('editor.name')}>
      <TextField
        label={t('editor.name')}
        isLabelHidden
        value={name}
        maxLength={MAX_CONFIG_NAME_LENGTH}
        error={name.trim() ? null : t('editor.errors.name')}
        onChangeText={setName}
      />
    </Section>
  );
}
