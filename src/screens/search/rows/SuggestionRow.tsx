import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { useTheme } from '../../../hooks/useTheme';
import { useSearchActions } from '../useSearchActions';
import { FillFieldButton } from './FillFieldButton';
import { LeadingIcon } from './LeadingIcon';

interface SuggestionRowProps {
  suggestion: string;
  query: string;
}

/** Dims what is already typed, so that the completion stands out. */
export function SuggestionRow({
  suggestion,
  query,
}: SuggestionRowProps): ReactElement {
  const { colors } = useTheme();
  const { searchWeb } = useSearchActions();
  const typedLength = suggestion.toLowerCase().startsWith(query.toLowerCase())
    ? query.length
    : 0;
  return (
    <ListRow
      title={
        <>
          <Text style={{ color: colors.onSurfaceVariant }}>
            {suggestion.slice(0, typedLength)}
          </Text>
          {suggestion.slice(typedLength)}
        </>
      }
      maxLineCount={1}
      leading={<LeadingIcon name="search" />}
      actions={<FillFieldButton query={suggestion} />}
      onPress={() => searchWeb(suggestion)}
      onLongPress={() => searchWeb(suggestion, { isPrivate: true })}
    />
  );
}
