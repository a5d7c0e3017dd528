// Fails when the schema has changes that no migration holds.
import { execSync } from 'node:child_process';
import { cpSync, readdirSync, rmSync } from 'node:fs';

const COPY = 'node_modules/.cache/migrations';

rmSync(COPY, { recursive: true, force: true });
cpSync('apps/api/migrations', COPY, { recursive: true });
const said = execSync(
  `drizzle-kit generate --dialect postgresql --casing snake_case --schema "./apps/api/src/db/schema/*.ts" --out ${COPY}`,
);

const isCurrent =
  said.includes('No schema changes') &&
  readdirSync(COPY).length === readdirSync('apps/api/migrations').length;
console.log(
  isCurrent ? 'The migrations match the schema.' : 'The schema has changed. Run `npm run db:generate`.',
);
process.exitCode = isCurrent ? 0 : 1;
