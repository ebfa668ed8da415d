import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle, ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { ResultScreen } from '../../../src/features/result/result-screen';
import { createServicesWithPlayers } from '../../support/distributions';
import { renderScreen } from '../../support/render';

const FRAME_MS = 17;
const VISIBLE_STYLE = { opacity: 1, transform: [{ translateY: 0 }] };
/** The score, the curve's card, the cover over the curve, and the trials' card. */
const REVEALED_STYLES = [VISIBLE_STYLE, VISIBLE_STYLE, { transform: [{ scaleX: 0 }] }, VISIBLE_STYLE];

beforeEach(() => {
  jest.useFakeTimers();
  // ReducedMotionConfig warns in development that it overrides the system's setting.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

afterEach(() => jest.useRealTimers());

async function getRevealStyles(mode: ReduceMotion, elapsedMs: number) {
  const services = createServicesWithPlayers(100);
  const run = createFakeRun(services);
  const ConfiguredScreen = (props) => (
    <>
      <ReducedMotionConfig mode={mode} />
      <ResultScreen {...props} />
    </>
  );
  await renderScreen('Result', ConfiguredScreen, { services, runs: [run], params: { runId: run.id } });
  await screen.findByRole('heading', { name: /^Ahead of/ });
  await act(() => jest.advanceTimersByTime(elapsedMs));
  return screen.container.queryAll(({ props }) => props.jestAnimatedStyle !== undefined).map(getAnimatedStyle);
}

test('under reduced motion the reveal is complete on the first frame', async () => {
  expect(await getRevealStyles(ReduceMotion.Always, FRAME_MS)).toMatchObject(REVEALED_STYLES);
});

test('with motion the reveal is incomplete on the first frame', async () => {
  const [scoreStyle] = await getRevealStyles(ReduceMotion.Never, FRAME_MS);

  expect(scoreStyle.opacity).toBeLessThan(1);
});

test('with motion the reveal is complete after 700 ms', async () => {
  expect(await getRevealStyles(ReduceMotion.Never, 700)).toMatchObject(REVEALED_STYLES);
});
