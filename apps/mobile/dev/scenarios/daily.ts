import { DAY_MS, getDailyChallenge, type DailyChallenge } from '@benchmark/engine';
import type { SeededRun } from '../fakes/seed-database';
import { createSampleRun } from './sample-data';
import type { Scenario, ScenarioContext, ScenarioSetup } from './scenario';

const INTRO_ROUTES: ScenarioSetup['routes'] = [{ name: 'DailyIntro' }];

function getEarlierDaily({ services }: ScenarioContext, ageInDays: number): DailyChallenge {
  return getDailyChallenge(new Date(services.clock.currentDate.getTime() - ageInDays * DAY_MS));
}

function createDailyRun(context: ScenarioContext, ageInDays: number): SeededRun {
  const { date, test } = getEarlierDaily(context, ageInDays);
  return createSampleRun(context, test, { dailyDate: date });
}

function prepareWeekOfDailies(context: ScenarioContext): ScenarioSetup {
  return { routes: INTRO_ROUTES, runs: [5, 4, 3, 1, 0].map((ageInDays) => createDailyRun(context, ageInDays)) };
}

/** Shows the path grid of the daily `ageInDays` days ago. */
function createPathScenario(name: string, ageInDays: number): Scenario {
  return {
    name,
    prepare(context) {
      const run = createDailyRun(context, ageInDays);
      return { runs: [run], routes: [{ name: 'Result', params: { runId: run.id } }] };
    },
    actions: [{ scrollTo: 'Your path' }],
  };
}

export const DAILY_SCENARIOS: Scenario[] = [
  { name: 'daily-intro-first-attempt', prepare: () => ({ routes: INTRO_ROUTES }) },
  {
    name: 'daily-intro-restart',
    prepare: (context) => ({ routes: INTRO_ROUTES, seenSeeds: [getEarlierDaily(context, 0).seed] }),
  },
  { name: 'daily-intro-practice', prepare: prepareWeekOfDailies },
  createPathScenario('daily-path-scan', 0),
  createPathScenario('daily-path-filter', 1),
];
