import type { Runtime } from '../../src/runtime';
import { historyEntryAdded } from '../../src/store/historySlice';
import { recentUseAdded } from '../../src/store/recentUseSlice';
import { SAMPLE_APPS } from './apps';

const QUERIES = [
  'camino route map',
  'weather this weekend',
  'sourdough starter ratio',
  'night train to Vienna',
];
const RECENT_APP_LABELS = ['Bank', 'Camera', 'Music', 'Messages', 'Maps'];

/** Fills the store as a few days of searching would. */
export function seedSearches({ store }: Runtime): void {
  const at = new Date().toISOString();
  for (const query of QUERIES) {
    store.dispatch(
      historyEntryAdded({ id: query, query, engineId: 'duckduckgo', at }),
    );
  }
  for (const label of RECENT_APP_LABELS) {
    const itemId = SAMPLE_APPS.find(app => app.label === label)!.id;
    store.dispatch(recentUseAdded({ sourceId: 'apps', itemId, query: '', at }));
  }
}
