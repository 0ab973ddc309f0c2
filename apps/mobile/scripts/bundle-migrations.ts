import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

// A phone cannot read the SQL files, so the app bundles their statements as JSON.
const migrations = readMigrationFiles({ migrationsFolder: 'src/database/migrations' });
const statementsByMigration = migrations.map(({ sql }) => sql.map((statement) => statement.trim()));
writeFileSync(
  'src/database/migrations.generated.json',
  `${JSON.stringify(statementsByMigration, null, 2)}\n`,
);
