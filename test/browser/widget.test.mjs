import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { getOpenedTargets, startPreview } from './preview.mjs';

const DRAWABLE_DIRECTORY = 'android/app/src/main/res/drawable';
// Antialiasing differs slightly between a circle element and two arcs.
const MAX_ALPHA_DIFFERENCE = 96;

const preview = await startPreview();
after(() => preview.stop());

test('a tap on the pinned bar searches the web, and the bar can be removed', async () => {
  const page = await preview.openPage();
  const field = page.getByRole('button', { name: 'Search with DuckDuckGo' });

  await field.click();
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('cats');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Edit screen' }).click();
  await page.getByRole('button', { name: 'Remove widget' }).click();
  await field.waitFor({ state: 'detached' });

  assert.deepEqual(await getOpenedTargets(page), [
    { kind: 'url', value: 'https://duckduckgo.com/?q=cats' },
  ]);
});

/** Runs in the page. Returns the largest difference in alpha between two SVG images. */
async function compareImages(svgTexts) {
  const [firstPixels, secondPixels] = await Promise.all(
    svgTexts.map(async svgText => {
      const image = new Image();
      image.src = `data:image/svg+xml,${encodeURIComponent(svgText)}`;
      await image.decode();
      const context = new OffscreenCanvas(96, 96).getContext('2d');
      context.drawImage(image, 0, 0, 96, 96);
      return context.getImageData(0, 0, 96, 96).data;
    }),
  );
  return firstPixels.reduce(
    (maximum, value, index) =>
      Math.max(maximum, Math.abs(value - secondPixels[index])),
    0,
  );
}

test('each vector drawable draws the same shape as its Lucide icon', async () => {
  const page = await preview.browser.newPage();
  const fileNames = await readdir(DRAWABLE_DIRECTORY);

  for (const fileName of fileNames.filter(name => name.startsWith('lucide_'))) {
    const iconName = fileName
      .slice('lucide_'.length, -'.xml'.length)
      .replaceAll('_', '-');
    const original = await readFile(
      `node_modules/lucide-static/icons/${iconName}.svg`,
      'utf8',
    );
    const drawable = await readFile(
      `${DRAWABLE_DIRECTORY}/${fileName}`,
      'utf8',
    );
    const paths = [
      ...drawable.matchAll(/pathData="(.+?)"( android:fillColor)?/g),
    ].map(
      ([, pathData, fill]) =>
        `<path d="${pathData}" fill="${fill ? 'black' : 'none'}"/>`,
    );
    const converted = `${original.match(/<svg[^>]+>/)[0]}${paths.join('')}</svg>`;

    const difference = await page.evaluate(compareImages, [
      original,
      converted,
    ]);
    assert.ok(
      difference <= MAX_ALPHA_DIFFERENCE,
      `${fileName} differs by ${difference}`,
    );
  }
});
