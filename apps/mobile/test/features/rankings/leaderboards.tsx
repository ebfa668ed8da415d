import { randomUUID } from 'node:crypto';
import { Button } from 'react-native';
import { FAKE_CURRENT_TIME } from '../../../dev/fakes/fake-device';
import { FakeServices } from '../../../dev/fakes/fake-services';

function FakeRefreshControl({ onRefresh }) {
  return <Button title="Refresh" accessibilityLabel="Pull to refresh" onPress={onRefresh} />;
}

export function createEntry(fields = {}) {
  return {
    runId: randomUUID(),
    test: 'reaction',
    displayName: 'Player0412',
    score: 200,
    verifiedAt: FAKE_CURRENT_TIME,
    rank: 1,
    isOwn: false,
    isRepeatBoard: false,
    ...fields,
  };
}

/** `key` is `test:period`. */
export function createServices(key, entries, ownEntry = null) {
  const services = new FakeServices();
  services.RefreshControl = FakeRefreshControl;
  services.apiClient.leaderboards[key] = { entries, ownEntry, playerCount: entries.length };
  return services;
}
