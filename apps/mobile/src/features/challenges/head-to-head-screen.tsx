import Swords from 'lucide-react-native/icons/swords';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { ScrollScreen } from '../../components/screen';
import { ScreenHeader } from '../../components/screen-header';
import type { ScreenProps } from '../../navigation/routes';
import { useRun } from '../../queries/runs';
import { HeadToHeadReport } from './head-to-head-report';

export function HeadToHeadScreen({ navigation, route }: ScreenProps<'HeadToHead'>): ReactElement {
  const { data: run } = useRun(route.params.runId);
  return (
    <ScrollScreen
      header={<ScreenHeader title="Head to head" onClose={() => navigation.goBack()} />}
      footer={
        run && (
          <>
            <Button
              label="Send a new board"
              icon={Swords}
              onPress={() =>
                navigation.navigate('Runner', { request: { kind: 'free', test: run.test, sendsChallenge: true } })
              }
            />
            <Button label="Home" variant="secondary" onPress={() => navigation.popTo('Home')} />
          </>
        )
      }
    >
      {run?.challengeId && <HeadToHeadReport run={run} challengeId={run.challengeId} />}
    </ScrollScreen>
  );
}
