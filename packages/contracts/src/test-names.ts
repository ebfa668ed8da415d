import type { TestId } from '@benchmark/engine';

/** User-visible, in the app and on a challenge link's web page. */
export const TEST_NAMES: Record<TestId, string> = {
  visual: 'Visual Memory',
  overdrive: 'Overdrive',
  reaction: 'Reaction Time',
  precision: 'Precision',
  filter: 'Filter',
  scan: 'Scan',
};
