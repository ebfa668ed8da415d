import Swords from 'lucide-react-native/icons/swords';
import type { ReactElement } from 'react';
import { ActionRow } from '../../components/action-row';
import { RowGroup } from '../../components/row-group';
import { useRootNavigation } from '../../navigation/routes';
import { useSentChallenges } from '../../queries/challenges';
import { useRefetchOnFocus } from '../../queries/use-refetch-on-focus';
import { formatCount } from '../../text/numbers';

export function ChallengesRow(): ReactElement {
  const navigation = useRootNavigation();
  const { unseenResultCount, refetch } = useSentChallenges();
  useRefetchOnFocus(refetch);
  return (
    <RowGroup>
      <ActionRow
        icon={Swords}
        label="Challenges"
        value={unseenResultCount > 0 ? formatCount(unseenResultCount, 'new result') : undefined}
        onPress={() => navigation.navigate('Challenges')}
      />
    </RowGroup>
  );
}
