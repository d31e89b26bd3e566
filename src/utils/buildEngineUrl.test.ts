import { ENGINE_IDS, ENGINES } from '../constants/engines';
import { buildEngineUrl } from './buildEngineUrl';

test.each(ENGINE_IDS)(
  '%s receives reserved characters and emoji intact',
  engineId => {
    const query = 'c++ & 100% #1 $& {q} 🌊';
    const url = new URL(buildEngineUrl(ENGINES[engineId].urlTemplate, query));
    expect([...url.searchParams.values()]).toContain(query);
  },
);

test('drops an unpaired surrogate', () => {
  expect(buildEngineUrl('?q={q}', 'a\uD83C')).toBe('?q=a');
});
