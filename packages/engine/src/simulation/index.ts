export { playRun, playScoredRun, type Player } from './driver';
export { simulateLongestRun } from './longest-run';
export * from './scripted-players';
export * from './simulate-run';
