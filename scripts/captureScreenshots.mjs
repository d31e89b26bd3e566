// Captures every scene of scripts/screenshots/<area>.mjs into screenshots/.
// Usage: npm run screenshots -- [--area search] [--scene name] [--size small] [--theme dark]
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startPreview } from '../test/browser/preview.mjs';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_DELAY_MS = 300;
const MAX_PAGE_COUNT = Math.min(4, availableParallelism());

// `columnCount` and `rowCount` lay out one contact sheet.
const SIZES = {
  small: { width: 360, height: 640, columnCount: 5, rowCount: 2 },
  phone: { width: 412, height: 915, columnCount: 5, rowCount: 1 },
  landscape: { width: 915, height: 412, columnCount: 2, rowCount: 4 },
  tablet: { width: 1280, height: 800, columnCount: 2, rowCount: 3 },
  'large-text': {
    width: 360,
    height: 640,
    fontScale: 2,
    columnCount: 5,
    rowCount: 2,
  },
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

async function captureScene(preview, scene, size, theme) {
  const { width, height, fontScale = 1 } = size;
  const query = `${scene.query ?? ''}&fontScale=${fontScale}`;
  const page = await preview.openPage(query, {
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

function runInParallel(items, processItem) {
  const sharedIterator = items.values();
  return Promise.all(
    Array.from({ length: MAX_PAGE_COUNT }, async () => {
      for (const item of sharedIterator) {
        await processItem(item);
      }
    }),
  );
}

async function captureArea(preview, area, sizeName) {
  const { scenes } = await import(`./screenshots/${area}.mjs`);
  const directory = path.join(OUTPUT_DIRECTORY, area, sizeName);
  await mkdir(directory, { recursive: true });

  const captures = scenes
    .filter(({ name }) => filters.scene?.includes(name) ?? true)
    .flatMap(scene =>
      (filters.theme ?? ['dark', 'light']).map(theme => ({
        name: `${scene.name}-${theme}`,
        scene,
        theme,
      })),
    );
  await runInParallel(captures, async capture => {
    const { name, scene, theme } = capture;
    capture.image = await captureScene(
      preview,
      scene,
      SIZES[sizeName],
      theme,
    ).catch(cause => {
      throw new Error(`Scene ${area}/${sizeName}/${name} failed`, { cause });
    });
    await writeFile(path.join(directory, `${name}.png`), capture.image);
  });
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
