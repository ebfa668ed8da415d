import type { Challenge } from '@benchmark/contracts';
import type { Attempt } from '../../database/attempts';

interface ChallengeTerms {
  title: string;
  message: string;
  isPractice: boolean;
}

interface ChallengeContext {
  attempt: Attempt;
  hasSeenBoard: boolean;
  /** The seed of the current UTC date's daily board. */
  dailySeed: string;
}

/** What a run on `challenge` would count as, in the intro's words. No text includes the sender's score. */
export function getChallengeTerms(
  challenge: Challenge,
  { attempt, hasSeenBoard, dailySeed }: ChallengeContext,
): ChallengeTerms {
  if (challenge.isOwn) {
    return {
      title: 'This is your own link',
      message: 'Friends who open it get the board that you played. Your own runs on it are practice.',
      isPractice: true,
    };
  }
  if (attempt.status !== 'none') {
    return {
      title: 'You’ve already played this',
      message: 'Only your first finished run counts. More runs on this board are practice.',
      isPractice: true,
    };
  }
  if (hasSeenBoard) {
    return {
      title: 'You’ve seen this board',
      message: 'That’s a head start, so this run is practice. You’ll see both scores, but your friend won’t.',
      isPractice: true,
    };
  }
  return {
    title: 'Same board as your friend',
    message:
      challenge.seed === dailySeed
        ? 'Their score shows when you finish. This is also today’s daily board: if you play it here, your daily is listed as restarted.'
        : 'Their score shows when you finish. You get one attempt: if you quit and start again, it’s practice.',
    isPractice: false,
  };
}
