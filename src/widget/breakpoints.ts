import type { WidgetSize } from '../types/widget';
import type { WidgetLayout } from './snapshot';

export interface Size {
  width: number;
  height: number;
}

export interface Breakpoint {
  minWidth: number;
  minHeight: number;
  maxRowCount: number;
}

// Each width is where another slot fits. Two rows start above the 102 dp
// of one portrait cell, so that a one-cell widget stays a single bar.
// One landscape cell can be only 40 dp high, which still shows a row's icons.
const HEIGHT_TIERS = [
  { minHeight: 40, maxRowCount: 1, widths: [180, 244, 288, 332, 420, 552] },
  { minHeight: 110, maxRowCount: 2, widths: [180, 244, 332, 552] },
  { minHeight: 156, maxRowCount: 3, widths: [180, 244, 332] },
  { minHeight: 204, maxRowCount: 4, widths: [180, 244, 332] },
];

/** Android accepts at most 16 sizes for one widget. */
export const BREAKPOINTS: Breakpoint[] = HEIGHT_TIERS.flatMap(
  ({ widths, ...tier }) => widths.map(minWidth => ({ minWidth, ...tier })),
);

/** Portrait sizes in dp on the reference phone of Android's widget guide. */
export const NOMINAL_SIZES: Record<WidgetSize, Size> = {
  '4x1': { width: 276, height: 102 },
  '5x1': { width: 349, height: 102 },
  '4x2': { width: 276, height: 220 },
  '5x2': { width: 349, height: 220 },
};

/** The last of `layouts` that fits `size`, or the smallest when none does. */
export function selectLayout(
  layouts: WidgetLayout[],
  { width, height }: Size,
): WidgetLayout {
  const fittingLayouts = layouts.filter(
    ({ minWidth, minHeight }) => minWidth <= width && minHeight <= height,
  );
  return fittingLayouts[fittingLayouts.length - 1] ?? layouts[0];
}
