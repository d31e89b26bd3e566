import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { build, preview } from 'vite';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const ACTION_TIMEOUT_MS = 15_000;
const KEYBOARD_HEIGHT = '42vh';

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      CHROMIUM_NAMES.map(name => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) {
    throw new Error(`PATH has none of: ${CHROMIUM_NAMES.join(', ')}`);
  }
  return executablePath;
}

/** Builds the preview, serves it on a free loopback port and starts Chromium. */
export async function startPreview({ chromiumArgs = [] } = {}) {
  const outDir = await mkdtemp(path.join(tmpdir(), 'perch-preview-'));
  const viteConfig = {
    configFile: 'dev/vite.config.mts',
    logLevel: 'error',
    build: { outDir, emptyOutDir: true },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(viteConfig);
  const server = await preview(viteConfig);
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-quic', ...chromiumArgs],
  });

  return {
    browser,

    /** `query` holds the switches of dev/previewOptions.ts. */
    async openPage(query = '', pageOptions = {}) {
      const page = await browser.newPage({
        viewport: { width: 390, height: 844 },
        reducedMotion: 'reduce',
        ...pageOptions,
      });
      page.setDefaultTimeout(ACTION_TIMEOUT_MS);
      page.on('pageerror', error => {
        console.error(error);
        process.exitCode = 1;
      });
      await page.goto(`${server.resolvedUrls.local[0]}phone.html?${query}`);
      await page.locator('.activity').first().waitFor({ state: 'attached' });
      return page;
    },

    async stop() {
      await browser.close();
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}

/** What the app has asked other apps to open, oldest first. */
export function getOpenedTargets(page) {
  return page.evaluate(() => window.perch.services.phone.openedTargets);
}

/** Shrinks the activity but not the window, and reveals the focused field, as Android does. */
export function showKeyboard(page) {
  return page.evaluate(async height => {
    document.body.style.setProperty('--keyboard-height', height);
    await new Promise(resolve =>
      requestAnimationFrame(() => requestAnimationFrame(resolve)),
    );
    document.activeElement.scrollIntoView({ block: 'nearest' });
  }, KEYBOARD_HEIGHT);
}
