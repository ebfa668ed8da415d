import { screen } from '@testing-library/react-native';
import { SCENARIOS } from '../../dev/scenarios';
import { setFontScale } from '../support/font-scale';
import { renderScenario } from '../support/render-scenario';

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

test.each(SCENARIOS)('$name has no accessibility violation', async ({ name }) => {
  setFontScale(1);

  await renderScenario(name);

  expect(screen.container.queryAll(() => true).flatMap(findViolations)).toEqual([]);
});
