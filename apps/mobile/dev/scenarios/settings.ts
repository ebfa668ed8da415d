import { TEST_IDS } from '@benchmark/engine';
import { ApiError, NetworkError } from '../../src/api/errors';
import { DELETE_ALL_CONFIRMATION } from '../../src/features/settings/deletion-texts';
import type { DatabaseFile } from '../../src/services/services';
import { createSampleRun, KEYBOARD_HEIGHT } from './sample-data';
import type { Scenario, ScenarioContext, ScenarioSetup } from './scenario';

const NAME_FIELD_LABEL = 'Display name (optional)';
const EVENT_READ_PATTERN = /^select .*events/i;

function openSettings(): ScenarioSetup {
  return { settings: { refreshRateHz: 120 }, routes: [{ name: 'Settings' }] };
}

function openDisplayName(): ScenarioSetup {
  return { routes: [{ name: 'DisplayName' }] };
}

function openMeasurement(): ScenarioSetup {
  return { routes: [{ name: 'Measurement' }] };
}

function openExport(context: ScenarioContext): ScenarioSetup {
  return { runs: TEST_IDS.map((test) => createSampleRun(context, test)), routes: [{ name: 'ExportRuns' }] };
}

/** Makes each statement that reads events hang, so that an export stays in progress. */
function suspendEventReads(databaseFile: DatabaseFile): void {
  const openConnection = databaseFile.open.bind(databaseFile);
  databaseFile.open = async () => {
    const { executeSql, close } = await openConnection();
    return {
      executeSql: (sql, parameters) =>
        EVENT_READ_PATTERN.test(sql) ? new Promise(() => undefined) : executeSql(sql, parameters),
      close,
    };
  };
}

function createDeletionScenario(
  name: string,
  method: 'deleteData' | 'deleteIdentity',
  failure: Error | 'hang',
): Scenario {
  return {
    name,
    prepare({ services }) {
      services.identityClient.failures[method] = failure;
      return openSettings();
    },
    actions: [{ press: 'Delete all my data' }, { confirm: DELETE_ALL_CONFIRMATION.confirmLabel }],
  };
}

export const SETTINGS_SCENARIOS: Scenario[] = [
  { name: 'settings-default', prepare: openSettings },
  { name: 'settings-name-editing', prepare: openDisplayName, keyboardHeight: KEYBOARD_HEIGHT },
  {
    name: 'settings-name-error',
    prepare: openDisplayName,
    actions: [{ fill: NAME_FIELD_LABEL, text: 'tap@home!' }, { press: 'Save' }],
    keyboardHeight: KEYBOARD_HEIGHT,
  },
  {
    name: 'settings-name-refused',
    prepare({ services }) {
      const message = 'That name isn’t allowed. Please choose another.';
      services.identityClient.failures.updateDisplayName = new ApiError(400, { code: 'invalid_display_name', message });
      return openSettings();
    },
  },
  createDeletionScenario('settings-deleting', 'deleteData', 'hang'),
  createDeletionScenario('settings-deletion-failed', 'deleteData', new NetworkError('The server is unreachable')),
  createDeletionScenario(
    'settings-deletion-incomplete',
    'deleteIdentity',
    new NetworkError('The server is unreachable'),
  ),
  { name: 'settings-measurement', prepare: openMeasurement },
  { name: 'settings-measurement-filter', prepare: openMeasurement, actions: [{ press: 'Filter' }] },
  { name: 'settings-measurement-latency', prepare: openMeasurement, actions: [{ scrollTo: 'Run the timing check' }] },
  { name: 'settings-export', prepare: openExport },
  { name: 'settings-export-empty', prepare: () => ({ routes: [{ name: 'ExportRuns' }] }) },
  {
    name: 'settings-export-busy',
    prepare(context) {
      suspendEventReads(context.services.databaseFile);
      return openExport(context);
    },
    actions: [{ press: 'Export CSV' }],
  },
  {
    name: 'settings-export-failed',
    prepare(context) {
      context.services.databaseFile.failingSqlPattern = EVENT_READ_PATTERN;
      return openExport(context);
    },
    actions: [{ press: 'Export CSV' }],
  },
];
