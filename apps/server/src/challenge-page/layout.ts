import { DISCLAIMER } from '@benchmark/contracts';
import escapeHtml from 'escape-html';
import type { Config } from '../config';
import type { Artwork } from './artwork';
import { renderStyles } from './styles';

interface Page {
  /** Plain text, for the browser's tab and for link previews in chat apps. */
  title: string;
  description: string;
  url?: string;
  artwork: Artwork;
  /** HTML, in which the caller has escaped every value. */
  heroHtml: string;
  actionsHtml: string;
}

function renderStoreLinks({ APP_STORE_URL, PLAY_STORE_URL }: Config): string {
  const links = Object.entries({ 'App Store': APP_STORE_URL, 'Google Play': PLAY_STORE_URL }).flatMap(([name, url]) =>
    url === undefined ? [] : `<a class="button" href="${escapeHtml(url)}">${name}</a>`,
  );
  return links.length === 0 ? '' : `<nav class="stores" aria-label="Get the app">${links.join('')}</nav>`;
}

export function renderPage({ title, description, url, artwork, heroHtml, actionsHtml }: Page, config: Config): string {
  return `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>${escapeHtml(title)}</title>
    <meta name="description" content="${escapeHtml(description)}">
    <meta property="og:type" content="website">
    <meta property="og:site_name" content="Benchmark">
    <meta property="og:title" content="${escapeHtml(title)}">
    <meta property="og:description" content="${escapeHtml(description)}">
    ${url === undefined ? '' : `<meta property="og:url" content="${escapeHtml(url)}">`}
    <meta name="twitter:card" content="summary">
    <link rel="icon" href="data:,">
    <style>${renderStyles(artwork)}</style>
  </head>
  <body>
    <main>
      <header>Benchmark</header>
      <section class="card hero">
        <svg viewBox="0 0 32 32" aria-hidden="true">${artwork.icon}</svg>
        ${heroHtml}
      </section>
      ${actionsHtml}
      ${renderStoreLinks(config)}
      <footer class="caption">${DISCLAIMER} No account, no ads, no analytics.</footer>
    </main>
  </body>
</html>`;
}
