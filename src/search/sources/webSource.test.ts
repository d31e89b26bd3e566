import { startRuntime } from '../../../test/support/render';

async function startSource(options) {
  const { services, sources } = await startRuntime(options);
  const groups = [];
  const search = (query, engineId = 'duckduckgo') =>
    sources.web.search(
      { query, engineId, limit: 5, mustStayOnDevice: false },
      group => groups.push(group),
    );
  return { groups, search, server: services.suggestServer, services };
}

test('waits 250 ms before it sends a request', async () => {
  const { search, server } = await startSource();
  search('wea');
  await jest.advanceTimersByTimeAsync(249);
  expect(server.requests).toHaveLength(0);
  await jest.advanceTimersByTimeAsync(1);
  expect(server.requests).toHaveLength(1);
});

test('sends only the last of several quick keystrokes', async () => {
  const { search, server } = await startSource();
  const cancel = search('we');
  await jest.advanceTimersByTimeAsync(100);
  cancel();
  search('wea');
  await jest.advanceTimersByTimeAsync(1000);
  expect(server.requests).toMatchObject([{ query: 'wea' }]);
});

test('asks the current engine only', async () => {
  const { search, server } = await startSource();
  search('wea', 'ecosia');
  await jest.advanceTimersByTimeAsync(1000);
  expect(server.requests).toMatchObject([
    { urlTemplate: expect.stringContaining('ecosia.org') },
  ]);
});

test('times out 2 s after sending', async () => {
  const { groups, search, server } = await startSource();
  server.latencyMs = 5000;
  search('wea');
  await jest.advanceTimersByTimeAsync(2249);
  expect(groups.at(-1).status).toBe('loading');
  await jest.advanceTimersByTimeAsync(1);
  expect(groups.at(-1).status).toBe('failed');
});

test('drops a stale reply from a provider that ignores the abort', async () => {
  let resolveReply;
  const suggest = () => new Promise(resolve => (resolveReply = resolve));
  const { groups, search } = await startSource({
    configure: services =>
      Object.assign(services, { createSuggestProvider: () => ({ suggest }) }),
  });
  const cancel = search('wea');
  await jest.advanceTimersByTimeAsync(300);
  cancel();
  resolveReply({ query: 'wea', suggestions: ['weather'] });
  await jest.advanceTimersByTimeAsync(3000);
  expect(groups).toEqual([{ status: 'loading', results: [] }]);
});

test('reports a refused request as failed', async () => {
  const { groups, search, server } = await startSource();
  server.isFailing = true;
  search('wea');
  await jest.advanceTimersByTimeAsync(1000);
  expect(groups.at(-1).status).toBe('failed');
});

test('keeps the suggestions that still fit while the next ones load', async () => {
  const { groups, search } = await startSource();
  search('wea');
  await jest.advanceTimersByTimeAsync(1000);
  search('weather r');
  expect(groups.at(-1)).toEqual({
    status: 'loading',
    results: ['weather radar'],
  });
});

test('a new search does not show the suggestions of the previous one', async () => {
  const { groups, search } = await startSource();
  search('wea');
  await jest.advanceTimersByTimeAsync(1000);
  search('w');
  search('we');
  expect(groups.at(-1)).toEqual({ status: 'loading', results: [] });
});

test('sends nothing that is unsafe to suggest', async () => {
  const { search, server } = await startSource();
  search('jo@example.com');
  await jest.advanceTimersByTimeAsync(1000);
  expect(server.requests).toEqual([]);
});

test('sends nothing offline', async () => {
  const { search, server } = await startSource({ phone: { isOnline: false } });
  search('wea');
  await jest.advanceTimersByTimeAsync(1000);
  expect(server.requests).toEqual([]);
});

test('asks when the connection returns', async () => {
  const { groups, search, services } = await startSource({
    phone: { isOnline: false },
  });
  search('weather r');
  services.phone.setOnline(true);
  await jest.advanceTimersByTimeAsync(1000);
  expect(groups.at(-1)).toEqual({
    status: 'ready',
    results: ['weather radar'],
  });
});
