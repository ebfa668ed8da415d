import { useEffect, useState } from 'react';
import type { Services } from '../services/services';
import { createSession, type Session } from './session';

type SessionState =
  | { status: 'loading' }
  /** The database could not be opened. Its file is unchanged. */
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; session: Session };

/** Opens a session, and a new one after all data has been deleted. */
export function useSessionLoader(services: Services): SessionState {
  const [state, setState] = useState<SessionState>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;

    function reloadSession(): void {
      setState({ status: 'loading' });
      setReloadCount(reloadCount + 1);
    }

    async function loadSession(): Promise<SessionState> {
      try {
        return { status: 'ready', session: await createSession(services, reloadSession) };
      } catch (error) {
        services.errorReporter.reportError(error);
        return { status: 'failed', retry: reloadSession };
      }
    }

    const loading = loadSession();
    void loading.then((loadedState) => isCurrent && setState(loadedState));
    return () => {
      isCurrent = false;
      loading
        .then((loadedState) => (loadedState.status === 'ready' ? loadedState.session.close() : undefined))
        .catch(services.errorReporter.reportError);
    };
  }, [services, reloadCount]);

  return state;
}
