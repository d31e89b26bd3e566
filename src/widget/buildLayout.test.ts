import fc from 'fast-check';
import { BUTTON_KEYS } from '../constants/buttons';
import { WIDGET_STYLES } from '../types/widget';
import { BREAKPOINTS, NOMINAL_SIZES, selectLayout } from './breakpoints';
import { buildLayout } from './buildLayout';
import { METRICS } from './metrics';

const MIN_TARGET_SIZE = 44;
const MEDIA_KEYS = ['skipPrevious', 'playPause', 'skipNext'];

function buildFor({ keys, ...overrides }, size) {
  const config = {
    style: 'material',
    showNowPlaying: false,
    showRecentApps: false,
    buttons: keys.map((type, index) => ({ id: `${index}`, type })),
    ...overrides,
  };
  return selectLayout(
    BREAKPOINTS.map(breakpoint => buildLayout(config, breakpoint)),
    size,
  );
}

function listRowKinds(layout) {
  return layout.pages[0].rows.map(({ kind }) => kind);
}

/** The widths of a row's tap targets, as both renderers divide it. */
function measureTargets(row, layout, width) {
  const innerWidth = width - 2 * METRICS.barPadding;
  const cellCount =
    row.kind === 'recentApps'
      ? layout.recentAppCount
      : row.slotIds.length + Number(row.hasPager);
  if (row.kind === 'buttons' || row.kind === 'recentApps') {
    return Array(cellCount).fill(innerWidth / cellCount);
  }
  const textAreaWidth = innerWidth - cellCount * METRICS.slotWidth;
  const isSplit = row.kind === 'field' && layout.hint === 'nowPlaying';
  return [
    ...(isSplit
      ? [METRICS.leadingWidth, textAreaWidth - METRICS.leadingWidth]
      : [textAreaWidth]),
    ...Array(cellCount).fill(METRICS.slotWidth),
  ];
}

function checkProperty(check) {
  const configs = fc.record({
    keys: fc.array(
      fc.oneof(fc.constantFrom(...BUTTON_KEYS), fc.constantFrom(...MEDIA_KEYS)),
      { maxLength: 10 },
    ),
    style: fc.constantFrom(...WIDGET_STYLES),
    showNowPlaying: fc.boolean(),
    showRecentApps: fc.boolean(),
  });
  const sizes = fc.oneof(
    fc.record({
      width: fc.integer({ min: 180, max: 900 }),
      height: fc.integer({ min: 48, max: 400 }),
    }),
    fc.constantFrom(
      ...BREAKPOINTS.map(({ minWidth, minHeight }) => ({
        width: minWidth,
        height: Math.max(minHeight, 48),
      })),
    ),
  );
  fc.assert(
    fc.property(configs, sizes, (config, size) => {
      check({ config, size, layout: buildFor(config, size) });
    }),
    { seed: 1, numRuns: 2000 },
  );
}

describe('for any config and any size from 180x48 dp', () => {
  test('every button is on some page', () => {
    checkProperty(({ config, layout }) => {
      const slotIds = layout.pages.flatMap(({ rows }) =>
        rows.flatMap(row => row.slotIds),
      );
      expect(new Set(slotIds).size).toBe(config.keys.length);
    });
  });

  test('each page has one paging slot exactly when there are several pages', () => {
    checkProperty(({ layout: { pages } }) => {
      const pagerCounts = pages.map(
        ({ rows }) => rows.filter(row => row.hasPager).length,
      );
      expect(new Set(pagerCounts)).toEqual(new Set([pages.length > 1 ? 1 : 0]));
    });
  });

  test('the targets of a row fit side by side at 44 dp or more', () => {
    checkProperty(({ size, layout }) => {
      const widths = layout.pages.flatMap(({ rows }) =>
        rows.flatMap(row => measureTargets(row, layout, size.width)),
      );
      expect(Math.min(...widths, METRICS.rowHeight)).toBeGreaterThanOrEqual(
        MIN_TARGET_SIZE,
      );
    });
  });

  test('the rows fit the height', () => {
    checkProperty(({ size, layout }) => {
      const rowCount = Math.max(...layout.pages.map(({ rows }) => rows.length));
      expect(rowCount * METRICS.rowHeight).toBeLessThanOrEqual(size.height);
    });
  });

  test('no row of buttons is empty', () => {
    checkProperty(({ layout }) => {
      const emptyRows = layout.pages
        .flatMap(({ rows }) => rows)
        .filter(
          row =>
            row.kind === 'buttons' && !row.hasPager && row.slotIds.length === 0,
        );
      expect(emptyRows).toEqual([]);
    });
  });

  test('paging never changes the shape of the bar', () => {
    checkProperty(({ layout }) => {
      const shapes = layout.pages.map(({ rows }) =>
        rows.map(row => `${row.kind}:${row.slotIds.length}`).join(),
      );
      expect(new Set(shapes).size).toBe(1);
    });
  });
});

test('there are at most 16 breakpoints', () => {
  expect(BREAKPOINTS.length).toBeLessThanOrEqual(16);
});

test('a size below every breakpoint gets the smallest layout', () => {
  expect(buildFor({ keys: [] }, { width: 0, height: 0 })).toMatchObject({
    minWidth: 180,
    minHeight: 40,
  });
});

test('a landscape cell lower than a row keeps the layout of its width', () => {
  const layout = buildFor(
    { keys: BUTTON_KEYS.slice(0, 10) },
    { width: 624, height: 44 },
  );
  expect(layout.pages).toHaveLength(1);
});

test('the smallest bar shrinks the field to its badge to keep two slots', () => {
  const layout = buildFor(
    { keys: ['camera', 'timer'] },
    { width: 180, height: 48 },
  );
  expect(layout).toMatchObject({
    hint: 'none',
    pages: [{ rows: [{ slotIds: ['0', '1'] }] }],
  });
});

test('a one-cell widget stays one row and drops recent apps', () => {
  const layout = buildFor(
    { keys: BUTTON_KEYS.slice(0, 10), showRecentApps: true },
    NOMINAL_SIZES['5x1'],
  );
  expect(listRowKinds(layout)).toEqual(['field']);
});

test('transport buttons sit beside the now-playing title', () => {
  const layout = buildFor(
    { keys: [...MEDIA_KEYS, 'voiceSearch'], showNowPlaying: true },
    NOMINAL_SIZES['5x2'],
  );
  expect(layout.pages[0].rows).toMatchObject([
    { kind: 'field', slotIds: ['3'] },
    { kind: 'nowPlaying', slotIds: ['0', '1', '2'] },
  ]);
});

test.each([
  [220, ['field', 'buttons', 'nowPlaying', 'recentApps'], 'search', 1],
  [160, ['field', 'buttons', 'recentApps'], 'nowPlaying', 1],
  [110, ['field', 'recentApps'], 'nowPlaying', 3],
  [48, ['field'], 'nowPlaying', 3],
])(
  'at a height of %i dp the rows are %j',
  (height, expectedKinds, expectedHint, expectedPageCount) => {
    const layout = buildFor(
      {
        keys: BUTTON_KEYS.slice(0, 10),
        showNowPlaying: true,
        showRecentApps: true,
      },
      { width: 349, height },
    );
    expect([listRowKinds(layout), layout.hint, layout.pages.length]).toEqual([
      expectedKinds,
      expectedHint,
      expectedPageCount,
    ]);
  },
);
