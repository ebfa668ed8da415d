import { TEST_IDS } from '@benchmark/engine';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { formatDailyShareText, formatTimeUntilNextDaily } from '../../../src/features/daily/daily-text';

/** The daily test on this date is Reaction Time. */
const DAILY_DATE = '2027-03-17';

function createDailyRun(fields) {
  return createFakeRun(new FakeServices(), { dailyDate: DAILY_DATE, ...fields });
}

describe('formatTimeUntilNextDaily', () => {
  test.each([
    ['2027-03-14T02:06:18Z', '21 h 53 min'],
    ['2027-03-13T21:06:18-05:00', '21 h 53 min'],
    ['2027-03-14T07:51:18+05:45', '21 h 53 min'],
    ['2027-03-14T00:00:00Z', '24 h 0 min'],
    ['2027-03-14T23:18:00Z', '42 min'],
    ['2027-03-14T23:59:30Z', 'under 1 min'],
  ])('at %s is %s', (time, expectedText) => {
    expect(formatTimeUntilNextDaily(new Date(time))).toBe(expectedText);
  });
});

describe('formatDailyShareText', () => {
  const reactionTimesMs = [210, 250, 190, 300, 230];

  test('has a title line, the score and one row for each trial', () => {
    const text = formatDailyShareText(createDailyRun({ reactionTimesMs }));

    expect(text.split('\n')).toEqual([
      'Benchmark daily · 17 Mar · Reaction Time',
      '230 ms',
      '🟨 Trial 1 ✅',
      '🟨 Trial 2 ✅',
      '🟩 Trial 3 ✅',
      '🟥 Trial 4 ✅',
      '🟨 Trial 5 ✅',
    ]);
  });

  test.each([
    [{ isRepeatBoard: true }, '230 ms (restarted)'],
    [{ mode: 'practice' }, '230 ms (practice)'],
  ])('marks the score of a run with %j', (fields, expectedLine) => {
    const text = formatDailyShareText(createDailyRun({ reactionTimesMs, ...fields }));

    expect(text.split('\n')[1]).toBe(expectedLine);
  });

  test.each(TEST_IDS)('holds only a band, a label and marks in each %s row', (test) => {
    const [, , ...rows] = formatDailyShareText(createDailyRun({ test })).split('\n');

    expect(rows.join('\n')).toMatch(/^([🟩🟨🟥] ((Trial|Level) \d+ |\d+ (cells|targets) )?[✅❌]+\n?)+$/u);
  });
});
