import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/icon-button';
import { ScrollScreen } from '../../components/screen';
import { ScreenHeader } from '../../components/screen-header';
import type { RunSummary } from '../../database/stored-run';
import type { ScreenProps } from '../../navigation/routes';
import { useRun } from '../../queries/runs';
import { useServices } from '../../services/services-context';
import { formatDailyDate } from '../../text/dates';
import { formatScore } from '../../text/numbers';
import { TEST_DESCRIPTIONS } from '../../text/test-descriptions';
import { ResultActions } from './result-actions';
import { ResultLinks } from './result-links';
import { RunReport } from './run-report';
import { usePercentile } from './use-percentile';

function ShareScoreButton({ run }: { run: RunSummary }): ReactElement {
  const { sharing } = useServices();
  const percentile = usePercentile(run.test, run.score);
  const comparison = percentile === null ? '' : `, ahead of ${percentile}% of players’ latest runs`;
  const text = `Benchmark · ${TEST_DESCRIPTIONS[run.test].name}: ${formatScore(run.test, run.score)}${comparison}`;
  return <IconButton icon={Share} label="Share score" onPress={() => sharing.shareText(text)} />;
}

function getTitle({ test, dailyDate }: RunSummary): string {
  return dailyDate === null ? TEST_DESCRIPTIONS[test].name : `Daily · ${formatDailyDate(dailyDate)}`;
}

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>): ReactElement {
  const { runId, sendsChallenge = false } = route.params;
  const run = useRun(runId).data ?? null;
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={run === null ? undefined : getTitle(run)}
          onClose={() => navigation.goBack()}
          action={run && run.dailyDate === null && <ShareScoreButton run={run} />}
        />
      }
      footer={run && <ResultActions run={run} sendsChallenge={sendsChallenge} />}
    >
      {run && (
        <>
          <RunReport run={run} />
          <ResultLinks run={run} />
        </>
      )}
    </ScrollScreen>
  );
}
