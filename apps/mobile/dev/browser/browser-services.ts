import { del, get, set } from 'idb-keyval';
import { createHttpApiClient, createHttpIdentityClient } from '../../src/api/http-clients';
import { createRandom } from '../../src/services/create-random';
import type { Lifecycle, Links, Network, Services, TokenStore, Unsubscribe } from '../../src/services/services';
import { FakeDatabaseFile } from '../fakes/fake-database-file';
import { FakeServices } from '../fakes/fake-services';
import { browserDialogs, browserSharing, browserToast } from './overlays';

const DATABASE_KEY = 'database';
const TOKEN_KEY = 'token';

function subscribeToEvents(target: EventTarget, eventNames: string[], listener: (event: Event) => void): Unsubscribe {
  const controller = new AbortController();
  eventNames.forEach((eventName) => target.addEventListener(eventName, listener, { signal: controller.signal }));
  return () => controller.abort();
}

function subscribeToVisibility(state: DocumentVisibilityState, listener: () => void): Unsubscribe {
  return subscribeToEvents(document, ['visibilitychange'], () => document.visibilityState === state && listener());
}

const network: Network = {
  subscribe(listener) {
    listener(navigator.onLine);
    return subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine));
  },
};

const lifecycle: Lifecycle = {
  subscribeToForeground: (listener) => subscribeToVisibility('visible', listener),
  subscribeToInterruptions: (listener) => subscribeToVisibility('hidden', () => listener('background')),
};

/** `?link=URL` is a cold start from a link, and an `open-link` event with the URL as its detail a warm start. */
const links: Links = {
  getInitialUrl: () => Promise.resolve(new URLSearchParams(location.search).get('link')),
  subscribe: (listener) =>
    subscribeToEvents(window, ['open-link'], (event) => event instanceof CustomEvent && listener(String(event.detail))),
};

const tokenStore: TokenStore = {
  read: async () => (await get<string>(TOKEN_KEY)) ?? null,
  write: (token) => set(TOKEN_KEY, token),
  delete: () => del(TOKEN_KEY),
};

/** Talks to the real server at `serverUrl`, and keeps the database and the token in IndexedDB across reloads. */
export async function createBrowserServices(serverUrl: string): Promise<Services> {
  return {
    ...new FakeServices(),
    databaseFile: new FakeDatabaseFile({
      bytes: await get<Uint8Array>(DATABASE_KEY),
      onChange: (bytes) => (bytes === null ? del(DATABASE_KEY) : set(DATABASE_KEY, bytes)),
    }),
    identityClient: createHttpIdentityClient(serverUrl),
    apiClient: createHttpApiClient(serverUrl),
    tokenStore,
    network,
    lifecycle,
    links,
    random: createRandom(crypto),
    clock: { getCurrentDate: () => new Date() },
    toast: browserToast,
    sharing: browserSharing,
    dialogs: browserDialogs,
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: (text) => navigator.clipboard.writeText(text),
    },
    errorReporter: { reportError: (error) => console.error(error) },
  };
}
