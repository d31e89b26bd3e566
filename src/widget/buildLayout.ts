import type { ButtonKey } from '../constants/buttons';
import type { ButtonSlot, WidgetConfig } from '../types/widget';
import type { Breakpoint } from './breakpoints';
import { METRICS } from './metrics';
import type { HintKind, RowKind, WidgetLayout, WidgetRow } from './snapshot';

/** The width that the field or the now-playing title needs to show text. */
const MIN_TEXT_AREA_WIDTH = 104;
/** The field shrinks to its badge to keep this many slots beside it. */
const MIN_FIELD_SLOT_COUNT = 2;
const RECENT_APP_WIDTH = 56;
export const MAX_RECENT_APP_COUNT = 8;

const TRANSPORT_KEYS: ButtonKey[] = ['skipPrevious', 'playPause', 'skipNext'];

export type LayoutConfig = Pick<
  WidgetConfig,
  'buttons' | 'showNowPlaying' | 'showRecentApps' | 'style'
>;

/** How many slots fit in each kind of row. */
interface Capacity {
  besideText: number;
  besideField: number;
  fullRow: number;
}

/** A row before styling. A null cell is the paging slot. */
interface RowPlan {
  kind: RowKind;
  cells: Cell[];
}
type Cell = ButtonSlot | null;

function measureCapacity(innerWidth: number): Capacity {
  const besideText = Math.floor(
    (innerWidth - MIN_TEXT_AREA_WIDTH) / METRICS.slotWidth,
  );
  return {
    besideText,
    besideField: Math.max(besideText, MIN_FIELD_SLOT_COUNT),
    fullRow: Math.floor(innerWidth / METRICS.slotWidth),
  };
}

/** Plans the field row and as few evenly filled button rows as `cells` need. */
function planButtonRows(cells: Cell[], capacity: Capacity): RowPlan[] {
  if (cells.length <= capacity.besideField) {
    return [{ kind: 'field', cells }];
  }
  const rowCount = Math.ceil(
    (cells.length - capacity.besideField) / capacity.fullRow,
  );
  // Once there is a row below, the field gets back as much width as it can.
  let start = Math.max(
    cells.length - rowCount * capacity.fullRow,
    Math.min(capacity.besideText, MIN_FIELD_SLOT_COUNT),
  );
  const rows: RowPlan[] = [{ kind: 'field', cells: cells.slice(0, start) }];
  for (let remainingRows = rowCount; remainingRows > 0; remainingRows--) {
    const end = start + Math.ceil((cells.length - start) / remainingRows);
    rows.push({ kind: 'buttons', cells: cells.slice(start, end) });
    start = end;
  }
  return rows;
}

/** Plans a now-playing row, with the transport buttons beside its title. */
function planNowPlayingRows(
  buttons: ButtonSlot[],
  capacity: Capacity,
): RowPlan[] {
  const transportButtons = buttons.filter(({ type }) =>
    TRANSPORT_KEYS.includes(type),
  );
  // Transport buttons stay together, so either all of them move or none does.
  const cells =
    transportButtons.length <= capacity.besideText ? transportButtons : [];
  const otherButtons = buttons.filter(button => !cells.includes(button));
  return [
    ...planButtonRows(otherButtons, capacity),
    { kind: 'nowPlaying', cells },
  ];
}

function splitIntoPages(buttons: ButtonSlot[], cellCount: number): Cell[][] {
  if (buttons.length <= cellCount) {
    return [buttons];
  }
  const pageSize = cellCount - 1;
  const pageCount = Math.ceil(buttons.length / pageSize);
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    // The last page overlaps the one before it, so the paging slot never moves.
    const start = Math.min(pageIndex * pageSize, buttons.length - pageSize);
    return [...buttons.slice(start, start + pageSize), null];
  });
}

function planPages(
  { buttons, showNowPlaying }: LayoutConfig,
  capacity: Capacity,
  rowCount: number,
): RowPlan[][] {
  if (showNowPlaying) {
    const rows = planNowPlayingRows(buttons, capacity);
    if (rows.length <= rowCount) {
      return [rows];
    }
  }
  const cellCount = capacity.besideField + (rowCount - 1) * capacity.fullRow;
  return splitIntoPages(buttons, cellCount).map(cells =>
    planButtonRows(cells, capacity),
  );
}

function chooseHint(
  config: LayoutConfig,
  rows: RowPlan[],
  capacity: Capacity,
): HintKind {
  if (rows[0].cells.length > capacity.besideText) {
    return 'none';
  }
  const hasNowPlayingRow = rows.some(({ kind }) => kind === 'nowPlaying');
  return config.showNowPlaying && !hasNowPlayingRow ? 'nowPlaying' : 'search';
}

function buildRows(config: LayoutConfig, rows: RowPlan[]): WidgetRow[] {
  const isTonal = config.style === 'material' && rows.length > 1;
  return rows.map(({ kind, cells }) => ({
    kind,
    slotIds: cells.filter(cell => cell !== null).map(({ id }) => id),
    hasPager: cells.includes(null),
    hasContainer: isTonal && (kind === 'field' || kind === 'buttons'),
  }));
}

/**
 * Arranges `config` for one breakpoint. When rows run out, now playing moves
 * into the hint, then buttons page, and the recent-apps row goes last.
 */
export function buildLayout(
  config: LayoutConfig,
  { minWidth, minHeight, maxRowCount }: Breakpoint,
): WidgetLayout {
  const innerWidth = minWidth - 2 * METRICS.barPadding;
  const capacity = measureCapacity(innerWidth);
  const hasRecentApps = config.showRecentApps && maxRowCount > 1;
  const lastRows: RowPlan[] = hasRecentApps
    ? [{ kind: 'recentApps', cells: [] }]
    : [];
  const pages = planPages(config, capacity, maxRowCount - lastRows.length);

  return {
    minWidth,
    minHeight,
    hint: chooseHint(config, pages[0], capacity),
    recentAppCount: hasRecentApps
      ? Math.min(
          Math.floor(innerWidth / RECENT_APP_WIDTH),
          MAX_RECENT_APP_COUNT,
        )
      : 0,
    pages: pages.map(rows => ({
      rows: buildRows(config, [...rows, ...lastRows]),
    })),
  };
}
