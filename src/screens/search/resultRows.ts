import type { EngineId } from '../../constants/engines';
import type searchStrings from '../../locales/en/search.json';
import type { QuickAnswer } from '../../search/findQuickAnswers';
import type {
  SourceId,
  SourceResults,
} from '../../search/sources/createSearchSources';

export const GROUP_SIZE = 5;

export type NoticeId = keyof typeof searchStrings.notices;

/** One line of the result list. `query` is the text to highlight. */
export type ResultRow =
  | { type: 'answer'; answer: QuickAnswer }
  | { type: 'apps'; matches: SourceResults['apps'][]; query: string }
  | { type: 'contact'; match: SourceResults['contacts']; query: string }
  | { type: 'setting'; match: SourceResults['settings']; query: string }
  | { type: 'file'; file: SourceResults['files']; query: string }
  | { type: 'suggestion'; suggestion: string; query: string }
  | { type: 'history'; item: SourceResults['history']; query: string }
  | { type: 'placeholder'; index: number }
  | { type: 'notice'; noticeId: NoticeId; values?: Record<string, string> }
  | { type: 'searchWeb'; query: string; engineId: EngineId }
  | { type: 'contactsAccess'; isDismissible: boolean }
  | { type: 'filesAccess' }
  | { type: 'allHistory' };

export interface Heading {
  titleId: keyof typeof searchStrings.groups;
  action?: 'more' | 'allApps' | 'allResults' | 'clearHistory';
  /** The source that `action` shows in full; omitted to return to all sources. */
  scope?: SourceId;
}

export interface ResultSection {
  key: string;
  heading?: Heading;
  data: ResultRow[];
}

export function createNoticeRow(
  noticeId: NoticeId,
  values?: Record<string, string>,
): ResultRow {
  return { type: 'notice', noticeId, values };
}
