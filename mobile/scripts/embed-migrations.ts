/** Embeds drizzle-kit's SQL files in the app. With `--check`, fails if the result is stale. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');
const OUTPUT_PATH = path.join(__dirname, '../src/database/migrations.generated.ts');

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
const source = `// Generated from mobile/migrations by \`npm run generate:migrations\`.

/** The statements at index N take a file from \`user_version\` N to N + 1. */
export const MIGRATIONS: string[][] = ${JSON.stringify(migrations, null, 2)};
`;

if (!process.argv.includes('--check')) writeFileSync(OUTPUT_PATH, source);
else if (readFileSync(OUTPUT_PATH, 'utf8') !== source)
  throw new Error(`${OUTPUT_PATH} is stale; run "npm run generate:migrations".`);
