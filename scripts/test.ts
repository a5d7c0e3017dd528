import { spawnSync } from 'node:child_process';
import { findChromium } from './find-chromium';
import { installProgram } from './find-program';
import { findPostgres } from './start-postgres';
import { findSeaweed, installSeaweed } from './start-s3';

function run(command: string): void {
  console.log(`\n> ${command}`);
  const { status } = spawnSync(command, { stdio: 'inherit', shell: true });
  if (status !== 0) process.exit(status ?? 1);
}

if (!findChromium()) installProgram('chromium', '--cask google-chrome');
if (!findChromium()) run('playwright install chromium');
if (!findPostgres()) installProgram('postgresql', 'postgresql@17');
if (!findPostgres() && process.env.CI === 'true') {
  console.error('PostgreSQL could not be installed, and CI may leave no test out.');
  process.exit(1);
}

if (!findSeaweed()) installSeaweed();

run('npm run --silent lint');
run('npm run --silent types');
run('tsx scripts/check-migrations.ts');
run('vitest run');
run('playwright test');
run('tsx scripts/test-phone.ts');
run('tsx scripts/check-native.ts');
run('tsx scripts/check-package.ts');

if (!findPostgres())
  console.warn(
    '\nPostgreSQL could not be installed, so the suites named "on PostgreSQL" were left out. They show as skipped above.',
  );
if (!findSeaweed())
  console.warn(
    '\nSeaweedFS could not be installed with micromamba or conda, so the suite named "on S3" was left out.',
  );
