import { fireEvent, render, screen } from '@testing-library/react-native';
import { SCENARIOS } from '../../dev/scenarios';
import { createScenarioApp } from '../../dev/scenarios/create-scenario-app';
import { flushPromises } from './render';

function getPressTarget(name: string) {
  return screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1);
}

/** Renders the scenario `name` and performs its presses and typing. The fake dialogs confirm by themselves. */
export async function renderScenario(name: string) {
  const scenario = SCENARIOS.find((candidate) => candidate.name === name);
  await render(await createScenarioApp(scenario, false));
  await screen.findAllByText(/\S/);
  await flushPromises();
  for (const action of scenario.actions ?? []) {
    if ('press' in action) {
      await fireEvent.press(getPressTarget(action.press));
    } else if ('fill' in action) {
      await fireEvent.changeText(screen.getByLabelText(action.fill, { exact: false }), action.text);
    }
    await flushPromises();
  }
}
