import { z } from 'zod';
import { testIdSchema } from './runs';

export const LEADERBOARD_PERIODS = ['all-time', '7-days', 'daily'] as const;
export type LeaderboardPeriod = (typeof LEADERBOARD_PERIODS)[number];

export const LEADERBOARD_ENTRY_LIMIT = 100;

const leaderboardEntrySchema = z.object({
  runId: z.string(),
  test: testIdSchema,
  displayName: z.string(),
  score: z.number(),
  verifiedAt: z.iso.datetime(),
  rank: z.int(),
  isOwn: z.boolean(),
  isRepeatBoard: z.boolean(),
});
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;

export const leaderboardSchema = z.object({
  entries: z.array(leaderboardEntrySchema),
  ownEntry: leaderboardEntrySchema.nullable(),
  playerCount: z.int(),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;

export const distributionsSchema = z.array(
  z.object({
    test: testIdSchema,
    buckets: z.array(z.object({ lo: z.number(), hi: z.number(), count: z.int() })),
    updatedAt: z.iso.datetime(),
  }),
);
