import { MIN_REACTION_TIME_MS, type FilterTrial, type ReactionTrial, type Trial } from '@benchmark/engine';
import { formatScore } from '../../text/numbers';

interface TrialFeedback {
  title: string;
  isError: boolean;
}

export const TOO_SOON: TrialFeedback = { title: 'Too soon', isError: true };
const TOO_SLOW: TrialFeedback = { title: 'Too slow', isError: true };

function getReactionFeedback({ result, reactionTimeMs }: ReactionTrial): TrialFeedback {
  if (reactionTimeMs !== null) {
    return { title: formatScore('reaction', reactionTimeMs), isError: false };
  }
  return result === 'falseStart' ? TOO_SOON : TOO_SLOW;
}

function getFilterFeedback({ result, responseTimeMs }: FilterTrial): TrialFeedback {
  switch (result) {
    case 'correct':
      return { title: 'Correct', isError: false };
    case 'stopped':
      return { title: 'Stopped', isError: false };
    case 'wrongSide':
      return { title: 'Wrong side', isError: true };
    case 'failedStop':
      return { title: 'Not stopped', isError: true };
    default:
      return responseTimeMs !== null && responseTimeMs < MIN_REACTION_TIME_MS ? TOO_SOON : TOO_SLOW;
  }
}

/** Null while `trial` is in progress. */
export function getTrialFeedback(trial: Trial): TrialFeedback | null {
  if (trial.endedAtMs === null) {
    return null;
  }
  switch (trial.kind) {
    case 'reaction':
      return getReactionFeedback(trial);
    case 'filter':
      return getFilterFeedback(trial);
    case 'grid':
      return trial.result === 'cleared' ? { title: 'Cleared', isError: false } : { title: 'Wrong cell', isError: true };
    case 'precision':
      return (
        trial.response && { title: `${formatScore('precision', trial.response.errorPercent)} off`, isError: false }
      );
  }
}
