import type { RecentUse } from '../../types/history';

/** The item last opened for `query`, then the other recently used items. */
export function listPreferredIds(
  recentUse: RecentUse[],
  sourceId: RecentUse['sourceId'],
  query: string,
): string[] {
  const uses = recentUse.filter(use => use.sourceId === sourceId);
  const lowerCaseQuery = query.toLowerCase();
  const useForQuery = uses.find(
    use => query !== '' && use.query === lowerCaseQuery,
  );
  const orderedUses = useForQuery ? [useForQuery, ...uses] : uses;
  return [...new Set(orderedUses.map(use => use.itemId))];
}
