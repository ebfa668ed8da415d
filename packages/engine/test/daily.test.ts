import { afterEach, expect, test, vi } from 'vitest';
import { createBoard, getDailyChallenge, getTimeUntilNextDailyMs } from '../src';

afterEach(() => {
  vi.unstubAllEnvs();
});

test.each([
  ['1970-01-01', 'visual'],
  ['1970-01-02', 'overdrive'],
  ['1970-01-03', 'reaction'],
  ['1970-01-04', 'precision'],
  ['1970-01-05', 'filter'],
  ['1970-01-06', 'scan'],
  ['1970-01-07', 'visual'],
  ['1969-12-31', 'scan'],
])('the daily challenge of %s is %s', (date, expectedTest) => {
  expect(getDailyChallenge(new Date(`${date}T12:00:00Z`))).toEqual({ date, test: expectedTest, seed: `daily:${date}` });
});

test.each([
  ['2027-01-11T23:59:59.999Z', '2027-01-11'],
  ['2027-01-12T00:00:00.000Z', '2027-01-12'],
])('the date at %s is %s', (time, expectedDate) => {
  expect(getDailyChallenge(new Date(time)).date).toBe(expectedDate);
});

test('the rotation is consecutive across a daylight saving change', () => {
  vi.stubEnv('TZ', 'America/New_York');

  const tests = [13, 14, 15].map((day) => getDailyChallenge(new Date(`2027-03-${day}T12:00:00Z`)).test);

  // 13 March 2027 is day 20,890, and 20,890 mod 6 is 4.
  expect(tests).toEqual(['filter', 'scan', 'visual']);
});

test('two devices on the same UTC date get the same board', () => {
  const inAuckland = getDailyChallenge(new Date('2027-03-16T12:30:00+13:00'));
  const inHonolulu = getDailyChallenge(new Date('2027-03-14T14:30:00-10:00'));

  expect(createBoard(inAuckland.test, inAuckland.seed)).toEqual(createBoard(inHonolulu.test, inHonolulu.seed));
});

test.each(['UTC', 'Asia/Kathmandu', 'America/Los_Angeles'])(
  'the next board is 21 h 53 min 42 s after 02:06:18Z in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    expect(getTimeUntilNextDailyMs(new Date('2027-01-11T02:06:18Z'))).toBe(78_822_000);
  },
);
