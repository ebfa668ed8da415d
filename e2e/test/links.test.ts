import { DAY_MS } from '@benchmark/engine';
import { expect, type Page } from '@playwright/test';
import { test } from '../support/fixtures';
import { createRecallPlayer } from '../support/players';
import { expectVerified, playRun } from '../support/runs';
import {
  beginTest,
  completeFirstLaunch,
  getButton,
  getHeading,
  getText,
  openLink,
  pressButtons,
} from '../support/screens';
import { createIdentity, createSimulatedChallenge, type SimulatedChallenge } from '../support/simulated-challenge';

const UNAVAILABLE_TITLE = 'This challenge can’t be opened';

let challenge: SimulatedChallenge;

test.beforeEach(async ({ server }) => {
  challenge = await createSimulatedChallenge(server.url, await createIdentity(server.url, 'north_star'));
});

async function expectChallengeIntro(page: Page): Promise<void> {
  await expect(getHeading(page, 'Same board as your friend')).toBeVisible();
  await expect(getText(page, 'From north_star')).toBeVisible();
}

test('opens a link that launched the app after first launch', async ({ openDevice }) => {
  const page = await openDevice({ link: challenge.link });

  await completeFirstLaunch(page, 'quickdraw');

  await expectChallengeIntro(page);
});

test.describe('in the running app', () => {
  let page: Page;

  test.beforeEach(async ({ openDevice }) => {
    page = await openDevice();
    await completeFirstLaunch(page, 'quickdraw');
  });

  test('opens a link that is 29 days old', async ({ server }) => {
    server.advanceDate(29 * DAY_MS);

    await openLink(page, challenge.link);

    await expectChallengeIntro(page);
  });

  test('refuses a malformed link', async () => {
    await openLink(page, challenge.link.slice(0, -1));

    await expect(getHeading(page, UNAVAILABLE_TITLE)).toBeVisible();
  });

  test('refuses an unknown link', async ({ server }) => {
    await openLink(page, `${server.url}/c/ABCD2345`);

    await expect(getHeading(page, UNAVAILABLE_TITLE)).toBeVisible();
  });

  test('refuses a link whose run is deleted', async () => {
    await challenge.deleteRun();

    await openLink(page, challenge.link);

    await expect(getHeading(page, UNAVAILABLE_TITLE)).toBeVisible();
  });

  test('offers Retry for a link opened offline, and opens it on reconnection', async () => {
    await page.context().setOffline(true);

    await openLink(page, challenge.link);

    await expect(getHeading(page, 'You’re offline')).toBeVisible();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await page.context().setOffline(false);
    await expectChallengeIntro(page);
  });

  test('opens a link received during a run after that run, which keeps its score', async () => {
    await beginTest(page, 'visual');
    await expect(getButton(page, 'Quit')).toBeVisible();

    await openLink(page, challenge.link);
    await playRun(page, createRecallPlayer(0));

    await expectChallengeIntro(page);
    await pressButtons(page, 'Back');
    await expectVerified(page);
  });

  test('opens the challenge from "Open in the app" on the link’s web page', async ({ browser }) => {
    const webPage = await browser.newPage();
    await webPage.goto(challenge.link);
    const appLink = await webPage.getByRole('link', { name: 'Open in the app' }).getAttribute('href');

    await openLink(page, String(appLink));

    await expectChallengeIntro(page);
  });

  test('opens the challenge from its code, typed in lowercase', async () => {
    await pressButtons(page, 'Challenges', 'Enter a code');

    await page.getByRole('textbox', { name: 'Code or link' }).fill(challenge.id.toLowerCase());
    await pressButtons(page, 'Open challenge');

    await expectChallengeIntro(page);
  });
});

test.describe('without the app', () => {
  test('the link’s web page shows the sender, the test and the code', async ({ page }) => {
    await page.goto(challenge.link);

    await expect(getText(page, 'north_star challenges you')).toBeVisible();
    await expect(getHeading(page, 'Visual Memory')).toBeVisible();
    await expect(getText(page, challenge.id)).toBeVisible();
  });

  test('an expired link’s web page says that it cannot be opened', async ({ page, server }) => {
    server.advanceDate(31 * DAY_MS);

    await page.goto(challenge.link);

    await expect(getHeading(page, UNAVAILABLE_TITLE)).toBeVisible();
  });
});
