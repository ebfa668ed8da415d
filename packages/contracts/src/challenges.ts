import { z } from 'zod';
import { runIdSchema, testIdSchema } from './runs';

export const createChallengeRequestSchema = z.object({ runId: runIdSchema });

export const challengeSchema = z.object({
  id: z.string(),
  url: z.url(),
  test: testIdSchema,
  seed: z.string(),
  engineVersion: z.string(),
  creatorName: z.string(),
  creatorScore: z.number(),
  /** True if the caller created the challenge. */
  isOwn: z.boolean(),
  createdAt: z.iso.datetime(),
  expiresAt: z.iso.datetime(),
});
export type Challenge = z.infer<typeof challengeSchema>;

const challengeResultSchema = z.object({
  runId: z.string(),
  displayName: z.string(),
  score: z.number(),
  verifiedAt: z.iso.datetime(),
});
export type ChallengeResult = z.infer<typeof challengeResultSchema>;

const sentChallengeSchema = challengeSchema.extend({
  /** The number of friends with a result, which can exceed the length of `results`. */
  resultCount: z.int(),
  /** Newest first. */
  results: z.array(challengeResultSchema),
});
export type SentChallenge = z.infer<typeof sentChallengeSchema>;

/** Newest first. */
export const sentChallengesSchema = z.array(sentChallengeSchema);
