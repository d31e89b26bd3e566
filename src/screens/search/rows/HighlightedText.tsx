import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import { findHighlightRanges } from '../../../search/matching/findHighlightRanges';
import { FONTS } from '../../../theme/theme';

interface HighlightedTextProps {
  text: string;
  query: string;
}

/** Inline text for use inside `AppText`, with the letters that match `query` accented. */
export function HighlightedText({
  text,
  query,
}: HighlightedTextProps): ReactElement {
  const { colors } = useTheme();
  const ranges = findHighlightRanges(text, query);
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={index}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text style={[styles.match, { color: colors.primary }]}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: FONTS.semiBold },
});
