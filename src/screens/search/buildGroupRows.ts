import type { SourceId } from '../../search/sources/createSearchSources';
import { createNoticeRow, GROUP_SIZE, type ResultRow } from './resultRows';
import type { ResultGroups } from './useResultGroups';

function buildAppRows(
  { results, query }: ResultGroups['apps'],
  limit: number,
): ResultRow[] {
  const rowCount = Math.ceil(Math.min(results.length, limit) / GROUP_SIZE);
  return Array.from({ length: rowCount }, (_, index) => ({
    type: 'apps',
    key: `apps-${index}`,
    matches: results.slice(index * GROUP_SIZE, (index + 1) * GROUP_SIZE),
    query,
  }));
}

function buildFileRows(
  { results, query, status, indexProgress }: ResultGroups['files'],
  limit: number,
): ResultRow[] {
  if (status === 'denied') {
    return [{ type: 'filesAccess', key: 'filesAccess' }];
  }
  const rows = results
    .slice(0, limit)
    .map((file): ResultRow => ({ type: 'file', key: file.path, file, query }));
  const fileCount = indexProgress?.itemCount.toLocaleString() ?? '';
  if (indexProgress && status === 'loading') {
    rows.push(createNoticeRow('indexing', { fileCount }));
  } else if (indexProgress?.isLimitReached) {
    rows.push(createNoticeRow('fileLimit', { fileCount }));
  }
  return rows;
}

function buildWebRows(
  { results, query, status }: ResultGroups['web'],
  limit: number,
): ResultRow[] {
  // Rows are keyed by index, so that a reply fills the reserved rows in place.
  const rows = results.slice(0, limit).map((suggestion, index): ResultRow => ({
    type: 'suggestion',
    key: `web-${index}`,
    suggestion,
    query,
  }));
  while (status === 'loading' && rows.length < GROUP_SIZE) {
    rows.push({
      type: 'placeholder',
      key: `web-${rows.length}`,
      index: rows.length,
    });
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
        .map(match => ({ type: 'contact', key: match.item.id, match, query }));
    case 'settings':
      return groups.settings.results
        .slice(0, limit)
        .map(match => ({ type: 'setting', key: match.item.id, match, query }));
    case 'files':
      return buildFileRows(groups.files, limit);
    case 'web':
      return buildWebRows(groups.web, limit);
    case 'history':
      return groups.history.results
        .slice(0, limit)
        .map(item => ({ type: 'history', key: item.id, item, query }));
  }
}
