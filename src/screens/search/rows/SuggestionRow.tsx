import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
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
  const { searchWeb } = useSearchActions();
  const typedLength = suggestion.toLowerCase().startsWith(query.toLowerCase())
    ? query.length
    : 0;
  return (
    <ListRow
      title={
        <>
          <AppText color="onSurfaceVariant">
            {suggestion.slice(0, typedLength)}
          </AppText>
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
