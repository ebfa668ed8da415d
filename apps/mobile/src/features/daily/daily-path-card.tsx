import { getPathRows } from '@benchmark/engine';
import Copy from 'lucide-react-native/icons/copy';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Card, CardCaption } from '../../components/card';
import type { StoredRun } from '../../database/stored-run';
import { useServices } from '../../services/services-context';
import { SPACING } from '../../theme/tokens';
import { formatDailyShareText } from './daily-text';
import { PathGridRow } from './path-grid-row';

/** The drawn form of the shared grid. Requires that `run.dailyDate` is set. */
export function DailyPathCard({ run }: { run: StoredRun }): ReactElement {
  const { clipboard, toast, errorReporter } = useServices();
  const rows = useMemo(() => getPathRows(run), [run]);

  function copyResult(): void {
    clipboard.writeText(formatDailyShareText(run)).then(
      () => toast.show('Copied'),
      (error: unknown) => {
        errorReporter.reportError(error);
        toast.show('Couldn’t copy');
      },
    );
  }

  return (
    <Card>
      <CardCaption title="Your path" detail="Speed within this run" />
      <View style={styles.rows}>
        {rows.map((row) => (
          <PathGridRow key={row.label} row={row} isDense={run.test === 'filter'} />
        ))}
      </View>
      <Button label="Copy" icon={Copy} variant="secondary" isCompact onPress={copyResult} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.tiny },
  button: { marginTop: SPACING.tiny },
});
