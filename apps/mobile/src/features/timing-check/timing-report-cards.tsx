import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { median } from 'simple-statistics';
import { Card, CardCaption } from '../../components/card';
import { BarChart } from '../../components/charts/bar-chart';
import { HeadlineCard } from '../../components/headline-card';
import { Statistic, StatisticRow } from '../../components/statistic';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import { formatCount, formatInteger } from '../../text/numbers';
import { usePalette } from '../../theme/use-palette';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import type { TimingReport } from './timing-report';

const SHARED_CLOCK_VERDICT = {
  icon: Check,
  title: 'Touches and frames share a clock',
  message: 'A reaction time on this phone is the difference between two readings of that one clock.',
};
const SEPARATE_CLOCKS_VERDICT = {
  icon: TriangleAlert,
  title: 'Touches and frames use different clocks',
  message: 'The tests can’t time a tap correctly on this phone. Restart the phone, then check again.',
};

function DeliveryDelayCard({ delaysMs }: { delaysMs: number[] }): ReactElement {
  const palette = usePalette();
  const bars = delaysMs.map((value, index) => ({ axisLabel: String(index + 1), value, valueLabel: String(value) }));
  return (
    <Card>
      <CardCaption title="Touch delivery delay" detail={`Median ${formatInteger(median(delaysMs))} ms`} />
      <BarChart
        bars={bars}
        hue={palette.testHues.precision}
        summary={`Delay of each tap in ms: ${delaysMs.join(', ')}.`}
      />
      <Text variant="caption" isMuted>
        The time each tap took to reach the app. It isn’t in your scores, which use the moment that the phone registered
        the touch.
      </Text>
    </Card>
  );
}

export function TimingReportCards({ report }: { report: TimingReport }): ReactElement {
  const { refreshRateHz, frameCount, droppedFrameCount, deliveryDelaysMs } = report;
  const palette = usePalette();
  const { isNarrow } = useScreenMetrics();
  const verdict = deliveryDelaysMs === null ? SEPARATE_CLOCKS_VERDICT : SHARED_CLOCK_VERDICT;
  useAnnouncement(`${verdict.title}. ${refreshRateHz} hertz.`);
  return (
    <>
      <Card>
        <StatisticRow>
          <Statistic label="Refresh rate">
            <Text variant={isNarrow ? 'heading' : 'display'}>{refreshRateHz} Hz</Text>
          </Statistic>
          <Statistic label="Dropped frames">
            <Text variant={isNarrow ? 'heading' : 'display'}>{formatInteger(droppedFrameCount)}</Text>
          </Statistic>
        </StatisticRow>
        <Text variant="caption" isMuted>
          Over {formatCount(frameCount, 'frame')} of {(1000 / refreshRateHz).toFixed(1)} ms each.
        </Text>
      </Card>
      <HeadlineCard {...verdict} label="Clock" hue={deliveryDelaysMs === null ? palette.danger : palette.success} />
      {deliveryDelaysMs !== null && <DeliveryDelayCard delaysMs={deliveryDelaysMs} />}
      <Text variant="caption" isMuted isCentered>
        No app can measure the delay of the screen and the touch sensor themselves.
      </Text>
    </>
  );
}
