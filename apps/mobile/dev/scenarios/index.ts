import { HISTORY_SCENARIOS } from './history';
import { HOME_SCENARIOS } from './home';
import { RANKINGS_SCENARIOS } from './rankings';
import { RESULT_SCENARIOS } from './result';
import type { Scenario } from './scenario';
import { SETTINGS_SCENARIOS } from './settings';

export const SCENARIOS: Scenario[] = [
  ...HOME_SCENARIOS,
  ...RESULT_SCENARIOS,
  ...RANKINGS_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...SETTINGS_SCENARIOS,
];
