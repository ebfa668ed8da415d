import { fireEvent, screen } from '@testing-library/react-native';
import { TimingCheckScreen } from '../../../src/features/timing-check/timing-check-screen';
import { pressButton } from '../../support/press-button';
import { flushPromises, renderScreen } from '../../support/render';
import { FakePhone } from '../runner/support/fake-phone';

/** Taps ten times, 200 ms apart. Each touch's timestamp is `touchAgeMs` before its delivery. */
async function runCheck({ refreshRateHz = 60, touchAgeMs = 12, stallMs = 0 } = {}) {
  const phone = new FakePhone({ refreshRateHz });
  const view = await renderScreen('TimingCheck', TimingCheckScreen);
  for (let tapIndex = 0; tapIndex < 10; tapIndex += 1) {
    phone.stallFrames(tapIndex === 5 ? stallMs : 0);
    await phone.advanceBy(200);
    const nativeEvent = { timestamp: performance.now() - touchAgeMs };
    await fireEvent(screen.getByRole('button', { name: /^Tap here/ }), 'responderStart', { nativeEvent });
  }
  await flushPromises();
  return view;
}

test.each([60, 90, 120])('measures a refresh rate of %i Hz', async (refreshRateHz) => {
  await runCheck({ refreshRateHz });

  expect(screen.getByText(`${refreshRateHz} Hz`)).toBeOnTheScreen();
});

test('counts the dropped frames', async () => {
  await runCheck({ stallMs: 50 });

  expect(screen.getByText('Dropped frames').parent).toHaveTextContent('Dropped frames3');
});

test('measures the touch delivery delay', async () => {
  await runCheck({ touchAgeMs: 37 });

  expect(screen.getByText('Median 37 ms')).toBeOnTheScreen();
});

test.each([
  [12, 'Touches and frames share a clock'],
  [3_600_000, 'Touches and frames use different clocks'],
])('with touch timestamps %i ms behind, reports "%s"', async (touchAgeMs, expectedVerdict) => {
  await runCheck({ touchAgeMs });

  expect(screen.getByRole('heading', { name: expectedVerdict })).toBeOnTheScreen();
});

test('stores the refresh rate in the settings', async () => {
  const { session } = await runCheck({ refreshRateHz: 90 });

  expect(session.settings.getState().refreshRateHz).toBe(90);
});

test('"Check again" starts from the first tap', async () => {
  await runCheck();

  await pressButton('Check again');

  expect(screen.getByRole('button', { name: 'Tap here, 10 to go' })).toBeOnTheScreen();
});
