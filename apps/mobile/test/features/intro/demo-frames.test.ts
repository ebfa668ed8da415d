import { TEST_IDS } from '@benchmark/engine';
import { createDemoFrames } from '../../../src/features/intro/demo-frames';
import { getTrialFeedback } from '../../../src/features/runner/trial-feedback';

test.each(TEST_IDS)('the %s demo plays its trials without a mistake', (test) => {
  const feedbacks = createDemoFrames(test).flatMap(({ view }) => getTrialFeedback(view.trial) ?? []);

  expect(new Set(feedbacks.map((feedback) => feedback.isError))).toEqual(new Set([false]));
});

test('the Filter demo includes a stop signal', () => {
  expect(createDemoFrames('filter').map((frame) => frame.phase)).toContain('stopSignal');
});

test('the Scan demo shows the cue, the flash and the response in that order', () => {
  const phases = createDemoFrames('scan').map((frame) => frame.phase);

  expect(phases.slice(0, 5)).toEqual(['idle', 'cue', 'blank', 'flash', 'response']);
});
