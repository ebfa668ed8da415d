import { getDailyChallenge } from '@benchmark/engine';
import Clock from 'lucide-react-native/icons/clock';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { HeadlineCard } from '../../components/headline-card';
import { IconButton } from '../../components/icon-button';
import { Screen, ScrollScreen } from '../../components/screen';
import { ScreenHeader } from '../../components/screen-header';
import type { Attempt } from '../../database/attempts';
import type { ScreenProps } from '../../navigation/routes';
import { useHasSeenBoard } from '../../queries/boards';
import { useDailyAttempt } from '../../queries/daily';
import { useCurrentDate } from '../../services/use-current-date';
import { formatDailyDate } from '../../text/dates';
import { formatScore } from '../../text/numbers';
import { usePalette } from '../../theme/use-palette';
import { BoardDemo } from '../intro/board-demo';
import { TestSummary } from '../intro/test-summary';
import { TutorialButton } from '../intro/tutorial-button';
import { formatTimeUntilNextDaily } from './daily-text';
import { RecentDailies } from './recent-dailies';

function describeAttempt(attempt: Attempt, hasSeenBoard: boolean): { title: string; message: string } {
  if (attempt.status === 'played') {
    return {
      title: `Played ✓ ${formatScore(attempt.run.test, attempt.run.score)}`,
      message: 'Your first attempt stands. More runs on this board are practice, and stay on this phone.',
    };
  }
  if (attempt.status === 'deleted') {
    return {
      title: 'Played ✓',
      message: 'You deleted today’s score. More runs on this board are practice, and stay on this phone.',
    };
  }
  if (hasSeenBoard) {
    return {
      title: 'Your attempt is still open',
      message:
        'You’ve seen this board, so your score will be marked “restarted”. It ranks only in Daily, and can’t be your best.',
    };
  }
  return {
    title: 'One board, one attempt',
    message:
      'If you quit or are interrupted you can start again, but that score is marked “restarted” and ranks only in Daily.',
  };
}

export function DailyIntroScreen({ navigation }: ScreenProps<'DailyIntro'>): ReactElement {
  const now = useCurrentDate();
  const { date, test, seed } = getDailyChallenge(now);
  const hue = usePalette().testHues[test];
  const { data: attempt } = useDailyAttempt(date);
  const { data: hasSeenBoard } = useHasSeenBoard(seed);
  const header = (
    <ScreenHeader
      title={`Daily · ${formatDailyDate(date)}`}
      action={
        <IconButton
          icon={Trophy}
          label="Today’s rankings"
          onPress={() => navigation.navigate('Rankings', { test, period: 'daily' })}
        />
      }
    />
  );
  if (attempt === undefined || hasSeenBoard === undefined) {
    return <Screen header={header}>{null}</Screen>;
  }
  const isPractice = attempt.status !== 'none';
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <Button
            label={isPractice ? 'Begin practice' : 'Begin'}
            onPress={() => navigation.navigate('Runner', { request: { kind: 'daily' } })}
          />
          {attempt.status === 'none' && <TutorialButton test={test} nextRequest={{ kind: 'daily' }} />}
          {attempt.status === 'played' && (
            <Button
              label="See today’s result"
              variant="plain"
              onPress={() => navigation.navigate('Result', { runId: attempt.run.id })}
            />
          )}
        </>
      }
    >
      <HeadlineCard
        hue={hue}
        icon={Clock}
        label={`New board in ${formatTimeUntilNextDaily(now)}`}
        {...describeAttempt(attempt, hasSeenBoard)}
      />
      {isPractice && <RecentDailies today={date} />}
      <BoardDemo test={test} />
      <TestSummary test={test} />
      {!isPractice && <RecentDailies today={date} />}
    </ScrollScreen>
  );
}
