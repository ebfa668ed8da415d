import { CHALLENGE_LIST_SCENARIOS } from './challenge-lists';
import { CHALLENGE_SCENARIOS } from './challenges';
import { DAILY_SCENARIOS } from './daily';
import { HISTORY_SCENARIOS } from './history';
import { HOME_SCENARIOS } from './home';
import { RANKINGS_SCENARIOS } from './rankings';
import { RESULT_SCENARIOS } from './result';
import { RUNNER_SCENARIOS } from './runner';
import type { Scenario } from './scenario';
import { SETTINGS_SCENARIOS } from './settings';

export const SCENARIOS: Scenario[] = [
  ...HOME_SCENARIOS,
  ...RUNNER_SCENARIOS,
  ...RESULT_SCENARIOS,
  ...DAILY_SCENARIOS,
  ...CHALLENGE_SCENARIOS,
  ...CHALLENGE_LIST_SCENARIOS,
  ...RANKINGS_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...SETTINGS_SCENARIOS,
];
