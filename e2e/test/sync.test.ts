import { expect, type Route } from '@playwright/test';
import { setTimeout as waitForDuration } from 'node:timers/promises';
import { test } from '../support/fixtures';
import { expectVerified, playShortestRun } from '../support/runs';
import { completeFirstLaunch, getText } from '../support/screens';
import { queryServerDatabase } from '../support/storage';

/** The retries after 5 s and 30 s are over by then, and the next is more than a minute away. */
const OFFLINE_DURATION_MS = 120_000;

test(
  'an offline run goes from not sent to Pending to Verified on reconnection two minutes later',
  { tag: '@slow' },
  async ({ openDevice }) => {
    const page = await openDevice();
    await page.context().setOffline(true);
    await completeFirstLaunch(page, 'north_star');
    await playShortestRun(page);
    // A real wait: a fake clock controls only the timers created after it, and a run needs the real clock.
    await waitForDuration(OFFLINE_DURATION_MS);
    await expect(getText(page, 'Not sent')).toBeVisible();
    const submission = Promise.withResolvers<Route>();
    await page.route('**/submit-run', submission.resolve);

    await page.context().setOffline(false);

    await expect(getText(page, 'Pending')).toBeVisible();
    await (await submission.promise).continue();
    await expectVerified(page);
  },
);

test('a score altered by +1 in transit is rejected as not reproducible', async ({ openDevice }) => {
  const page = await openDevice();
  await completeFirstLaunch(page, 'north_star');
  await page.route('**/submit-run', (route) => {
    const run = route.request().postDataJSON();
    return route.continue({ postData: { ...run, score: run.score + 1 } });
  });

  await playShortestRun(page);

  await expect(getText(page, 'Rejected')).toBeVisible();
  await expect(getText(page, 'Rejected: not reproducible')).toBeVisible();
});

test('a run whose first response is lost ends Verified, with one row', async ({ openDevice, server }) => {
  const page = await openDevice();
  await completeFirstLaunch(page, 'north_star');
  const lostResponses: unknown[] = [];
  await page.route(
    '**/submit-run',
    async (route) => {
      lostResponses.push(await (await route.fetch()).json());
      await route.abort('connectionreset');
    },
    { times: 1 },
  );

  await playShortestRun(page);

  await expectVerified(page);
  expect(lostResponses).toMatchObject([{ status: 'verified' }]);
  expect(await queryServerDatabase(server.databaseUrl, 'SELECT status FROM runs')).toEqual([{ status: 'verified' }]);
});
