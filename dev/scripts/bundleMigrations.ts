// Collects the SQL files of drizzle-kit into one JSON file, which Metro, Jest and Node all import.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsDirectory = 'src/database/migrations';
const scripts = readMigrationFiles({ migrationsFolder: migrationsDirectory }).map((migration) =>
  migration.sql.join(''),
);
writeFileSync(`${migrationsDirectory}/scripts.json`, `${JSON.stringify(scripts, null, 2)}\n`);
