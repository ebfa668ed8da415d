import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { ScrollScreen } from '../../components/screen';
import { ScreenHeader } from '../../components/screen-header';
import type { ScreenProps } from '../../navigation/routes';
import { BoardDemo } from './board-demo';
import { TestSummary } from './test-summary';
import { TutorialButton } from './tutorial-button';

export function TestIntroScreen({ route, navigation }: ScreenProps<'TestIntro'>): ReactElement {
  const { test } = route.params;
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          action={
            <IconButton
              icon={RotateCcwClock}
              label="History"
              onPress={() => navigation.navigate('History', { test })}
            />
          }
        />
      }
      footer={
        <>
          <Button label="Begin" onPress={() => navigation.navigate('Runner', { request: { kind: 'free', test } })} />
          <TutorialButton test={test} />
        </>
      }
    >
      <BoardDemo test={test} />
      <TestSummary test={test} />
    </ScrollScreen>
  );
}
