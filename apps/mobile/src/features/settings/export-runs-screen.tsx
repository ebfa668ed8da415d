import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Illustration } from '../../components/illustration';
import { MessageState } from '../../components/message-state';
import { Notice } from '../../components/notice';
import { ScrollScreen } from '../../components/screen';
import { ScreenHeader } from '../../components/screen-header';
import { Text } from '../../components/text';
import type { ExportFormat } from '../../export/export-file';
import { useExportRuns } from '../../export/use-export-runs';
import type { ScreenProps } from '../../navigation/routes';
import { useTotalRunCount } from '../../queries/history';
import { formatCount } from '../../text/numbers';
import { SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import { ExportFormatOption } from './export-format-option';

const EXPORT_FORMATS: ExportFormat[] = ['csv', 'json'];

export function ExportRunsScreen({ navigation }: ScreenProps<'ExportRuns'>): ReactElement {
  const palette = usePalette();
  const { isNarrow } = useScreenMetrics();
  const runCount = useTotalRunCount().data;
  const runExport = useExportRuns();
  const [selectedFormat, setSelectedFormat] = useState<ExportFormat>('csv');
  const header = <ScreenHeader title="Export my runs" />;

  if (runCount === undefined) {
    return <ScrollScreen header={header}>{null}</ScrollScreen>;
  }
  if (runCount === 0) {
    return (
      <ScrollScreen
        header={header}
        footer={<Button label="Choose a test" icon={Play} onPress={() => navigation.popTo('Home')} />}
      >
        <MessageState
          icon={Download}
          title="Nothing to export yet"
          message="Once you have taken a test, you can save every run as a CSV or JSON file."
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          {runExport.isError && (
            <Notice
              icon={CircleAlert}
              title="Couldn’t export your runs"
              message="Free some storage on this phone, then try again."
              isError
            />
          )}
          <Button
            label={runExport.isPending ? 'Preparing the file…' : `Export ${selectedFormat.toUpperCase()}`}
            icon={Share}
            isBusy={runExport.isPending}
            onPress={() => runExport.mutate(selectedFormat)}
          />
        </>
      }
    >
      <View style={styles.summary}>
        {!isNarrow && <Illustration icon={Download} hue={palette.success} />}
        <Text role="heading" variant="heading" isCentered>
          {formatCount(runCount, 'run')} on this phone
        </Text>
        <Text variant="callout" isMuted isCentered>
          The file is made on this phone, and goes only where you send it.
        </Text>
      </View>
      <View role="radiogroup" aria-label="File format" style={styles.options}>
        {EXPORT_FORMATS.map((format) => (
          <ExportFormatOption
            key={format}
            format={format}
            isSelected={format === selectedFormat}
            onSelect={() => setSelectedFormat(format)}
          />
        ))}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.medium,
    padding: SPACING.margin,
  },
  options: { gap: SPACING.gap },
});
