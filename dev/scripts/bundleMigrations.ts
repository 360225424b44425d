/** Collects drizzle-kit's SQL files into one JSON array, which Metro bundles without a plugin. */
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrations = readMigrationFiles({ migrationsFolder: 'src/db/migrations' });
const statements = migrations.map(migration => migration.sql.map(statement => statement.trim()));
writeFileSync('src/db/migrations/bundle.json', `${JSON.stringify(statements, null, 2)}\n`);
