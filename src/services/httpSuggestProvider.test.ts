import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttpSuggestProvider } from './httpSuggestProvider';

let server;
let receivedRequests;

/** Starts a loopback server and returns a provider that calls it. */
async function startProvider(respond, shape = 'openSearch') {
  receivedRequests = [];
  server = createServer((request, response) => {
    receivedRequests.push(request);
    respond(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const urlTemplate = `http://127.0.0.1:${server.address().port}/?q={q}`;
  return createHttpSuggestProvider({ urlTemplate, shape });
}

async function fetchSuggestions({ body, status = 200, shape, query = 'tide' }) {
  const provider = await startProvider(
    response =>
      response
        .writeHead(status, { 'Content-Type': 'text/javascript' })
        .end(body),
    shape,
  );
  const result = await provider.suggest(query, new AbortController().signal);
  return result.suggestions;
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
  jest.restoreAllMocks();
});

test('reads an OpenSearch array and ignores its later elements', async () => {
  const body = '["tide", ["tide table", "潮汐表"], [], {"type": []}]';
  expect(await fetchSuggestions({ body })).toEqual(['tide table', '潮汐表']);
});

test('reads a flat array from its first element', async () => {
  const body = '["tide table", "tide pool"]';
  expect(await fetchSuggestions({ body, shape: 'flatArray' })).toEqual([
    'tide table',
    'tide pool',
  ]);
});

test('returns no suggestions for HTTP 204', async () => {
  expect(await fetchSuggestions({ status: 204 })).toEqual([]);
});

test('drops blank, repeated and overlong suggestions', async () => {
  const body = JSON.stringify([
    'tide',
    ['tide', ' tide ', '', 'x'.repeat(201)],
  ]);
  expect(await fetchSuggestions({ body })).toEqual(['tide']);
});

test('returns at most ten suggestions', async () => {
  const body = JSON.stringify(['tide', [...'abcdefghijklmnop']]);
  expect(await fetchSuggestions({ body })).toHaveLength(10);
});

test.each([
  ['HTTP 429', { status: 429, body: '["tide", ["tide table"]]' }, /status 429/],
  ['HTML', { body: '<!doctype html><p>Are you human?' }, /JSON/],
  ['truncated JSON', { body: '["tide", ["tide ta' }, /JSON/],
  ['another shape', { body: '{"g": []}' }, /Expected Array/],
  [
    'a suggestion that is not text',
    { body: '["tide", [{}]]' },
    /Expected string/,
  ],
  [
    'an oversized body',
    { body: JSON.stringify(['tide', ['x'.repeat(70_000)]]) },
    /exceeds/,
  ],
])('rejects %s', async (_description, reply, expectedError) => {
  await expect(fetchSuggestions(reply)).rejects.toThrow(expectedError);
});

test('rejects when it is aborted before a late reply', async () => {
  const controller = new AbortController();
  const provider = await startProvider(() => controller.abort());
  await expect(provider.suggest('tide', controller.signal)).rejects.toThrow(
    /abort/,
  );
});

test('sends reserved characters and emoji intact', async () => {
  const query = 'c++ & 100% #1 🌊';
  await fetchSuggestions({ status: 204, query });
  const { searchParams } = new URL(receivedRequests[0].url, 'http://127.0.0.1');
  expect([...searchParams]).toEqual([['q', query]]);
});

test('sends no cookies', async () => {
  const fetchSpy = jest.spyOn(global, 'fetch');
  await fetchSuggestions({ status: 204 });
  expect(fetchSpy.mock.calls[0][1].credentials).toBe('omit');
});

test('keeps queries out of the HTTP cache', async () => {
  await fetchSuggestions({ status: 204 });
  expect(receivedRequests[0].headers['cache-control']).toBe('no-store');
});
