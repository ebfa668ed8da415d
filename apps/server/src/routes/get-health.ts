import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import { ERROR_RESPONSES, type App } from '../http/route';

export function registerGetHealth(app: App, { database }: Context): void {
  const schema = {
    summary: 'Check that the server can reach its database',
    response: { 200: z.object({ status: z.literal('ok') }), ...ERROR_RESPONSES },
  };
  app.get('/health', { schema }, async () => {
    await sql`SELECT 1`.execute(database);
    return { status: 'ok' } as const;
  });
}
