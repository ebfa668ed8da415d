import { FakeServices } from '../../dev/fakes/fake-services';
import { seedDatabase, type DatabaseSeed } from '../../dev/fakes/seed-database';
import { createSession, type Session } from '../../src/session/session';

export interface SessionOptions extends DatabaseSeed {
  services?: FakeServices;
}

const openSessions: Session[] = [];

afterEach(async () => {
  await Promise.all(openSessions.splice(0).map((session) => session.close()));
});

/** Opens a session on the database as it is, like a launch of the app. It closes after the test. */
export async function launchSession(services: FakeServices, onDeleted = () => {}) {
  const session = await createSession(services, onDeleted);
  openSessions.push(session);
  return session;
}

export async function openSeededSession({ services = new FakeServices(), ...seed }: SessionOptions = {}) {
  await seedDatabase(services, seed);
  return { services, session: await launchSession(services) };
}
