import type { ReactElement } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import type { SourceResults } from '../../../search/sources/createSearchSources';
import { useSearchActions } from '../useSearchActions';
import { HighlightedText } from './HighlightedText';

interface SettingRowProps {
  match: SourceResults['settings'];
  query: string;
}

export function SettingRow({
  match: { item, matchedKeyword },
  query,
}: SettingRowProps): ReactElement {
  const { openSettingsPage } = useSearchActions();
  return (
    <ListRow
      title={
        <HighlightedText
          text={item.label}
          query={matchedKeyword ? '' : query}
        />
      }
      subtitle={
        matchedKeyword && (
          <HighlightedText text={matchedKeyword} query={query} />
        )
      }
      maxLineCount={2}
      leading={<IconTile icon={item.icon} />}
      onPress={() => openSettingsPage(item, query)}
    />
  );
}
