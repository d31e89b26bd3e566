import { readFileSync } from 'node:fs';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';

const ICON_PATH = /^\/app-icons\/([a-z0-9-]+)\/([0-9A-F]{6})$/;

function drawAppIcon(iconName: string, color: string): string {
  const glyph = readFileSync(
    `node_modules/lucide-static/icons/${iconName}.svg`,
    'utf8',
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" width="48" height="48" color="white">
    <rect width="48" height="48" rx="15" fill="#${color}"/>
    <g transform="translate(12 12)">${glyph}</g>
  </svg>`;
}

function addIconRoute(server: PreviewServer | ViteDevServer): void {
  server.middlewares.use((request, response, next) => {
    const match = ICON_PATH.exec(request.url ?? '');
    if (!match) {
      return next();
    }
    response.setHeader('Content-Type', 'image/svg+xml');
    response.end(drawAppIcon(match[1], match[2]));
  });
}

/** Serves the sample apps' icons as a Lucide glyph on a coloured tile. */
export const appIconsPlugin: Plugin = {
  name: 'app-icons',
  configureServer: addIconRoute,
  configurePreviewServer: addIconRoute,
};
