import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { AppText } from '../../components/AppText';
import { FONTS, type ColorName } from '../../theme/theme';

interface NumeralsProps extends TextProps {
  fontSize: number;
  color?: ColorName;
}

/** Large digits of equal width, sized to their container rather than the font scale. */
export function Numerals({
  fontSize,
  style,
  ...textProps
}: NumeralsProps): ReactElement {
  return (
    <AppText
      allowFontScaling={false}
      {...textProps}
      style={[styles.numerals, { fontSize, lineHeight: fontSize * 1.2 }, style]}
    />
  );
}

const styles = StyleSheet.create({
  numerals: { fontFamily: FONTS.medium, fontVariant: ['tabular-nums'] },
});
