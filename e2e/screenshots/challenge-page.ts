import { startTemporaryServer } from '@benchmark/server/temporary-server';
import type { Page } from '@playwright/test';
import { START_DATE } from '../support/fixtures';
import { createIdentity, createSimulatedChallenge } from '../support/simulated-challenge';
import type { Screenshot, Variant } from './variants';

/** 20 characters, most of them wide. */
const LONGEST_DISPLAY_NAME = 'WWMM_Wideword_WM2048';

/** Loads a link's page from a real server, which stops once the page and its font have loaded. */
async function showChallengePage(page: Page, variant: Variant, isDeleted: boolean): Promise<void> {
  const server = await startTemporaryServer({
    port: 0,
    allowedOrigins: [],
    hasSamplePlayers: false,
    getNow: () => START_DATE,
  });
  try {
    const token = await createIdentity(server.url, variant.hasLongestValues ? LONGEST_DISPLAY_NAME : 'Player7310');
    const challenge = await createSimulatedChallenge(server.url, token);
    if (isDeleted) {
      await challenge.deleteRun();
    }
    await page.goto(challenge.link, { waitUntil: 'networkidle' });
  } finally {
    await server.close();
  }
}

export const CHALLENGE_PAGE_SCREENSHOTS: Screenshot[] = [
  { name: 'link-page-open', showState: (page, variant) => showChallengePage(page, variant, false) },
  { name: 'link-page-unavailable', showState: (page, variant) => showChallengePage(page, variant, true) },
];
