import { TEST_NAMES } from '@benchmark/contracts';
import type { TestId } from '@benchmark/engine';

/** The order of Home's cards and of the tabs. */
export const TEST_DISPLAY_ORDER: TestId[] = ['reaction', 'visual', 'overdrive', 'precision', 'filter', 'scan'];

interface TestDescription {
  name: string;
  rules: string;
  scoreMeaning: string;
  duration: string;
}

export const TEST_DESCRIPTIONS: Record<TestId, TestDescription> = {
  reaction: {
    name: TEST_NAMES.reaction,
    rules: 'Wait while the screen is red, then tap the moment it turns green. A tap before green restarts the trial.',
    scoreMeaning: 'Median of five trials',
    duration: 'About 30 seconds',
  },
  visual: {
    name: TEST_NAMES.visual,
    rules: 'Some cells light up for one second. Tap them all from memory; a wrong tap costs one of your three lives.',
    scoreMeaning: 'Most cells recalled in full',
    duration: 'About 2 minutes',
  },
  overdrive: {
    name: TEST_NAMES.overdrive,
    rules: 'Recall ten patterns as fast as you can. A wrong tap restarts the level while the clock keeps running.',
    scoreMeaning: 'Time to clear ten levels',
    duration: 'About 1 minute',
  },
  precision: {
    name: TEST_NAMES.precision,
    rules: 'A dot flashes on a blank field. When the frame lights up, tap exactly where the dot was.',
    scoreMeaning: 'Mean miss, in % of the field',
    duration: 'About 40 seconds',
  },
  filter: {
    name: TEST_NAMES.filter,
    rules:
      'Tap the side that the arrow points to, fast, and don’t wait for red. If the arrow does turn red, don’t tap.',
    scoreMeaning: 'Time you need to stop a tap',
    duration: 'About 2 minutes',
  },
  scan: {
    name: TEST_NAMES.scan,
    rules:
      'A colour is shown, then two colours flash. Tap only the cells of the colour shown; a wrong tap costs one of your three lives.',
    scoreMeaning: 'Most targets recalled in full',
    duration: 'About 2 minutes',
  },
};
