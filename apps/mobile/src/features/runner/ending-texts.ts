import type { NoScoreReason } from '@benchmark/engine';
import type { DiscardCause } from './run-ending';

export const DISCARD_MESSAGES: Record<DiscardCause, string> = {
  background: 'The app left the screen, so this run was discarded.',
  focusLost: 'A call, the app switcher or a system panel covered the app, so this run was discarded.',
  touchCancelled: 'The phone took over a touch for a gesture of its own, so this run was discarded.',
  frameGap:
    'The screen stalled at a moment that is timed, so the score would have been wrong. Closing other apps or turning off power saving can help.',
  lateTouch:
    'The phone passed on a tap too late to count it, so the score would have been wrong. Closing other apps can help.',
  storage: 'The run couldn’t start because nothing can be saved. Check that this phone has free storage.',
};

export const NO_SCORE_MESSAGES: Record<NoScoreReason, string> = {
  timeLimit: 'The run reached its time limit: 10 minutes in Overdrive, and 30 in the other tests.',
  eventLimit: 'The run had more taps than can be recorded.',
  tooManyRestarts: 'Six trials were too soon or too slow. Wait for green, then tap within two seconds.',
  tooManyOmissions: 'More than 12 arrows got no tap in time. Tap as soon as you see each arrow.',
  tooManyWrongSides: 'More than 15 taps were on the wrong side. Tap the side that the arrow points to.',
  tooFewFailedStops:
    'You stopped on almost every red arrow, so the test couldn’t find your stopping time. Tap fast, and don’t wait for red.',
  tooManyFailedStops:
    'You tapped on almost every red arrow, so the test couldn’t find your stopping time. When it turns red, don’t tap.',
  inconsistentGoTimes:
    'Your taps were much slower in one part of the run, which distorts the score. Keep one quick pace throughout.',
  implausibleScore: 'The estimate came out under 70 ms, too low to be a real stopping time. Don’t wait for red.',
};
