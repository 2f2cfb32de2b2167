import type { Services } from '@/services/services';

import type { Database } from './database';

/** What feature logic can use once the database is open. Functions take a `Pick` of it. */
export interface Dependencies extends Services {
  database: Database;
}
