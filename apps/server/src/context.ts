import type { Config } from './config';
import type { Database } from './database/connection';
import type { Guards } from './http/guards';

export type Clock = () => Date;

/** The dependencies of every route. */
export interface Context {
  config: Config;
  database: Database;
  getNow: Clock;
  guards: Guards;
}
