import { render, screen } from '@testing-library/react-native';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { seedDatabase } from '../../../dev/fakes/seed-database';
import { App } from '../../../src/app';
import { pressButton } from '../../support/press-button';

/** SQLite's default, in bytes. */
const PAGE_SIZE = 4096;
const CORRUPT_BYTES = new TextEncoder().encode('This is not a SQLite file. '.repeat(200));

async function renderWithCorruptFile() {
  const services = new FakeServices();
  services.databaseFile.bytes = CORRUPT_BYTES;
  await services.tokenStore.write('stored-token');
  await render(<App services={services} />);
  return services;
}

test('erasing a corrupt file leads to First launch', async () => {
  await renderWithCorruptFile();

  await pressButton('Erase and start again');

  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('erasing keeps the token', async () => {
  const services = await renderWithCorruptFile();

  await pressButton('Erase and start again');

  expect(await services.tokenStore.read()).toBe('stored-token');
});

test('a cancelled confirmation keeps the file', async () => {
  const services = await renderWithCorruptFile();
  services.dialogs.isConfirmed = false;

  await pressButton('Erase and start again');

  expect(services.databaseFile.bytes).toEqual(CORRUPT_BYTES);
});

test('shows a toast if the file cannot be deleted', async () => {
  const services = await renderWithCorruptFile();
  services.databaseFile.delete = () => Promise.reject(new Error('disk I/O error'));

  await pressButton('Erase and start again');

  expect(services.toast.titles).toEqual(['Couldn’t erase the runs']);
});

test('offers to erase a file that opens but has a corrupt runs table', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = new FakeServices();
  await seedDatabase(services, {});
  const connection = await services.databaseFile.open();
  const { rows } = await connection.executeSql("select rootpage from sqlite_schema where tbl_name = 'runs'", []);
  await connection.close();
  for (const { rootpage } of rows) {
    services.databaseFile.bytes.fill(0xff, (rootpage - 1) * PAGE_SIZE, rootpage * PAGE_SIZE);
  }

  await render(<App services={services} />);

  expect(await screen.findByRole('button', { name: 'Erase and start again' })).toBeOnTheScreen();
});
