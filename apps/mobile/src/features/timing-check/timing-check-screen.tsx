import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/button';
import { ScrollScreen } from '../../components/screen';
import { ScreenHeader } from '../../components/screen-header';
import { Text } from '../../components/text';
import { useUpdateSettings } from '../../session/use-settings';
import { TapPad } from './tap-pad';
import { createTimingReport, type TapSample, type TimingReport } from './timing-report';
import { TimingReportCards } from './timing-report-cards';

const HEADER = <ScreenHeader title="Timing check" />;

export function TimingReportScreen({ report, onRepeat }: { report: TimingReport; onRepeat: () => void }): ReactElement {
  return (
    <ScrollScreen header={HEADER} footer={<Button label="Check again" icon={RotateCcw} onPress={onRepeat} />}>
      <TimingReportCards report={report} />
    </ScrollScreen>
  );
}

export function TimingCheckScreen(): ReactElement {
  const [report, setReport] = useState<TimingReport | null>(null);
  const { mutate: updateSettings } = useUpdateSettings();

  function handleSamples(samples: TapSample[]): void {
    const timingReport = createTimingReport(samples);
    setReport(timingReport);
    updateSettings({ refreshRateHz: timingReport.refreshRateHz });
  }

  if (report !== null) {
    return <TimingReportScreen report={report} onRepeat={() => setReport(null)} />;
  }
  return (
    <ScrollScreen header={HEADER}>
      <Text variant="callout" isMuted>
        Measures this phone’s refresh rate, dropped frames and touch delivery delay, and checks that touches and frames
        share a clock.
      </Text>
      <TapPad onComplete={handleSamples} />
    </ScrollScreen>
  );
}
