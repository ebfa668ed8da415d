import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { Chip } from '../../components/chip';
import type { RunSummary } from '../../database/stored-run';
import { useLeaderboard } from '../../queries/rankings';
import { formatInteger } from '../../text/numbers';
import { useIsTodaysDaily } from './use-is-todays-daily';

function RankChip({ run }: { run: RunSummary }): ReactElement | null {
  const { data: leaderboard } = useLeaderboard(run.test, 'daily');
  if (leaderboard?.ownEntry?.runId !== run.id) {
    return null;
  }
  const rank = formatInteger(leaderboard.ownEntry.rank);
  return <Chip icon={Trophy} label={`#${rank} of ${formatInteger(leaderboard.playerCount)} today`} />;
}

/** Renders nothing, and fetches nothing, unless `run` is the verified entry for the current UTC date. */
export function DailyRankChip({ run }: { run: RunSummary }): ReactElement | null {
  const isCurrentEntry = useIsTodaysDaily(run) && run.mode === 'daily' && run.status === 'verified';
  return isCurrentEntry ? <RankChip run={run} /> : null;
}
