import { getScoreScale, type TestId } from '@benchmark/engine';

// The app's text is English, so numbers use English separators in every region.
const INTEGER_FORMAT = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 0 });

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** `formatCount(2, 'run')` is "2 runs". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** The number without its unit: "48,312" or "2.84". */
export function formatScoreValue(test: TestId, score: number): string {
  const { decimalCount } = getScoreScale(test);
  return decimalCount === 0 ? formatInteger(score) : score.toFixed(decimalCount);
}

/** "218 ms", "1 cell" or "2.84%". */
export function formatScore(test: TestId, score: number): string {
  const { unit } = getScoreScale(test);
  switch (unit) {
    case 'cells':
      return formatCount(score, 'cell');
    case 'targets':
      return formatCount(score, 'target');
    case 'ms':
      return `${formatScoreValue(test, score)} ms`;
    case '%':
      return `${formatScoreValue(test, score)}%`;
  }
}

/** How `score` differs from an unequal `referenceScore`: "9 ms faster", "2 cells fewer" or "0.43 closer". */
export function formatScoreDifference(test: TestId, score: number, referenceScore: number): string {
  const difference = Math.abs(score - referenceScore);
  const isLower = score < referenceScore;
  switch (getScoreScale(test).unit) {
    case 'ms':
      return `${formatScore(test, difference)} ${isLower ? 'faster' : 'slower'}`;
    case '%':
      return `${formatScoreValue(test, difference)} ${isLower ? 'closer' : 'further'}`;
    case 'cells':
    case 'targets':
      return `${formatScore(test, difference)} ${isLower ? 'fewer' : 'more'}`;
  }
}

/** One decimal below 10 and none above, so that the label fits over a narrow bar. */
export function formatChartValue(value: number): string {
  return value.toFixed(value < 9.95 ? 1 : 0);
}
