import type { TestId } from '@benchmark/engine';

export interface ExampleTerm {
  text: string;
  caption?: string;
  /** True for the term that is the score. */
  isScore?: boolean;
}

interface ScoreFormula {
  formula: string;
  exampleTitle: string;
  exampleTerms: ExampleTerm[];
  detail: string;
}

export const SCORE_FORMULAS: Record<TestId, ScoreFormula> = {
  reaction: {
    formula: 'The median of five valid trials',
    exampleTitle: 'Example: five trials in ms, sorted',
    exampleTerms: [{ text: '190' }, { text: '210' }, { text: '230', isScore: true }, { text: '250' }, { text: '300' }],
    detail:
      'A trial runs from the first green frame to your touch. A tap before green, or less than 100 ms after it, is a false start and restarts the trial.',
  },
  visual: {
    formula: 'The most cells recalled in full',
    exampleTitle: 'Example: the last levels of a run',
    exampleTerms: [
      { text: '6', caption: 'cleared' },
      { text: '7', caption: 'cleared', isScore: true },
      { text: '8', caption: 'missed' },
    ],
    detail:
      'The first level flashes 3 cells for one second, and each level adds one. A wrong tap costs one of three lives and brings a new pattern.',
  },
  overdrive: {
    formula: 'Last correct tap − first flash',
    exampleTitle: 'Example: run clock in ms',
    exampleTerms: [
      { text: '48,812', caption: 'last tap' },
      { text: '− 500', caption: 'first flash' },
      { text: '48,312', caption: 'score', isScore: true },
    ],
    detail:
      'Ten levels, from 3 to 12 cells. The clock keeps running through the flashes, the half-second gaps and any level that a wrong tap restarts.',
  },
  precision: {
    formula: 'Mean miss ÷ width of the field',
    exampleTitle: 'Example: the mean of ten trials',
    exampleTerms: [
      { text: '9 pt', caption: 'mean miss' },
      { text: '÷ 360 pt', caption: 'field' },
      { text: '2.50%', caption: 'score', isScore: true },
    ],
    detail:
      'A miss is the straight distance from the centre of the dot to your tap. The mean is rounded once, to two decimals.',
  },
  filter: {
    formula: 'Median go time − mean stop delay',
    exampleTitle: 'Example: 60 go and 20 stop trials, in ms',
    exampleTerms: [
      { text: '480', caption: 'go time' },
      { text: '− 256', caption: 'stop delay' },
      { text: '224', caption: 'score', isScore: true },
    ],
    detail:
      'The arrow first turns red after 250 ms. That delay grows by 50 ms when you stop and shrinks by 50 ms when you don’t. Waiting for red or tapping blindly gives no score.',
  },
  scan: {
    formula: 'The most targets recalled in full',
    exampleTitle: 'Example: the last levels of a run',
    exampleTerms: [
      { text: '4', caption: 'cleared' },
      { text: '5', caption: 'cleared', isScore: true },
      { text: '6', caption: 'missed' },
    ],
    detail:
      'The first level has 2 targets, each level adds one, and there are as many cells of the other colour. A wrong tap costs one of three lives.',
  },
};
