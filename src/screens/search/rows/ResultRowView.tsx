import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chevron } from '../../../components/Chevron';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ENGINES } from '../../../constants/engines';
import type { ResultRow } from '../resultRows';
import { useSearchActions } from '../useSearchActions';
import { AnswerRow } from './AnswerRow';
import { AppsRow } from './AppsRow';
import { ContactRow } from './ContactRow';
import { ContactsAccessRow } from './ContactsAccessRow';
import { FileRow } from './FileRow';
import { HistoryRow } from './HistoryRow';
import { LeadingIcon } from './LeadingIcon';
import { NoticeRow } from './NoticeRow';
import { PlaceholderRow } from './PlaceholderRow';
import { SettingRow } from './SettingRow';
import { SuggestionRow } from './SuggestionRow';

interface ResultRowViewProps {
  row: ResultRow;
}

export function ResultRowView({ row }: ResultRowViewProps): ReactElement {
  const { t } = useTranslation();
  const { searchWeb, showScope, showSheet } = useSearchActions();

  switch (row.type) {
    case 'answer':
      return <AnswerRow answer={row.answer} />;
    case 'apps':
      return <AppsRow matches={row.matches} query={row.query} />;
    case 'contact':
      return <ContactRow match={row.match} query={row.query} />;
    case 'setting':
      return <SettingRow match={row.match} query={row.query} />;
    case 'file':
      return <FileRow file={row.file} query={row.query} />;
    case 'suggestion':
      return <SuggestionRow suggestion={row.suggestion} query={row.query} />;
    case 'history':
      return <HistoryRow item={row.item} query={row.query} />;
    case 'placeholder':
      return <PlaceholderRow index={row.index} />;
    case 'notice':
      return <NoticeRow noticeId={row.noticeId} values={row.values} />;
    case 'contactsAccess':
      return <ContactsAccessRow isDismissible={row.isDismissible} />;
    case 'filesAccess':
      return (
        <ListRow
          title={t('search.filesAccess.title')}
          subtitle={t('search.filesAccess.subtitle')}
          leading={<IconTile icon="folder-lock" />}
          trailing={<Chevron />}
          onPress={() =>
            showSheet({ type: 'permission', permission: 'allFiles' })
          }
        />
      );
    case 'allHistory':
      return (
        <ListRow
          title={t('search.allHistory')}
          leading={<LeadingIcon name="list" />}
          trailing={<Chevron />}
          onPress={() => showScope('history')}
        />
      );
    case 'searchWeb':
      return (
        <ListRow
          title={row.query}
          subtitle={t('search.searchWith', {
            engine: ENGINES[row.engineId].name,
          })}
          maxLineCount={1}
          leading={<IconTile icon="search" />}
          trailing={<Chevron />}
          onPress={() => searchWeb(row.query)}
        />
      );
  }
}
