import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { MessageState } from '../../components/message-state';
import { ScrollScreen } from '../../components/screen';
import { ScreenHeader } from '../../components/screen-header';
import { Text } from '../../components/text';
import type { StoredRun } from '../../database/stored-run';
import type { ScreenProps } from '../../navigation/routes';
import { useRun } from '../../queries/runs';
import { useCurrentDate } from '../../services/use-current-date';
import { formatDayAndTime } from '../../text/dates';
import { TEST_DESCRIPTIONS } from '../../text/test-descriptions';
import { RunReport } from '../result/run-report';
import { RunDetailActions } from './run-detail-actions';
import { formatRunMode } from './run-mode';
import { useRunDeletion, type RunDeletion } from './use-run-deletion';

function RunDetail({ run, deletion }: { run: StoredRun; deletion: RunDeletion }): ReactElement {
  const now = useCurrentDate();
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={TEST_DESCRIPTIONS[run.test].name}
          action={
            !deletion.isDeleting && (
              <IconButton icon={Trash} label="Delete run" onPress={() => deletion.confirmDeletion(run)} />
            )
          }
        />
      }
      footer={<RunDetailActions run={run} deletion={deletion} />}
    >
      <Text variant="callout" isMuted isCentered>
        {formatDayAndTime(new Date(run.startedAt), now)} · {formatRunMode(run)}
      </Text>
      <RunReport run={run} />
    </ScrollScreen>
  );
}

export function RunDetailScreen({ navigation, route }: ScreenProps<'RunDetail'>): ReactElement {
  const run = useRun(route.params.runId).data;
  const deletion = useRunDeletion(route.params.runId);
  if (run === undefined) {
    return <ScrollScreen header={<ScreenHeader />}>{null}</ScrollScreen>;
  }
  if (run === null) {
    return (
      <ScrollScreen header={<ScreenHeader />} footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <MessageState icon={Trash} title="Run deleted" message="It is no longer in your history or the rankings." />
      </ScrollScreen>
    );
  }
  return <RunDetail run={run} deletion={deletion} />;
}
