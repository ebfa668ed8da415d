import { FakeServices } from '../../dev/fakes/fake-services';
import { openDatabase } from '../../src/database/open-database';

export async function openEmptyDatabase() {
  const services = new FakeServices();
  return { services, database: await openDatabase(services.databaseFile) };
}
