import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { FONTS, MIN_TOUCH_SIZE } from '../theme/theme';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for TalkBack only, where a heading already names the field. */
  isLabelHidden?: boolean;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [hasFocus, setHasFocus] = useState(false);
  const validBorderColor = hasFocus ? colors.primary : colors.surfaceVariant;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText
          variant="captionStrong"
          color="onSurfaceVariant"
          aria-hidden
          style={styles.caption}
        >
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surfaceVariant,
            borderColor: error ? colors.error : validBorderColor,
          },
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          placeholderTextColor={colors.onSurfaceVariant}
          disableFullscreenUI
          {...inputProps}
          onFocus={event => {
            setHasFocus(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setHasFocus(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.onSurface }]}
        />
        {trailing}
      </View>
      {!!error && (
        <View accessible role="alert" aria-live="polite">
          <AppText variant="caption" color="error" style={styles.caption}>
            {error}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  caption: { paddingHorizontal: 8 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: 14,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});
