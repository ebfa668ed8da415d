import type { TestId } from '@benchmark/engine';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { useRootNavigation, type RunRequest } from '../../navigation/routes';

/** `nextRequest` is the run that follows the tutorial; a free run of `test` if absent. */
export function TutorialButton({ test, nextRequest }: { test: TestId; nextRequest?: RunRequest }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Button
      label="Try it first, unscored"
      variant="plain"
      onPress={() => navigation.navigate('Runner', { request: { kind: 'tutorial', test, nextRequest } })}
    />
  );
}
