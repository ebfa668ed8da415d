import { render } from '@testing-library/react-native';
import { FakeServices } from '../../dev/fakes/fake-services';
import { seedDatabase } from '../../dev/fakes/seed-database';
import { App } from '../../src/app';
import { flushPromises } from './render';
import type { SessionOptions } from './session';

/** Opens on Home. With `settings: { phase: 'onboarding' }` it opens on First launch. */
export async function renderApp({ services = new FakeServices(), ...seed }: SessionOptions = {}) {
  await seedDatabase(services, seed);
  const view = await render(<App services={services} />);
  await flushPromises();
  return { ...view, services };
}
