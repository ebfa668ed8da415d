import { APP_SCHEME, TEST_NAMES } from '@benchmark/contracts';
import escapeHtml from 'escape-html';
import type { Config } from '../config';
import { CHALLENGE_LIFETIME_DAYS, type StoredChallenge } from '../database/challenges';
import { ARTWORK_BY_TEST, UNAVAILABLE_ARTWORK } from './artwork';
import { renderPage } from './layout';

/** Omits `creatorScore`, which stays hidden until the friend's run ends. */
export function renderChallengePage({ id, test, creatorName }: StoredChallenge, url: string, config: Config): string {
  const artwork = ARTWORK_BY_TEST[test];
  const title = `${creatorName} challenges you to ${TEST_NAMES[test]}`;
  const description = 'Same board as your friend. Their score stays hidden until you finish.';
  const heroHtml = `
    <p class="sender"><bdi>${escapeHtml(creatorName)}</bdi> challenges you</p>
    <h1>${TEST_NAMES[test]}</h1>
    <p class="muted">${description}</p>`;
  const actionsHtml = `
    <section class="card">
      <p class="caption">Challenge code</p>
      <p class="code">${escapeHtml(id)}</p>
      <p class="caption">New here? Install the app, open Challenges and choose “Enter a code”.</p>
    </section>
    <a class="button primary" href="${APP_SCHEME}://c/${escapeHtml(id)}">Open in the app</a>`;
  return renderPage({ title, description, url, artwork, heroHtml, actionsHtml }, config);
}

/** The same page for a malformed, unknown, deleted and expired link. */
export function renderUnavailablePage(config: Config): string {
  const title = 'This challenge can’t be opened';
  const description = `A link lasts ${CHALLENGE_LIFETIME_DAYS} days, unless its sender deletes the run. Ask your friend for a new one.`;
  const heroHtml = `<h1>${title}</h1><p class="muted">${description}</p>`;
  const actionsHtml = `<a class="button primary" href="${APP_SCHEME}://">Open the app</a>`;
  return renderPage({ title, description, artwork: UNAVAILABLE_ARTWORK, heroHtml, actionsHtml }, config);
}
