import { unparse } from 'papaparse';
import { listRunsWithEvents } from '../database/runs';
import type { Database } from '../database/schema';
import type { StoredRun } from '../database/stored-run';
import type { ExportedFile } from '../services/services';
import { createTrialRows, CSV_COLUMNS } from './trial-rows';

export type ExportFormat = 'csv' | 'json';

const CSV_LINE_BREAK = '\r\n';

/** The default pattern of Papa Parse does not match a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Reads one page at a time, so that only the serialised text of all runs is in memory at once. Oldest first. */
async function serializeRuns(database: Database, serializeRun: (run: StoredRun) => string): Promise<string[]> {
  const texts: string[] = [];
  let cursor: number | null = 0;
  while (cursor !== null) {
    const page = await listRunsWithEvents(database, cursor);
    texts.push(...page.runs.map(serializeRun));
    cursor = page.nextCursor;
  }
  return texts;
}

/** `escapeFormulae` prefixes an apostrophe to text that a spreadsheet would evaluate. */
function serializeCsvRows(run: StoredRun): string {
  return unparse(createTrialRows(run), { columns: [...CSV_COLUMNS], header: false, escapeFormulae: FORMULA_PATTERN });
}

export async function createExportFile(database: Database, format: ExportFormat): Promise<ExportedFile> {
  if (format === 'json') {
    const runTexts = await serializeRuns(database, (run) => JSON.stringify(run));
    return { name: 'runs.json', mimeType: 'application/json', content: `[${runTexts.join(',\n')}]\n` };
  }
  const lines = [CSV_COLUMNS.join(','), ...(await serializeRuns(database, serializeCsvRows))];
  return { name: 'runs.csv', mimeType: 'text/csv', content: lines.join(CSV_LINE_BREAK) + CSV_LINE_BREAK };
}
