import { screen, userEvent } from '@testing-library/react-native';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { DailyPathCard } from '../../../src/features/daily/daily-path-card';
import { DailyRankChip } from '../../../src/features/daily/daily-rank-chip';
import { ResultScreen } from '../../../src/features/result/result-screen';
import { pressButton } from '../../support/press-button';
import { renderScreen, renderWithSession } from '../../support/render';

const RUN = {
  ...createFakeRun(new FakeServices(), { dailyDate: '2027-03-17', reactionTimesMs: [210, 250, 190, 300, 230] }),
  status: 'verified',
};
const SHARE_TEXT_PATTERN = /^Benchmark daily · 17 Mar · Reaction Time\n230 ms\n/;

describe('DailyPathCard', () => {
  test('describes the attempts and the speed of a row', async () => {
    await renderWithSession(<DailyPathCard run={RUN} />);

    expect(screen.getByLabelText('Trial 3: 1 of 1 correct. Speed: Fast')).toBeOnTheScreen();
  });

  test('Copy writes the share text', async () => {
    const { services } = await renderWithSession(<DailyPathCard run={RUN} />);

    await userEvent.press(screen.getByRole('button', { name: 'Copy' }));

    expect(services.clipboard.text).toMatch(SHARE_TEXT_PATTERN);
  });

  test('Copy shows "Copied"', async () => {
    const { services } = await renderWithSession(<DailyPathCard run={RUN} />);

    await userEvent.press(screen.getByRole('button', { name: 'Copy' }));

    expect(services.toast.titles).toEqual(['Copied']);
  });

  test('does not show "Copied" if the clipboard fails', async () => {
    const { services } = await renderWithSession(<DailyPathCard run={RUN} />);
    services.clipboard.writeText = () => Promise.reject(new Error('The clipboard is unavailable'));

    await userEvent.press(screen.getByRole('button', { name: 'Copy' }));

    expect(services.toast.titles).toEqual(['Couldn’t copy']);
  });
});

test('"Share result" opens the share sheet with the share text', async () => {
  const { services } = await renderScreen('Result', ResultScreen, { runs: [RUN], params: { runId: RUN.id } });

  await pressButton('Share result');

  expect(services.sharing.texts).toEqual([expect.stringMatching(SHARE_TEXT_PATTERN)]);
});

describe('DailyRankChip', () => {
  function renderChip(runFields) {
    const services = new FakeServices();
    services.clock.currentDate = new Date('2027-03-17T12:00:00Z');
    const ownEntry = {
      runId: RUN.id,
      test: 'reaction',
      displayName: 'Player4821',
      score: 230,
      verifiedAt: RUN.startedAt,
      rank: 412,
      isOwn: true,
      isRepeatBoard: false,
    };
    services.apiClient.leaderboards['reaction:daily'] = { entries: [], ownEntry, playerCount: 1930 };
    return renderWithSession(<DailyRankChip run={{ ...RUN, ...runFields }} />, { services });
  }

  test('shows the rank of the current entry', async () => {
    await renderChip({});

    expect(await screen.findByText('#412 of 1,930 today')).toBeOnTheScreen();
  });

  test.each([{ status: 'pending' }, { mode: 'practice' }, { dailyDate: '2027-03-11' }, { id: 'another-run' }])(
    'shows nothing for a run with %j',
    async (runFields) => {
      await renderChip(runFields);

      expect(screen.queryByText(/today/)).toBeNull();
    },
  );
});
