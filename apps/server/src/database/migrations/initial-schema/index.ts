import type { Migration } from 'kysely/migration';
import { CREATE_LEADERBOARD_FUNCTIONS } from './leaderboard-functions';
import { CREATE_LEADERBOARD_TABLES } from './leaderboard-tables';
import { CREATE_STORE_RUN_FUNCTION } from './store-run-function';
import { CREATE_TABLES } from './tables';

const SCRIPTS = [CREATE_TABLES, CREATE_LEADERBOARD_TABLES, CREATE_LEADERBOARD_FUNCTIONS, CREATE_STORE_RUN_FUNCTION];

export const initialSchema: Migration = {
  async up(database) {
    for (const script of SCRIPTS) {
      await script.execute(database);
    }
  },
};
