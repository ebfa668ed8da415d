import { render, screen } from '@testing-library/react-native';
import { SCENARIOS } from '../../dev/scenarios';
import { createScenarioApp } from '../../dev/scenarios/create-scenario-app';
import { flushPromises } from '../support/render';

function getRole({ props }) {
  return props.role ?? props.accessibilityRole;
}

function getLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** `Pressable` gives its host view an `onClick` handler. */
function isControl(element) {
  return element.props.onClick !== undefined || ['TextInput', 'RCTSwitch', 'AndroidSwitch'].includes(element.type);
}

function findViolations(element) {
  const needsLabel = isControl(element) || getRole(element) === 'img';
  const needsRole = isControl(element) && element.type !== 'TextInput';
  return [
    needsLabel && !getLabel(element) && `${element.type} with role ${getRole(element)} has no label`,
    needsRole && !getRole(element) && `"${getLabel(element)}" has no role`,
    element.props.allowFontScaling === false && `"${element.children.join('')}" ignores the system's text size`,
  ].filter(Boolean);
}

test.each(SCENARIOS)('$name labels every control and chart, and lets its text scale', async (scenario) => {
  await render(await createScenarioApp(scenario, false));
  await screen.findAllByText(/\S/);
  await flushPromises();

  expect(screen.container.queryAll(() => true).flatMap(findViolations)).toEqual([]);
});
