// Captures every scene of scripts/screenshots/<area>.mjs into screenshots/.
// Usage: npm run screenshots -- [--area search] [--scene name] [--size small] [--theme dark]
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startPreview } from '../test/browser/preview.mjs';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_DELAY_MS = 300;

// `columnCount` and `rowCount` lay out one contact sheet.
const SIZES = {
  small: { width: 360, height: 640, columnCount: 5, rowCount: 2 },
  phone: { width: 412, height: 915, columnCount: 4, rowCount: 1 },
  landscape: { width: 915, height: 412, columnCount: 2, rowCount: 3 },
  tablet: { width: 1280, height: 800, columnCount: 2, rowCount: 2 },
};

const listOption = { type: 'string', multiple: true };
const { values: filters } = parseArgs({
  options: {
    area: listOption,
    scene: listOption,
    size: listOption,
    theme: listOption,
  },
});

async function captureScene(preview, scene, { width, height }, theme) {
  const page = await preview.openPage(scene.query, {
    viewport: { width, height },
    colorScheme: theme,
    deviceScaleFactor: 1.5,
  });
  await scene.prepare?.(page);
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const image = await page.screenshot();
  await page.close();
  return image;
}

async function writeContactSheets(preview, captures, size, pathPrefix) {
  const captureCount = size.columnCount * size.rowCount;
  const page = await preview.browser.newPage();
  for (let start = 0; start < captures.length; start += captureCount) {
    const figures = captures
      .slice(start, start + captureCount)
      .map(
        ({ name, image }) =>
          `<div>${name}<br><img width="${size.width}" src="data:image/png;base64,${image.toString('base64')}"></div>`,
      );
    await page.setContent(
      `<main style="display:inline-grid;grid-template-columns:repeat(${size.columnCount},auto);gap:12px;padding:12px;background:#555;color:white;font:14px sans-serif">${figures.join('')}</main>`,
    );
    await page
      .locator('main')
      .screenshot({ path: `${pathPrefix}-${start / captureCount + 1}.png` });
  }
  await page.close();
}

async function captureArea(preview, area, sizeName) {
  const { scenes } = await import(`./screenshots/${area}.mjs`);
  const directory = path.join(OUTPUT_DIRECTORY, area, sizeName);
  await mkdir(directory, { recursive: true });

  const captures = [];
  for (const scene of scenes.filter(
    ({ name }) => filters.scene?.includes(name) ?? true,
  )) {
    for (const theme of filters.theme ?? ['dark', 'light']) {
      const name = `${scene.name}-${theme}`;
      const image = await captureScene(preview, scene, SIZES[sizeName], theme);
      await writeFile(path.join(directory, `${name}.png`), image);
      captures.push({ name, image });
    }
  }
  await writeContactSheets(preview, captures, SIZES[sizeName], directory);
  console.log(
    `${captures.length} screenshots in ${directory}/; contact sheets in ${directory}-*.png`,
  );
}

const sceneFiles = await readdir(new URL('screenshots', import.meta.url));
const preview = await startPreview();
try {
  for (const area of filters.area ??
    sceneFiles.map(file => path.parse(file).name)) {
    for (const sizeName of filters.size ?? Object.keys(SIZES)) {
      await captureArea(preview, area, sizeName);
    }
  }
} finally {
  await preview.stop();
}
