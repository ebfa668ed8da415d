import { createArray, type Distribution } from '@benchmark/engine';
import { FAKE_CURRENT_TIME } from '../../dev/fakes/fake-device';
import { FakeServices } from '../../dev/fakes/fake-services';

/** Serves a Reaction Time distribution with one player at each of 201 ms, 202 ms and so on. */
export function createServicesWithPlayers(playerCount: number) {
  const services = new FakeServices();
  const buckets = createArray(playerCount, (index) => ({ lo: 201 + index, hi: 201 + index, count: 1 }));
  const distribution: Distribution = { test: 'reaction', buckets, updatedAt: FAKE_CURRENT_TIME };
  services.apiClient.distributions = [distribution];
  return services;
}
