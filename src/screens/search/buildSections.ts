import { ENGINES, type EngineId } from '../../constants/engines';
import { MAX_QUERY_LENGTH } from '../../constants/limits';
import { findQuickAnswers } from '../../search/findQuickAnswers';
import {
  SOURCE_IDS,
  type SourceId,
} from '../../search/sources/createSearchSources';
import type { AppSettings } from '../../types/settings';
import { buildGroupRows } from './buildGroupRows';
import {
  createNoticeRow,
  GROUP_SIZE,
  type NoticeId,
  type ResultRow,
  type ResultSection,
} from './resultRows';
import type { ResultGroups } from './useResultGroups';

export interface SearchView {
  query: string;
  engineId: EngineId;
  /** The one source that is shown in full, or null for all sources. */
  scope: SourceId | null;
  hasPrefix: boolean;
  isPrivate: boolean;
  isTooLong: boolean;
}

/** The sources that `view` shows. */
export function listSourceIds({
  query,
  scope,
  hasPrefix,
  isTooLong,
}: SearchView): readonly SourceId[] {
  if (isTooLong) {
    return [];
  }
  if (scope) {
    return [scope];
  }
  if (hasPrefix) {
    return ['web', 'history'];
  }
  return query ? SOURCE_IDS : ['apps', 'history'];
}

function buildStartSections(
  view: SearchView,
  groups: ResultGroups,
  settings: AppSettings,
): ResultSection[] {
  const historyRows = buildGroupRows('history', groups, GROUP_SIZE);
  if (groups.history.results.length > GROUP_SIZE) {
    historyRows.push({ type: 'allHistory' });
  }
  const tipEngineId = view.engineId === 'google' ? 'duckduckgo' : 'google';
  const prefixTip = createNoticeRow('prefixTip', {
    prefix: settings.enginePrefixes[tipEngineId],
    engine: ENGINES[tipEngineId].name,
  });
  const appsSection: ResultSection = {
    key: 'apps',
    heading: {
      titleId: 'suggestedApps',
      action: 'allApps',
      scope: 'apps',
    },
    data: buildGroupRows('apps', groups, GROUP_SIZE),
  };

  if (view.isPrivate) {
    return [
      { key: 'private', data: [createNoticeRow('private')] },
      appsSection,
    ];
  }
  if (historyRows.length === 0) {
    const tips = [
      createNoticeRow('welcome'),
      prefixTip,
      createNoticeRow('answersTip'),
      createNoticeRow('privateTip'),
    ];
    return [
      appsSection,
      { key: 'tips', heading: { titleId: 'tips' }, data: tips },
    ];
  }
  return [
    appsSection,
    {
      key: 'history',
      heading: { titleId: 'history', action: 'clearHistory' },
      data: historyRows,
    },
    { key: 'tips', data: [prefixTip] },
  ];
}

function explainEmptyScope(
  { status, query }: ResultGroups[SourceId],
  scope: SourceId,
): NoticeId {
  if (status === 'loading') {
    return 'loading';
  }
  if (status === 'disabled' && scope !== 'web') {
    return 'switchedOff';
  }
  return query ? 'noMatches' : 'typeToSearch';
}

function buildScopeSection(
  scope: SourceId,
  groups: ResultGroups,
): ResultSection {
  const rows = buildGroupRows(scope, groups, Infinity);
  if (scope === 'contacts' && groups.contacts.status === 'denied') {
    rows.push({
      type: 'contactsAccess',
      isDismissible: false,
    });
  }
  return {
    key: scope,
    heading: { titleId: scope, action: 'allResults' },
    data:
      rows.length > 0
        ? rows
        : [createNoticeRow(explainEmptyScope(groups[scope], scope))],
  };
}

function buildResultSections(
  { query, engineId, hasPrefix }: SearchView,
  groups: ResultGroups,
  settings: AppSettings,
): ResultSection[] {
  const answerSections = (hasPrefix ? [] : findQuickAnswers(query)).map(
    (answer): ResultSection => ({
      key: answer.type,
      data: [{ type: 'answer', answer }],
    }),
  );
  const groupSections = SOURCE_IDS.map((sourceId): ResultSection => {
    const { results, status } = groups[sourceId];
    const rows = buildGroupRows(sourceId, groups, GROUP_SIZE);
    if (
      sourceId === 'contacts' &&
      status === 'denied' &&
      !settings.contactsPromptDismissed
    ) {
      rows.push({
        type: 'contactsAccess',
        isDismissible: true,
      });
    }
    const action = results.length > GROUP_SIZE ? 'more' : undefined;
    return {
      key: sourceId,
      heading: { titleId: sourceId, action, scope: sourceId },
      data: rows,
    };
  });
  const offersSuggestions =
    groups.web.status === 'loading' || groups.web.results.length > 0;
  const searchRows: ResultRow[] = offersSuggestions
    ? []
    : [{ type: 'searchWeb', query, engineId }];

  return [
    ...answerSections,
    ...groupSections,
    { key: 'searchWeb', data: searchRows },
  ];
}

export function buildSections(
  view: SearchView,
  groups: ResultGroups,
  settings: AppSettings,
): ResultSection[] {
  if (view.isTooLong) {
    const notice = createNoticeRow('tooLong', {
      maxLength: MAX_QUERY_LENGTH.toLocaleString(),
    });
    return [{ key: 'tooLong', data: [notice] }];
  }
  if (view.scope) {
    return [buildScopeSection(view.scope, groups)];
  }
  const sections = view.query
    ? buildResultSections(view, groups, settings)
    : buildStartSections(view, groups, settings);
  return sections.filter(section => section.data.length > 0);
}
