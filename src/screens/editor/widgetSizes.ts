import type { WidgetSize } from '../../types/widget';

export function formatSize(size: WidgetSize): string {
  return size.replace('x', '×');
}

/** The two-row size that is as wide as `size`. */
export function getTwoRowSize(size: WidgetSize): WidgetSize {
  return size === '4x1' || size === '4x2' ? '4x2' : '5x2';
}
