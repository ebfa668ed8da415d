import { DISCLAIMER } from '@benchmark/contracts';
import { usePreventRemove } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionRow } from '../../components/action-row';
import { Notice } from '../../components/notice';
import { RowGroup } from '../../components/row-group';
import { ScrollScreen } from '../../components/screen';
import { ScreenHeader } from '../../components/screen-header';
import { Text } from '../../components/text';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services-context';
import { useDeleteAllData } from '../../session/use-delete-all-data';
import { useSettings } from '../../session/use-settings';
import { SPACING } from '../../theme/tokens';
import { DeletionScreen } from './deletion-screen';
import { DELETE_ALL_CONFIRMATION, DELETION_FAILURE_TITLES } from './deletion-texts';
import { Preferences } from './preferences';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { dialogs, toast } = useServices();
  const { refreshRateHz } = useSettings();
  const { deleteAllData, isDeleting, failure } = useDeleteAllData();
  usePreventRemove(isDeleting, () => toast.show('Deleting your data…'));

  async function confirmDeletion(): Promise<void> {
    if (await dialogs.confirm(DELETE_ALL_CONFIRMATION)) {
      deleteAllData();
    }
  }

  if (isDeleting) {
    return <DeletionScreen />;
  }
  return (
    <ScrollScreen
      header={<ScreenHeader title="Settings" />}
      footer={
        failure !== null && (
          <Notice
            icon={CircleAlert}
            title={DELETION_FAILURE_TITLES[failure]}
            message="Nothing on this phone was deleted."
            isError
            action={{ label: 'Retry', onPress: () => void confirmDeletion() }}
          />
        )
      }
    >
      <Preferences />
      <RowGroup>
        <ActionRow
          icon={Activity}
          label="Timing check"
          value={refreshRateHz === null ? undefined : `${refreshRateHz} Hz`}
          onPress={() => navigation.navigate('TimingCheck')}
        />
        <ActionRow icon={Ruler} label="How scores are measured" onPress={() => navigation.navigate('Measurement')} />
        <ActionRow icon={Download} label="Export my runs" onPress={() => navigation.navigate('ExportRuns')} />
      </RowGroup>
      <RowGroup>
        <ActionRow icon={Trash} label="Delete all my data" isDestructive onPress={() => void confirmDeletion()} />
      </RowGroup>
      <Text variant="caption" isMuted style={styles.disclaimer}>
        {DISCLAIMER}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  disclaimer: { padding: SPACING.tiny },
});
