import { createArray, TEST_IDS } from '@benchmark/engine';
import { act } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { FakeServices } from '../../dev/fakes/fake-services';
import { createFakeRun, type SeededRun } from '../../dev/fakes/seed-database';
import type { ExportFormat } from '../../src/export/export-file';
import { useExportRuns } from '../../src/export/use-export-runs';
import { renderSessionHook } from '../support/render';

let services: FakeServices;

beforeEach(() => {
  services = new FakeServices();
});

async function exportRuns(format: ExportFormat, runs: SeededRun[]) {
  const { result } = await renderSessionHook(useExportRuns, { services, runs });
  await act(() => result.current.mutateAsync(format));
  return services.sharing.files[0];
}

async function exportCsvRows(runs: SeededRun[]) {
  const { content } = await exportRuns('csv', runs);
  const { data, errors } = parse<Record<string, string>>(content, { header: true, skipEmptyLines: true });
  expect(errors).toEqual([]);
  return data;
}

test('the CSV has a row for each trial', async () => {
  const rows = await exportCsvRows([createFakeRun(services, { reactionTimesMs: [210, 250, 190, 300, 230] })]);

  expect(rows.map((row) => [row.trial_number, row.response_time_ms, row.score])).toEqual([
    ['1', '210', '230'],
    ['2', '250', '230'],
    ['3', '190', '230'],
    ['4', '300', '230'],
    ['5', '230', '230'],
  ]);
});

test('the CSV holds every test in the same columns', async () => {
  const rows = await exportCsvRows(TEST_IDS.map((test) => createFakeRun(services, { test })));

  expect([...new Set(rows.map((row) => row.test))]).toEqual(TEST_IDS);
});

test('the CSV gives a stop-signal delay for the 20 stop trials of Filter', async () => {
  const rows = await exportCsvRows([createFakeRun(services, { test: 'filter' })]);

  expect(rows.filter((row) => row.stop_signal_delay_ms !== '')).toHaveLength(20);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1,"a"\n2'])('the CSV keeps %j as text', async (rejectReason) => {
  const rows = await exportCsvRows([{ ...createFakeRun(services), status: 'rejected', rejectReason }]);

  expect(rows[0].reject_reason).toBe(`'${rejectReason}`);
});

test('the JSON holds each run with its events, oldest first, across pages', async () => {
  const runs = createArray(60, () => createFakeRun(services));

  const file = await exportRuns('json', runs);

  expect(file).toMatchObject({ name: 'runs.json', mimeType: 'application/json' });
  expect(JSON.parse(file.content)).toMatchObject(runs);
});

test('the JSON is an empty array without runs', async () => {
  const { content } = await exportRuns('json', []);

  expect(JSON.parse(content)).toEqual([]);
});
