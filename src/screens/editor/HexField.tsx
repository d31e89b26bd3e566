import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import { normalizeHexColor } from '../../widget/hexColor';
import { createColorChanges, isHexTextValid } from './draftRules';
import { useDraftField, useDraftSelector, useDraftStore } from './useDraft';

export function HexField(): ReactElement {
  const { t } = useTranslation();
  const { updateDraft } = useDraftStore();
  const [hexText, setHexText] = useDraftField('hexText');
  const pickedHex = useDraftSelector(draft =>
    draft.autoColor || draft.dynamicColor ? '' : draft.colorHex,
  );
  const [hasFocus, setHasFocus] = useState(false);
  const isValid = isHexTextValid(hexText);

  const changeText = (text: string): void => {
    const colorHex = normalizeHexColor(text);
    updateDraft({
      ...(colorHex && createColorChanges(colorHex)),
      hexText: text,
    });
  };

  return (
    <TextField
      label={t('editor.color.hex')}
      isLabelHidden
      value={hexText ?? pickedHex}
      placeholder={t('editor.color.hexPlaceholder')}
      // Every colour is incomplete while it is being typed.
      error={isValid || hasFocus ? null : t('editor.errors.colorHex')}
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
      onChangeText={changeText}
      onFocus={() => setHasFocus(true)}
      onBlur={() => {
        setHasFocus(false);
        if (isValid) {
          setHexText(null);
        }
      }}
    />
  );
}
