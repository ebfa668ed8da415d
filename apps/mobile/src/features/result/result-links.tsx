import Ruler from 'lucide-react-native/icons/ruler';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { ActionRow } from '../../components/action-row';
import { RowGroup } from '../../components/row-group';
import type { RunSummary } from '../../database/stored-run';
import { useRootNavigation } from '../../navigation/routes';
import { useIsTodaysDaily } from '../daily/use-is-todays-daily';

export function ResultLinks({ run }: { run: RunSummary }): ReactElement {
  const navigation = useRootNavigation();
  const isTodaysDaily = useIsTodaysDaily(run);
  const { test } = run;
  return (
    <RowGroup>
      <ActionRow
        icon={Trophy}
        label={isTodaysDaily ? 'Today’s rankings' : 'Rankings'}
        onPress={() => navigation.navigate('Rankings', { test, period: isTodaysDaily ? 'daily' : 'all-time' })}
      />
      <ActionRow icon={Ruler} label="How scores are measured" onPress={() => navigation.navigate('Measurement')} />
    </RowGroup>
  );
}
