import type { Artwork } from './artwork';

export const FONT_PATH = '/assets/geist.woff2';

export function renderStyles({ lightHue, darkHue }: Artwork): string {
  return `
    @font-face { font-family: Geist; font-weight: 100 900; font-display: swap; src: url(${FONT_PATH}) format('woff2'); }
    :root {
      color-scheme: light dark;
      --background: #f4f5f2; --surface: #ffffff; --surface-elevated: #e9ebe7;
      --text: #111418; --muted: #59616c; --hue: ${lightHue};
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --background: #0c0e11; --surface: #171a1f; --surface-elevated: #22262d;
        --text: #f4f6f8; --muted: #9aa3af; --hue: ${darkHue};
      }
    }
    * { box-sizing: border-box; margin: 0; }
    body { background: var(--background); color: var(--text); font: 1.0625rem/1.4 Geist, system-ui, sans-serif; }
    main {
      display: flex; flex-direction: column; justify-content: center; gap: 10px;
      max-width: 430px; min-height: 100svh; margin: auto; padding: 16px; text-align: center;
    }
    header { padding-bottom: 6px; font-size: 1.375rem; font-weight: 600; letter-spacing: -0.02em; text-align: left; }
    h1 { font-size: 1.875rem; font-weight: 600; line-height: 1.15; letter-spacing: -0.03em; text-wrap: balance; }
    h1, .sender { overflow-wrap: anywhere; }
    svg { width: min(120px, 14svh); margin-bottom: 14px; color: var(--hue); fill: currentColor; }
    svg * { stroke-linecap: round; stroke-linejoin: round; }
    .line { fill: none; stroke: currentColor; }
    .dim { opacity: 0.2; }
    .card { padding: 16px; border-radius: 22px; background: var(--surface); }
    .hero {
      display: flex; flex: 1; flex-direction: column; align-items: center; justify-content: center; gap: 8px;
      padding: 24px 20px;
      background: linear-gradient(160deg, color-mix(in srgb, var(--hue) 18%, transparent), transparent 65%) var(--surface);
    }
    @media (min-width: 600px) { .hero { flex: 0 0 auto; min-height: 360px; } }
    .sender { color: var(--hue); font-weight: 600; }
    .muted { color: var(--muted); font-size: 0.9375rem; text-wrap: balance; }
    .caption { color: var(--muted); font-size: 0.8125rem; text-wrap: balance; }
    .code {
      font-size: 1.875rem; font-weight: 600; letter-spacing: 0.12em; overflow-wrap: anywhere;
      -webkit-user-select: all; user-select: all;
    }
    .stores { display: flex; flex-wrap: wrap; gap: 10px; }
    .stores .button { flex: 1 1 8rem; }
    .button {
      display: grid; place-items: center; min-height: 54px; padding: 8px 16px; border-radius: 27px;
      background: var(--surface-elevated); color: var(--text); font-weight: 600; text-decoration: none;
    }
    .button.primary { background: var(--text); color: var(--background); }
    .button:active { opacity: 0.75; }
    .button:focus-visible { outline: 2px solid var(--hue); outline-offset: 2px; }
    footer { padding-top: 6px; }
  `;
}
