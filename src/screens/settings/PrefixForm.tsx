import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EngineBadge } from '../../components/EngineBadge';
import { TextField } from '../../components/TextField';
import { ENGINES, type EngineId } from '../../constants/engines';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { MAX_PREFIX_LENGTH } from '../../store/schemas';
import { enginePrefixChanged } from '../../store/settingsSlice';
import { parsePrefix } from './parsePrefix';

interface PrefixFormProps {
  engineId: EngineId;
  onSaved: () => void;
}

export function PrefixForm({
  engineId,
  onSaved,
}: PrefixFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const prefixes = useAppSelector(state => state.settings.enginePrefixes);
  const [text, setText] = useState(prefixes[engineId]);
  const { prefix, error, conflictingEngineId } = parsePrefix(
    text,
    engineId,
    prefixes,
  );
  const errorMessage =
    error &&
    t(`settings.prefixes.errors.${error}`, {
      prefix,
      maxLength: MAX_PREFIX_LENGTH,
      engine: conflictingEngineId && ENGINES[conflictingEngineId].name,
    });

  const savePrefix = (): void => {
    if (!error) {
      dispatch(enginePrefixChanged({ engineId, prefix }));
      onSaved();
    }
  };

  return (
    <>
      <TextField
        label={t('settings.prefixes.field')}
        value={text}
        error={errorMessage}
        leading={<EngineBadge engineId={engineId} size={24} />}
        autoFocus
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={savePrefix}
      />
      {!error && (
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          style={styles.example}
        >
          {t('settings.prefixes.example', {
            prefix,
            engine: ENGINES[engineId].name,
          })}
        </AppText>
      )}
      <Button
        label={t('common.save')}
        disabled={!!error}
        onPress={savePrefix}
        style={styles.save}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Aligned with the field's error text, which it replaces.
  example: { marginTop: -6, paddingHorizontal: 8 },
  save: { marginTop: 4 },
});
