import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useAppDispatch } from '../../../hooks/useStore';
import type { SearchItem } from '../../../search/searchIndex';
import { historyEntryRemoved } from '../../../store/historySlice';
import { useSearchActions } from '../useSearchActions';
import { FillFieldButton } from './FillFieldButton';
import { HighlightedText } from './HighlightedText';
import { LeadingIcon } from './LeadingIcon';

interface HistoryRowProps {
  item: SearchItem;
  query: string;
}

export function HistoryRow({
  item: { id, label },
  query,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const { searchWeb } = useSearchActions();
  const dispatch = useAppDispatch();
  return (
    <ListRow
      title={<HighlightedText text={label} query={query} />}
      maxLineCount={2}
      leading={<LeadingIcon name="history" />}
      onPress={() => searchWeb(label)}
      actions={
        <>
          <IconButton
            icon="x"
            iconSize={18}
            label={t('search.removeFromHistory', { query: label })}
            onPress={() => dispatch(historyEntryRemoved(id))}
          />
          <FillFieldButton query={label} />
        </>
      }
    />
  );
}
