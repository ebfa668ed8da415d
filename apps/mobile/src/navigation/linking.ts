import { APP_SCHEME } from '@benchmark/contracts';
import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParams } from './routes';

/**
 * `enabled: false` turns off only the container's own URL listener, which opens a link at once or drops it.
 * `LinkHandler` applies `config` instead, when a link can be opened.
 */
export const LINKING: LinkingOptions<RootStackParams> = {
  enabled: false,
  prefixes: [],
  config: {
    screens: {
      // The aliases match a malformed link, which opens with the screen's initial `challengeId`.
      ChallengeIntro: { path: 'c/:challengeId', alias: ['c', 'c/*'] },
    },
  },
};

/** Any host matches, because the operating system delivers only the hosts in the app's configuration. */
const CHALLENGE_LINK_PATTERN = new RegExp(`^(?:${APP_SCHEME}:/*|https?://[^/]+/)c(/[^?#]*)?(?:[?#]|$)`, 'i');

/** The path of a challenge link, without its query and fragment. Null for any other `url`. */
export function getChallengePath(url: string): string | null {
  const match = CHALLENGE_LINK_PATTERN.exec(url);
  return match === null ? null : `/c${match[1] ?? ''}`;
}
