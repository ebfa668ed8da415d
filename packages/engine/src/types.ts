/** The order determines the rotation of the daily challenge. */
export const TEST_IDS = ['visual', 'overdrive', 'reaction', 'precision', 'filter', 'scan'] as const;
export type TestId = (typeof TEST_IDS)[number];

export const EVENT_TYPES = ['tap', 'release', 'stimulusOn', 'stimulusOff'] as const;

export interface InputEvent {
  /** Whole milliseconds since the end of the countdown. */
  t: number;
  type: (typeof EVENT_TYPES)[number];
  /** `x` and `y` are fractions of the board's width and height, rounded to 4 decimals. */
  x: number;
  y: number;
  /** The row-major cell index of a tap on a grid; null for every other event. */
  cell: number | null;
}

/** Each module in `rules/` documents what these arrays hold for its test. */
export interface BoardSpec {
  positions: number[][];
  delaysMs: number[];
  order: number[];
}

/** The input that determines a run's trials and score. */
export interface RunLog<Test extends TestId = TestId> {
  test: Test;
  seed: string;
  events: readonly InputEvent[];
}

export interface ScoredRunLog extends RunLog {
  engineVersion: string;
  score: number;
  events: InputEvent[];
}

export type NoScoreReason =
  | 'timeLimit'
  | 'eventLimit'
  | 'tooManyRestarts'
  | 'tooManyOmissions'
  | 'tooManyWrongSides'
  | 'tooFewFailedStops'
  | 'tooManyFailedStops'
  | 'inconsistentGoTimes'
  | 'implausibleScore';

export type RunOutcome =
  | { status: 'scored'; score: number }
  | { status: 'noScore'; reason: NoScoreReason }
  /** The log is illegal for its board. `violation` is a diagnostic, not user-visible text. */
  | { status: 'invalid'; violation: string };
