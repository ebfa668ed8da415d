import { readFileSync } from 'node:fs';
import { FONT_PATH } from '../challenge-page/styles';
import type { App } from '../http/route';

const FONT_URL = import.meta.resolve('@fontsource-variable/geist/files/geist-latin-wght-normal.woff2');
const CACHE_SECONDS = 30 * 86_400;

/** The challenge page loads its font from this server, so that no third party learns of a visit. */
export function registerGetFont(app: App): void {
  const font = readFileSync(new URL(FONT_URL));
  app.get(FONT_PATH, { schema: { hide: true } }, (_request, reply) =>
    reply.type('font/woff2').header('cache-control', `public, max-age=${CACHE_SECONDS}`).send(font),
  );
}
