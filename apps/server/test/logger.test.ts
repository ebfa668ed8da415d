import { expect, test } from 'vitest';
import { createLogger } from '../src/logger';

test('omits the row values that a PostgreSQL error quotes', () => {
  const lines = [];
  const error = Object.assign(new Error('constraint violated'), { code: '23514', detail: 'Failing row: Harshita' });

  createLogger('error', { write: (line) => lines.push(line) }).error({ err: error }, 'Request failed');

  expect(JSON.parse(lines[0]).err).toEqual({
    name: 'Error',
    message: 'constraint violated',
    code: '23514',
    stack: error.stack,
  });
});
