// The system draws the icon and the splash screen, so these pages imitate it with the values in app.config.ts.
import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import type { Screenshot, Variant } from './variants';

const ASSET_DIRECTORY = new URL('../../apps/mobile/assets/', import.meta.url);
const BACKGROUND_COLORS = { light: '#f4f5f2', dark: '#0c0e11' };
const SPLASH_IMAGE_WIDTH = 160;
/** Android shows the central 72 of an adaptive icon's 108 dp. */
const ADAPTIVE_ICON_SIZE = '150%';

function getAssetUrl(fileName: string): string {
  return `url(data:image/png;base64,${readFileSync(new URL(fileName, ASSET_DIRECTORY), 'base64')})`;
}

function createImage(width: number, style: string): string {
  return `<div style="width: ${width}px; aspect-ratio: 1; ${style}"></div>`;
}

/** The iOS icon, Android's adaptive icon and Android's themed icon, each enlarged and at its home screen size. */
function createIconImages(): string {
  const styles = [
    `border-radius: 22.5%; background: ${getAssetUrl('icon.png')} center / cover`,
    `border-radius: 50%; background: ${getAssetUrl('adaptive-icon.png')} center / ${ADAPTIVE_ICON_SIZE} ${BACKGROUND_COLORS.dark}`,
    `border-radius: 50%; background: ${getAssetUrl('monochrome-icon.png')} center / ${ADAPTIVE_ICON_SIZE} #44546b`,
  ];
  return styles.map((style) => createImage(140, style) + createImage(60, style)).join('');
}

async function showIcons(page: Page, { colorScheme }: Variant): Promise<void> {
  const wallpaperColor = colorScheme === 'light' ? '#c9d3de' : '#2b323c';
  await page.setContent(
    `<body style="margin: 0; height: 100vh; display: grid; grid-template-columns: auto auto; gap: 24px; place-content: center; place-items: center; background: ${wallpaperColor}">${createIconImages()}</body>`,
  );
}

async function showSplashScreen(page: Page, { colorScheme }: Variant): Promise<void> {
  const image = createImage(SPLASH_IMAGE_WIDTH, `background: ${getAssetUrl('splash-icon.png')} center / contain`);
  await page.setContent(
    `<body style="margin: 0; height: 100vh; display: grid; place-content: center; background: ${BACKGROUND_COLORS[colorScheme]}">${image}</body>`,
  );
}

/** These come first: `setContent` would keep the scripts and the security policy of a page loaded before it. */
export const ARTWORK_SCREENSHOTS: Screenshot[] = [
  { name: 'app-icon', showState: showIcons },
  { name: 'app-splash', showState: showSplashScreen },
];
