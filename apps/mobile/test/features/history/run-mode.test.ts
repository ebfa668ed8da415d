import { formatRunMode } from '../../../src/features/history/run-mode';

const FREE_RUN = { mode: 'free', dailyDate: null, challengeId: null, isRepeatBoard: false } as const;

test.each([
  ['Free run', {}],
  ['Daily, 9 Jan', { mode: 'daily', dailyDate: '2027-01-09' }],
  ['Daily, 9 Jan · restarted', { mode: 'daily', dailyDate: '2027-01-09', isRepeatBoard: true }],
  ['Daily, 9 Jan · practice', { mode: 'practice', dailyDate: '2027-01-09', isRepeatBoard: true }],
  ['Challenge', { mode: 'challenge', challengeId: 'ABCD2345' }],
  ['Challenge · practice', { mode: 'practice', challengeId: 'ABCD2345' }],
] as const)('formats a run mode as "%s"', (expectedText, fields) => {
  expect(formatRunMode({ ...FREE_RUN, ...fields })).toBe(expectedText);
});
