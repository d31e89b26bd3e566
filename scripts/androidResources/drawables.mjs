import { createRequire } from 'node:module';
import {
  convertElement,
  drawEllipse,
  drawRectangle,
  normalizePathData,
} from './pathData.mjs';

const ICON_NODES = createRequire(import.meta.url)(
  'lucide-static/icon-nodes.json',
);
const ICON_VIEWPORT = 24;
const NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';
// Kotlin tints these drawables with a colour filter.
const WHITE = '#FFFFFF';

function indentLines(lines) {
  return lines.map(line => `    ${line}`);
}

function drawVector(width, height, lines) {
  return [
    `<vector ${NAMESPACE} android:width="${width}dp" android:height="${height}dp" android:viewportWidth="${width}" android:viewportHeight="${height}">`,
    ...indentLines(lines),
    '</vector>',
  ];
}

function drawIconPaths(iconName, color) {
  if (!ICON_NODES[iconName]) {
    throw new Error(`lucide-static has no icon named "${iconName}"`);
  }
  return ICON_NODES[iconName].map(([tagName, attributes]) => {
    const fill =
      attributes.fill === 'currentColor' ? ` android:fillColor="${color}"` : '';
    return `<path android:pathData="${convertElement(tagName, attributes)}"${fill} android:strokeColor="${color}" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="2" />`;
  });
}

function drawFilledPath(pathData, color) {
  return `<path android:pathData="${normalizePathData(pathData)}" android:fillColor="${color}" />`;
}

export function drawIcon(iconName) {
  return drawVector(
    ICON_VIEWPORT,
    ICON_VIEWPORT,
    drawIconPaths(iconName, WHITE),
  );
}

function drawShape(radius, paint) {
  return [
    `<shape ${NAMESPACE}>`,
    ...indentLines([`<corners android:radius="${radius}dp" />`, paint]),
    '</shape>',
  ];
}

export function drawFill(radius) {
  return drawShape(radius, `<solid android:color="${WHITE}" />`);
}

/** `radius` is the outer radius. Android applies a shape's radius to the centre of its stroke. */
export function drawOutline(radius, strokeWidth) {
  return drawShape(
    Math.max(radius - strokeWidth / 2, 0),
    `<stroke android:width="@dimen/widget_edge_width" android:color="${WHITE}" />`,
  );
}

/** The picker image below API 31, where a preview cannot be a layout. */
export function drawPickerImage({ width, barHeight, iconRows, metrics }) {
  const { barPadding, rowHeight, slotWidth, leadingWidth, containerInset } =
    metrics;
  const innerWidth = width - 2 * barPadding;
  const getCenterY = rowIndex => barPadding + (rowIndex + 0.5) * rowHeight;
  const drawIconAt = (iconName, centerX, rowIndex) => [
    `<group android:translateX="${centerX - ICON_VIEWPORT / 2}" android:translateY="${getCenterY(rowIndex) - ICON_VIEWPORT / 2}">`,
    ...indentLines(drawIconPaths(iconName, '@color/widget_content')),
    '</group>',
  ];

  const [fieldIcons, lowerIcons = []] = iconRows;
  const fieldEnd = barPadding + innerWidth - fieldIcons.length * slotWidth;
  const cellWidth = Math.floor(innerWidth / lowerIcons.length);
  const hintPath = drawRectangle(
    barPadding + leadingWidth,
    getCenterY(0) - 4,
    56,
    8,
    4,
  );
  return drawVector(width, barHeight, [
    drawFilledPath(
      drawRectangle(0, 0, width, barHeight, barPadding + rowHeight / 2),
      '@color/widget_background',
    ),
    drawFilledPath(hintPath, '@color/widget_container'),
    ...drawIconAt('search', barPadding + leadingWidth / 2, 0),
    ...fieldIcons.flatMap((iconName, index) =>
      drawIconAt(iconName, fieldEnd + (index + 0.5) * slotWidth, 0),
    ),
    ...lowerIcons.flatMap((iconName, index) => {
      const centerX = barPadding + (index + 0.5) * cellWidth;
      return [
        drawFilledPath(
          drawEllipse(centerX, getCenterY(1), rowHeight / 2 - containerInset),
          '@color/widget_container',
        ),
        ...drawIconAt(iconName, centerX, 1),
      ];
    }),
  ]);
}
