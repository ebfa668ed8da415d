import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useServices } from '../services/services-context';
import { getChallengePath } from './linking';

/** Holds the newest link that is not open yet. It is not React state, so a link causes no commit during a run. */
type LinkQueue = StoreApi<{ path: string | null }>;

const LinkQueueContext = createContext<LinkQueue | null>(null);

/** Must outlive the session, which "Delete all my data" replaces: a remount would queue the initial URL again. */
export function LinkQueueProvider({ children }: { children: ReactNode }): ReactElement {
  const { links, errorReporter } = useServices();
  const [queue] = useState<LinkQueue>(() => createStore(() => ({ path: null })));

  useEffect(() => {
    function enqueueUrl(url: string | null): void {
      const path = url === null ? null : getChallengePath(url);
      if (path !== null) {
        queue.setState({ path });
      }
    }
    links.getInitialUrl().then(enqueueUrl, errorReporter.reportError);
    return links.subscribe(enqueueUrl);
  }, [errorReporter, links, queue]);

  return <LinkQueueContext value={queue}>{children}</LinkQueueContext>;
}

export function useLinkQueue(): LinkQueue {
  const queue = use(LinkQueueContext);
  if (queue === null) {
    throw new Error('useLinkQueue requires a LinkQueueProvider ancestor');
  }
  return queue;
}
