// The browser preview's entry point. Its query parameters:
//   server=URL     the server's address, instead of the dev server's
//   scenario=NAME  one screen state on fake services, with `longest` for the longest names and scores
//   scenarios      the list of scenarios, as JSON
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { App } from '../src/app';
import { createBrowserServices } from './browser/browser-services';
import { browserDialogs, browserSharing, browserToast } from './browser/overlays';
import { SCENARIOS } from './scenarios';
import { createScenarioApp } from './scenarios/create-scenario-app';

const DEV_SERVER_PORT = 3000;

async function createPreviewElement(parameters: URLSearchParams): Promise<ReactElement> {
  if (parameters.has('scenarios')) {
    return <pre>{JSON.stringify(SCENARIOS, null, 2)}</pre>;
  }
  const scenarioName = parameters.get('scenario');
  if (scenarioName === null) {
    const serverUrl = parameters.get('server') ?? `http://${location.hostname}:${DEV_SERVER_PORT}`;
    return <App services={await createBrowserServices(serverUrl)} />;
  }
  const scenario = SCENARIOS.find(({ name }) => name === scenarioName);
  if (scenario === undefined) {
    throw new Error(`scenario must be one of the names at /?scenarios, received ${scenarioName}`);
  }
  return createScenarioApp(scenario, parameters.has('longest'), {
    dialogs: browserDialogs,
    sharing: browserSharing,
    toast: browserToast,
  });
}

const previewElement = createPreviewElement(new URLSearchParams(location.search));

function Preview(): ReactElement {
  return use(previewElement);
}

registerRootComponent(() => (
  <Suspense>
    <Preview />
  </Suspense>
));
