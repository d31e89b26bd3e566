/** Sizes in dp. `npm run generate` copies them to the `widget_*` dimension resources. */
export const METRICS = {
  barPadding: 4,
  rowHeight: 48,
  slotWidth: 44,
  containerInset: 2,
  leadingWidth: 48,
  badgeSize: 28,
  badgeTextSize: 14,
  iconSize: 22,
  highlightSize: 40,
  warningSize: 14,
  warningOffset: 11,
  appIconSize: 38,
  buttonAppIconSize: 28,
  titleTextSize: 14,
  captionTextSize: 12,
  edgeWidth: 2,
  edgeCapWidth: 32,
  edgeOutlineWidth: 96,
};

/** In sp. The hint follows the font scale as far as the width of the field allows. */
export const HINT_TEXT_SIZE = 16;

/** Icon opacity for each button state. */
export const ICON_OPACITY = {
  ready: 1,
  needsPermission: 0.6,
  unsupported: 0.35,
};

/** Icons that the bar draws besides those of its buttons. */
export const BAR_ICONS = {
  nextPage: 'chevrons-right',
  nowPlaying: 'disc-3',
} as const;

export function getBarHeight(rowCount: number): number {
  return rowCount * METRICS.rowHeight + 2 * METRICS.barPadding;
}
