import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { EngineBadge } from '../../components/EngineBadge';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { ENGINES, type EngineId } from '../../constants/engines';
import { useTheme } from '../../hooks/useTheme';
import type { SourceId } from '../../search/sources/createSearchSources';
import {
  FONTS,
  MIN_TOUCH_SIZE,
  PILL_RADIUS,
  SCREEN_MARGIN,
} from '../../theme/theme';

/** On a narrower screen the field gives its margins and chevron to the text. */
const MIN_REGULAR_WIDTH = 380;
const SELECTION_ALPHA = '55';

interface SearchFieldProps {
  text: string;
  engineId: EngineId;
  scope: SourceId | null;
  isPrivate: boolean;
  /** Shows the keyboard each time this turns true. */
  shouldFocus: boolean;
  onChangeText: (text: string) => void;
  onSubmit: (text: string, options?: { isPrivate: boolean }) => void;
  onTogglePrivate: () => void;
  onPressEngine: () => void;
  onPressVoice: () => void;
}

export function SearchField({
  text,
  engineId,
  scope,
  isPrivate,
  shouldFocus,
  onChangeText,
  onSubmit,
  onTogglePrivate,
  onPressEngine,
  onPressVoice,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const isNarrow = useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
  const accent = isPrivate ? 'private' : 'primary';
  const accentProps = {
    background: accent,
    color: isPrivate ? 'onPrivate' : 'onPrimary',
  } as const;

  useEffect(() => {
    // focus() does nothing on a focused input, so the input must blur in between.
    if (shouldFocus) {
      inputRef.current?.focus();
    } else {
      inputRef.current?.blur();
    }
  }, [shouldFocus]);

  return (
    <View
      style={[
        styles.field,
        isNarrow && styles.narrowField,
        {
          backgroundColor: isPrivate
            ? colors.privateContainer
            : colors.surfaceVariant,
        },
      ]}
    >
      <Touchable
        aria-label={t('search.field.engine', {
          engine: ENGINES[engineId].name,
        })}
        hitSlop={4}
        onPress={onPressEngine}
        style={[styles.engineChip, { backgroundColor: colors.surface }]}
      >
        <EngineBadge engineId={engineId} />
        {!isNarrow && <Icon name="chevron-down" size={16} />}
      </Touchable>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.field.label')}
        placeholder={t(
          `search.placeholders.${scope ?? (isPrivate ? 'private' : 'all')}`,
        )}
        value={text}
        onChangeText={onChangeText}
        // The event's text can be a keystroke ahead of `text`.
        onSubmitEditing={event => onSubmit(event.nativeEvent.text)}
        autoFocus={shouldFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        submitBehavior="submit"
        maxFontSizeMultiplier={1.5}
        cursorColor={colors[accent]}
        selectionColor={colors[accent] + SELECTION_ALPHA}
        selectionHandleColor={colors[accent]}
        placeholderTextColor={colors.onSurfaceVariant}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {text !== '' && (
        <IconButton
          icon="x"
          iconSize={20}
          label={t('search.field.clear')}
          onPress={() => onChangeText('')}
          style={styles.innerButton}
        />
      )}
      <IconButton
        role="switch"
        aria-checked={isPrivate}
        icon="venetian-mask"
        color={isPrivate ? 'private' : 'onSurfaceVariant'}
        label={t('search.field.privateToggle')}
        onPress={onTogglePrivate}
        style={styles.innerButton}
      />
      {text === '' ? (
        <IconButton
          {...accentProps}
          icon="mic"
          label={t('search.field.voice')}
          onPress={onPressVoice}
        />
      ) : (
        <IconButton
          {...accentProps}
          icon="search"
          label={t('search.field.submit')}
          accessibilityHint={t('search.field.submitHint')}
          onPress={() => onSubmit(text)}
          onLongPress={() => onSubmit(text, { isPrivate: true })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 8,
    marginBottom: 4,
    marginHorizontal: SCREEN_MARGIN,
    padding: 5,
    paddingStart: 8,
    borderRadius: PILL_RADIUS,
  },
  narrowField: { marginHorizontal: 8 },
  engineChip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 6,
    borderRadius: PILL_RADIUS,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    marginStart: 10,
    fontFamily: FONTS.regular,
    fontSize: 17,
  },
  innerButton: { width: 44 },
});
