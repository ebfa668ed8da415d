import type { ReactElement } from 'react';
import type { RootStackParams } from '../../src/navigation/routes';
import type { FakeServices } from '../fakes/fake-services';
import type { DatabaseSeed } from '../fakes/seed-database';

type Route = { [Name in keyof RootStackParams]: { name: Name; params?: RootStackParams[Name] } }[keyof RootStackParams];

export interface ScenarioContext {
  /** Its API client already serves a distribution for each test. */
  services: FakeServices;
  /** True if the scenario should show its longest names and scores. */
  hasLongestValues: boolean;
}

export interface ScenarioSetup extends DatabaseSeed {
  /** The stack above Home. */
  routes?: Route[];
  /** Shown instead of the app, for a state that lasts too briefly to capture, such as a flash. */
  element?: ReactElement;
}

/** `press` is a control's label or text, `confirm` a dialog's button, `fill` a field's label, and `scrollTo` part of a text. */
type ScenarioAction = { press: string } | { confirm: string } | { fill: string; text: string } | { scrollTo: string };

/** One state of one screen, for screenshots and for the tests that audit every state. */
export interface Scenario {
  name: string;
  /** Configures the fakes, and returns what to store and show. */
  prepare: (context: ScenarioContext) => ScenarioSetup;
  actions?: ScenarioAction[];
  /** The screenshot is shorter by this height, as the screen is above an open keyboard. */
  keyboardHeight?: number;
}
