export { createArray, getElement, getLastElement } from './arrays';
export type { Point } from './coordinates';
export * from './daily';
export * from './density-curve';
export * from './distribution';
export { createReleaseEvent, createStimulusEvent, createTapEvent } from './events';
export * from './levels';
export * from './limits';
export * from './path-grid';
export * from './replay';
export { createBoard, type Trial } from './rules';
export { getTappedSide } from './rules/filter';
export { summarizeFilterTrials, type FilterSummary } from './rules/filter-score';
export { FILTER_TRIAL_COUNT, type FilterTrial, type Side } from './rules/filter-trial';
export { getCellCenter, type CueColor, type GridTrial } from './rules/grid-recall';
export { getRemainingLifeCount, LIFE_COUNT } from './rules/lives';
export { OVERDRIVE_LEVEL_COUNT } from './rules/overdrive';
export { PRECISION_TRIAL_COUNT, type PrecisionTrial } from './rules/precision';
export { getValidReactionTimesMs, MAX_RESTART_COUNT, REACTION_TRIAL_COUNT, type ReactionTrial } from './rules/reaction';
export {
  hasPresentedAllSteps,
  type ScoreScale,
  type ScoreUnit,
  type StimulusLayer,
  type StimulusStep,
  type TestRules,
} from './rules/test-rules';
export * from './run-state';
export * from './scores';
export * from './types';
