import { act } from '@testing-library/react-native';
import { FakeServices } from '../../../dev/fakes/fake-services';
import type { FakePhone } from './support/fake-phone';
import { CENTER, clearLevels, playFilterTrials, playPrecisionTrials } from './support/players';
import { startRunInApp } from './support/start-run';

/** From the start of the frame that draws `layer` until its removal, or until `responseTimeMs` after its onset. */
function findCommitsDuring(phone: FakePhone, commitTimesMs: number[], layer: string, responseTimeMs = Infinity) {
  const offsetsMs = phone.listChangeTimesMs(layer, false);
  return phone.listChangeTimesMs(layer, true).map((onsetMs, index) => {
    const endMs = Math.min(offsetsMs[index] ?? Infinity, onsetMs + responseTimeMs - 1);
    return commitTimesMs.filter((timeMs) => timeMs >= onsetMs - phone.frameIntervalMs && timeMs < endMs);
  });
}

test.each([60, 90, 120])('no React commit happens from red until the tap, at %i Hz', async (refreshRateHz) => {
  const { phone, commitTimesMs } = await startRunInApp([/^Reaction Time/, 'Begin'], { refreshRateHz });

  // The first finger lifts during the second trial's red.
  phone.queueTap(CENTER, (await phone.waitForLayer('green')) + 200, { holdMs: 1500 });
  await phone.advanceTo((await phone.waitForLayer('green')) + 200);

  expect(findCommitsDuring(phone, commitTimesMs, 'red')).toEqual([[], []]);
  expect(findCommitsDuring(phone, commitTimesMs, 'green', 200)).toEqual([[], []]);
});

test('no React commit happens during a flash, even for a tap in it', async () => {
  const { phone, commitTimesMs } = await startRunInApp([/^Overdrive/, 'Begin'], { touchDelaysMs: [200] });

  await clearLevels(phone, 1);
  phone.queueTap(CENTER, (await phone.waitForLayer('flash')) + 100);
  await phone.waitForLayer('response');

  expect(findCommitsDuring(phone, commitTimesMs, 'flash')).toEqual([[], []]);
});

test('no React commit happens while the dot is visible', async () => {
  const { phone, commitTimesMs } = await startRunInApp([/^Precision/, 'Begin']);

  await playPrecisionTrials(phone, 2);

  expect(findCommitsDuring(phone, commitTimesMs, 'dot')).toEqual([[], []]);
});

test('no React commit happens from an arrow until its tap', async () => {
  const { phone, commitTimesMs } = await startRunInApp([/^Filter/, 'Try it first, unscored']);

  await playFilterTrials(phone, 4);
  await phone.advanceBy(500);

  expect(findCommitsDuring(phone, commitTimesMs, 'arrow', 480)).toEqual([[], [], [], []]);
  expect(findCommitsDuring(phone, commitTimesMs, 'stopSignal', 230)).toEqual([[]]);
});

test('the covered screens do not commit when the minute, the network or a link changes during red', async () => {
  const services = new FakeServices();
  // Home's clock ticks 3.5 s from now, during the first red.
  services.clock.currentDate = new Date('2027-03-14T09:41:56.500Z');
  const { phone, commitTimesMs } = await startRunInApp([/^Reaction Time/, 'Begin'], { services });
  await phone.waitForLayer('red');

  services.clock.currentDate = new Date('2027-03-14T09:42:00Z');
  await act(() => {
    services.network.setConnected(false);
    services.network.setConnected(true);
    services.links.openUrl('https://benchmark.example/c/K7M2QX9P');
  });
  await phone.waitForLayer('green');

  expect(findCommitsDuring(phone, commitTimesMs, 'red')).toEqual([[]]);
});
