import { writeFileSync } from 'node:fs';
import { buildServer } from './build-server';
import { buildWeb } from './build-web';

const parts: Record<string, () => Promise<void>> = {
  server: buildServer,
  app: () => buildWeb('apps/mobile', 'dist/web'),
  staff: () => buildWeb('apps/staff', 'dist/web/staff'),
};

// `npm run build -- server staff` builds only those parts.
const named = process.argv.slice(2);
await Promise.all(
  Object.entries(parts).map(([name, build]) => (named.length === 0 || named.includes(name)) && build()),
);
if (named.length === 0) writeFileSync('dist/.built', '');
