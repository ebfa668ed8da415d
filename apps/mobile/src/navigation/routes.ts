import type { LeaderboardPeriod } from '@benchmark/contracts';
import type { TestId } from '@benchmark/engine';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

/** What the player asked to play. The runner resolves the seed, the date and the final mode at Begin. */
export type RunRequest =
  | { kind: 'free'; test: TestId; sendsChallenge?: boolean }
  | { kind: 'daily' }
  /** `ownBoard` is set for the player's own link, which is not stored as a received challenge. */
  | { kind: 'challenge'; challengeId: string; ownBoard?: { test: TestId; seed: string } }
  /** `nextRequest` is the run that Begin starts after the tutorial; a free run of `test` if absent. */
  | { kind: 'tutorial'; test: TestId; nextRequest?: RunRequest };

// A type alias, because React Navigation's `ParamListBase` requires an implicit index signature.
export type RootStackParams = {
  FirstLaunch: undefined;
  Home: undefined;
  TestIntro: { test: TestId };
  DailyIntro: undefined;
  Runner: { request: RunRequest };
  /** With `sendsChallenge`, the screen creates a challenge from the run and opens the share sheet. */
  Result: { runId: string; sendsChallenge?: boolean };
  Rankings: { test?: TestId; period?: LeaderboardPeriod } | undefined;
  History: { test?: TestId } | undefined;
  RunDetail: { runId: string };
  Challenges: undefined;
  EnterCode: undefined;
  /** `challengeId` comes from a link and can be malformed. */
  ChallengeIntro: { challengeId: string };
  HeadToHead: { runId: string };
  Settings: undefined;
  DisplayName: undefined;
  ExportRuns: undefined;
  TimingCheck: undefined;
  Measurement: undefined;
  Deletion: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

export function useRootNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>();
}
