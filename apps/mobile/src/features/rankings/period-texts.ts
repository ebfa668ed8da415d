import type { LeaderboardPeriod } from '@benchmark/contracts';

interface PeriodText {
  label: string;
  /** Which run of each player the period lists. */
  scope: string;
  emptyMessage: string;
  notRankedMessage: string;
}

export const PERIOD_TEXTS: Record<LeaderboardPeriod, PeriodText> = {
  'all-time': {
    label: 'All time',
    scope: 'Each player’s best',
    emptyMessage: 'Nobody has a verified run of this test. Yours would be the first.',
    notRankedMessage: 'One verified run puts you here.',
  },
  '7-days': {
    label: '7 days',
    scope: 'Each player’s best',
    emptyMessage: 'Nobody has a verified run of this test from the last 7 days.',
    notRankedMessage: 'No verified run in the last 7 days.',
  },
  daily: {
    label: 'Daily',
    scope: 'First attempts today',
    emptyMessage: 'Nobody has a verified run on today’s board.',
    notRankedMessage: 'Your first attempt today counts.',
  },
};
