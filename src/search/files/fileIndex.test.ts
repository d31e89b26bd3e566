import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createFakeStorage } from '../../../dev/fakes/storage';
import { createFileIndex } from './fileIndex';

let root;
let storage;
let fileSystem;
let clockSeconds;

/** Follows links and truncates times, as the Android adapter does. */
function createDiskFileSystem() {
  return {
    listStorageRoots: jest.fn(async () => [root]),
    readDirectory: jest.fn(async directory =>
      fs.readdirSync(directory).map(name => {
        const stats = fs.statSync(path.join(directory, name));
        return {
          name,
          isDirectory: stats.isDirectory(),
          sizeBytes: stats.size,
          modifiedAtMs: stats.mtimeMs,
        };
      }),
    ),
    readModifiedAtMs: async directory =>
      Math.floor(fs.statSync(directory).mtimeMs / 1000) * 1000,
  };
}

/** Sets a past time that is later than every time set before. */
function touchPath(relativePath) {
  clockSeconds += 10;
  fs.utimesSync(path.join(root, relativePath), clockSeconds, clockSeconds);
}

function writeFiles(...relativePaths) {
  for (const relativePath of relativePaths) {
    const filePath = path.join(root, relativePath);
    const createdDirectory = fs.mkdirSync(path.dirname(filePath), {
      recursive: true,
    });
    fs.writeFileSync(filePath, 'text');
    const lastTouchedPath = path.dirname(createdDirectory ?? filePath);
    for (let current = filePath; ; current = path.dirname(current)) {
      touchPath(path.relative(root, current));
      if (current === lastTouchedPath) {
        break;
      }
    }
  }
}

const createPaths = (directory, count) =>
  Array.from(
    { length: count },
    (_, index) => `${directory}/${'写真'.repeat(30)} ${index}.jpg`,
  );

const createIndex = (options = {}) =>
  createFileIndex({
    fileSystem,
    storage,
    yieldToInput: async () => {},
    ...options,
  });

async function createRefreshedIndex(options = {}) {
  const index = createIndex(options);
  await index.refresh();
  return index;
}

const findNames = (index, query) => index.findFiles(query).map(hit => hit.name);

const listReadDirectories = () =>
  fileSystem.readDirectory.mock.calls.map(([directory]) =>
    path.relative(root, directory),
  );

/** Runs `callback` in place of the first read of `relativePath`, then reads. */
function interceptRead(relativePath, callback) {
  const { readDirectory } = createDiskFileSystem();
  let isPending = true;
  fileSystem.readDirectory.mockImplementation(async directory => {
    if (isPending && directory === path.join(root, relativePath)) {
      isPending = false;
      callback();
    }
    return readDirectory(directory);
  });
}

const throwAccessError = () => {
  throw new Error('EACCES');
};

beforeEach(() => {
  root = fs.mkdtempSync(path.join(os.tmpdir(), 'perch-files-'));
  storage = createFakeStorage();
  fileSystem = createDiskFileSystem();
  clockSeconds = 1_600_000_000;
});

afterEach(() => fs.rmSync(root, { recursive: true }));

describe('search', () => {
  test('describes a file', async () => {
    writeFiles('Documents/Work/report.PDF');
    expect((await createRefreshedIndex()).findFiles('report')).toEqual([
      {
        name: 'report.PDF',
        path: `${root}/Documents/Work/report.PDF`,
        directory: 'Documents/Work',
        mime: 'application/pdf',
        sizeBytes: 4,
        modifiedAt: '2020-09-13T12:26:50.000Z',
      },
    ]);
  });

  test('gives a name with no extension the generic type', async () => {
    writeFiles('pdf');
    const [hit] = (await createRefreshedIndex()).findFiles('pdf');
    expect(hit.mime).toBe('application/octet-stream');
  });

  test('returns the newest 50 across directories and shards', async () => {
    const [first, second] = [createPaths('A', 1200), createPaths('B', 1200)];
    const paths = first.flatMap((filePath, index) => [filePath, second[index]]);
    writeFiles(...paths);
    const hits = (await createRefreshedIndex()).findFiles('jpg');
    expect(hits.map(hit => path.relative(root, hit.path))).toEqual(
      paths.slice(-50).reverse(),
    );
  });

  test.each([
    ['RESUME', 'Résumé.docx'],
    ['camping list', 'camping_list.pdf'],
    ['camping_list', 'Camping list.pdf'],
    ['.pdf', 'a.pdf'],
    ['🎉', '🎉.txt'],
    ['c++', 'Learn C++.epub'],
    ['invoice#12', 'Invoice 124.pdf'],
    ['line two', 'line\ntwo.txt'],
    ['quoted', '"quoted" \\ 100%.txt'],
    ['proto', '__proto__'],
  ])('%j finds %j after a restart', async (query, name) => {
    writeFiles(`odd #? %20/${name}`, 'other.c');
    await createRefreshedIndex();
    expect(findNames(await createRefreshedIndex(), query)).toEqual([name]);
  });

  test.each(['', ' ', 'download', 'reprot', '.rep'])(
    '%j does not find Download/report.pdf',
    async query => {
      writeFiles('Download/report.pdf');
      expect(findNames(await createRefreshedIndex(), query)).toEqual([]);
    },
  );
});

describe('traversal', () => {
  test('reads likely directories first', async () => {
    writeFiles('Alarms/a', 'DCIM/b', 'Download/c');
    await createRefreshedIndex();
    expect(listReadDirectories()).toEqual(['', 'Download', 'DCIM', 'Alarms']);
  });

  test('offers partial results and progress while indexing', async () => {
    writeFiles('Download/a.txt', 'Music/b.txt');
    const index = createIndex();
    let partial;
    interceptRead('Music', () => {
      partial = { names: findNames(index, 'txt'), ...index.getStatus() };
    });
    await index.refresh();
    expect(partial).toMatchObject({
      names: ['a.txt'],
      phase: 'indexing',
      fileCount: 1,
    });
  });

  test('skips hidden and cache directories', async () => {
    writeFiles(
      '.thumbnails/a.txt',
      'Download/.pending-a.txt',
      'App/Cache/a.txt',
      'App/image_cache/a.txt',
      'Android/data/a.txt',
      'Android/media/media.txt',
      'Geocache/geocache.txt',
    );
    expect(findNames(await createRefreshedIndex(), 'txt')).toEqual([
      'geocache.txt',
      'media.txt',
    ]);
  });

  test('skips an unreadable directory and retries it later', async () => {
    writeFiles('A/a.txt', 'B/b.txt');
    interceptRead('A', throwAccessError);
    const index = await createRefreshedIndex();
    expect(findNames(index, 'txt')).toEqual(['b.txt']);
    await index.refresh();
    expect(findNames(index, 'txt')).toEqual(['b.txt', 'a.txt']);
  });

  test('fails when internal storage is unreadable, and recovers', async () => {
    writeFiles('a.txt');
    interceptRead('', throwAccessError);
    const index = await createRefreshedIndex();
    expect(index.getStatus().phase).toBe('failed');
    await index.refresh();
    expect(index.getStatus()).toMatchObject({ phase: 'ready', fileCount: 1 });
  });

  test('lists each file once despite link cycles', async () => {
    writeFiles('A/a.txt', 'A/B/b.txt');
    fs.symlinkSync(root, `${root}/A/B/toRoot`);
    fs.symlinkSync(`${root}/A`, `${root}/A/toSelf`);
    fs.mkdirSync(`${root}/A/Empty`);
    fs.symlinkSync(`${root}/A/Empty`, `${root}/A/Empty/first`);
    fs.symlinkSync(`${root}/A/Empty`, `${root}/A/Empty/second`);
    expect(findNames(await createRefreshedIndex(), 'txt')).toEqual([
      'b.txt',
      'a.txt',
    ]);
  });

  test('does not take nested directories of one name for a cycle', async () => {
    fs.mkdirSync(`${root}/a/a/a`, { recursive: true });
    fs.writeFileSync(`${root}/a/a/a/deep.txt`, '');
    expect(findNames(await createRefreshedIndex(), 'txt')).toEqual([
      'deep.txt',
    ]);
  });

  test('follows an SD card being inserted and removed', async () => {
    writeFiles('internal/a.pdf', '1A2B-3C4D/DCIM/b.jpg');
    const roots = [`${root}/internal`, `${root}/1A2B-3C4D`];
    fileSystem.listStorageRoots.mockResolvedValue(roots);
    const index = await createRefreshedIndex();
    expect(index.findFiles('jpg')[0].directory).toBe('1A2B-3C4D/DCIM');
    roots.pop();
    await index.refresh();
    expect(index.findFiles('jpg')).toEqual([]);
  });

  test('keeps the newest files at the limit, and reports it', async () => {
    writeFiles('A/1.txt', 'A/2.txt', 'A/3.txt');
    const index = await createRefreshedIndex({ maxFileCount: 2 });
    expect(findNames(index, 'txt')).toEqual(['3.txt', '2.txt']);
    expect(index.getStatus().isLimitReached).toBe(true);
  });

  test('does not report the limit when the files just fit', async () => {
    writeFiles('A/1.txt', 'A/2.txt');
    const index = await createRefreshedIndex({ maxFileCount: 2 });
    expect(index.getStatus().isLimitReached).toBe(false);
  });
});

describe('refresh', () => {
  test('rereads only the root and changed directories after a restart', async () => {
    writeFiles('A/a.txt', 'B/C/c.txt');
    await createRefreshedIndex();
    writeFiles('B/C/new.txt');
    fileSystem.readDirectory.mockClear();
    const index = await createRefreshedIndex();
    expect(listReadDirectories()).toEqual(['', 'B/C']);
    expect(findNames(index, 'txt')).toEqual(['new.txt', 'c.txt', 'a.txt']);
  });

  test('drops deleted files and directories', async () => {
    writeFiles('A/a.txt', 'A/kept.txt', 'B/C/c.txt');
    const index = await createRefreshedIndex();
    fs.rmSync(`${root}/A/a.txt`);
    touchPath('A');
    fs.rmSync(`${root}/B`, { recursive: true });
    await index.refresh();
    expect(findNames(index, 'txt')).toEqual(['kept.txt']);
  });

  test('finds a file added in the same second as the previous read', async () => {
    writeFiles('A/a.pdf');
    const nowSeconds = Math.floor(Date.now() / 1000);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(nowSeconds * 1000);
    fs.utimesSync(`${root}/A`, nowSeconds, nowSeconds);
    const index = await createRefreshedIndex();
    clock.mockRestore();
    writeFiles('A/late.txt');
    fs.utimesSync(`${root}/A`, nowSeconds, nowSeconds);
    await index.refresh();
    expect(findNames(index, 'txt')).toEqual(['late.txt']);
  });

  test('during a refresh finds a file that the running one passed', async () => {
    writeFiles('Download/a.pdf', 'Music/b.mp3');
    const index = createIndex();
    let secondRefresh;
    interceptRead('Music', () => {
      writeFiles('Download/late.txt');
      secondRefresh = index.refresh();
    });
    await index.refresh();
    await secondRefresh;
    expect(findNames(index, 'txt')).toEqual(['late.txt']);
  });

  test('writes nothing and stays ready when nothing changed', async () => {
    writeFiles('A/a.txt');
    const index = await createRefreshedIndex();
    const setMany = jest.spyOn(storage, 'setMany');
    const phases = new Set();
    index.subscribe(() => phases.add(index.getStatus().phase));
    await index.refresh();
    expect(setMany).not.toHaveBeenCalled();
    expect([...phases]).toEqual(['ready']);
  });
});

describe('storage', () => {
  const FILE_COUNT = 2500;

  async function saveLargeIndex() {
    writeFiles(...createPaths('DCIM', FILE_COUNT));
    await createRefreshedIndex();
    return [...storage.entries.keys()];
  }

  test('keeps each chunk under 256 KB', async () => {
    expect((await saveLargeIndex()).length).toBeGreaterThan(1);
    storage.entries.forEach(json =>
      expect(Buffer.byteLength(json)).toBeLessThan(256_000),
    );
  });

  test.each([
    ['truncated', json => json.slice(0, 1000)],
    ['missing', () => undefined],
    ['repeated', () => storage.entries.get('files/0')],
    ['of another version', json => json.replace('"version":1', '"version":2')],
    ['ill-typed', json => json.replace('"fileSizes":[4', '"fileSizes":["4"')],
    ['uneven', json => json.replace('"fileSizes":[4,', '"fileSizes":[')],
  ])('a chunk that is %s only causes a rescan', async (_, corruptJson) => {
    await saveLargeIndex();
    storage.entries.set('files/1', corruptJson(storage.entries.get('files/1')));
    fileSystem.readDirectory.mockClear();
    expect((await createRefreshedIndex()).getStatus()).toMatchObject({
      phase: 'ready',
      fileCount: FILE_COUNT,
    });
    await createRefreshedIndex();
    expect(listReadDirectories()).toEqual(['', 'DCIM', '']);
  });

  test('searches although storage fails, and saves once it works', async () => {
    writeFiles('A/a.txt');
    storage.failsReads = storage.failsWrites = true;
    const index = await createRefreshedIndex();
    expect(findNames(index, 'txt')).toEqual(['a.txt']);
    storage.failsReads = storage.failsWrites = false;
    await index.refresh();
    expect(storage.entries.get('files/0')).toContain('a.txt');
  });

  test('clear during a refresh leaves no file name behind', async () => {
    writeFiles('Download/a.txt', 'Music/b.txt');
    storage.entries.set('settings', '{}');
    const index = createIndex();
    let clearing;
    interceptRead('Music', () => (clearing = index.clear()));
    await index.refresh();
    await clearing;
    expect(index.getStatus()).toMatchObject({ phase: 'idle', fileCount: 0 });
    expect(index.findFiles('txt')).toEqual([]);
    expect([...storage.entries.keys()]).toEqual(['settings']);
  });

  test('a refresh straight after clear rebuilds the index', async () => {
    writeFiles('A/a.txt');
    const index = await createRefreshedIndex();
    await Promise.all([index.refresh(), index.clear(), index.refresh()]);
    expect(findNames(index, 'txt')).toEqual(['a.txt']);
    expect(storage.entries.size).toBe(1);
  });
});
