import type { SourceId } from '../../search/sources/createSearchSources';
import { removeSettingsSuffix } from '../../search/sources/settingsSource';
import { createNoticeRow, GROUP_SIZE, type ResultRow } from './resultRows';
import type { ResultGroups } from './useResultGroups';

function buildAppRows(
  { results, query }: ResultGroups['apps'],
  limit: number,
): ResultRow[] {
  const rowCount = Math.ceil(Math.min(results.length, limit) / GROUP_SIZE);
  return Array.from({ length: rowCount }, (_, index) => ({
    type: 'apps',
    matches: results.slice(index * GROUP_SIZE, (index + 1) * GROUP_SIZE),
    query,
  }));
}

function buildFileRows(
  { results, query, status, indexProgress }: ResultGroups['files'],
  limit: number,
): ResultRow[] {
  if (status === 'denied') {
    return [{ type: 'filesAccess' }];
  }
  const rows = results
    .slice(0, limit)
    .map((file): ResultRow => ({ type: 'file', file, query }));
  if (indexProgress && (status === 'loading' || indexProgress.isLimitReached)) {
    rows.push(
      createNoticeRow(status === 'loading' ? 'indexing' : 'fileLimit', {
        fileCount: indexProgress.itemCount.toLocaleString(),
      }),
    );
  }
  return rows;
}

function buildWebRows(
  { results, query, status }: ResultGroups['web'],
  limit: number,
): ResultRow[] {
  const rows = results.slice(0, limit).map((suggestion): ResultRow => ({
    type: 'suggestion',
    suggestion,
    query,
  }));
  while (status === 'loading' && rows.length < GROUP_SIZE) {
    rows.push({ type: 'placeholder', index: rows.length });
  }
  return rows;
}

/** The rows for at most `limit` results of one source, and for its status. */
export function buildGroupRows(
  sourceId: SourceId,
  groups: ResultGroups,
  limit: number,
): ResultRow[] {
  const { query, status } = groups[sourceId];
  if (status === 'failed') {
    return [createNoticeRow(sourceId === 'web' ? 'offline' : 'failed')];
  }

  switch (sourceId) {
    case 'apps':
      return buildAppRows(groups.apps, limit);
    case 'contacts':
      return groups.contacts.results
        .slice(0, limit)
        .map(match => ({ type: 'contact', match, query }));
    case 'settings':
      return groups.settings.results.slice(0, limit).map(match => ({
        type: 'setting',
        match,
        query: removeSettingsSuffix(query),
      }));
    case 'files':
      return buildFileRows(groups.files, limit);
    case 'web':
      return buildWebRows(groups.web, limit);
    case 'history':
      return groups.history.results
        .slice(0, limit)
        .map(item => ({ type: 'history', item, query }));
  }
}
