#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { program } from 'commander';
import { ApiError } from '../api-error';
import { SetUpError } from '../set-up-error';

if (existsSync('.env')) process.loadEnvFile();

program.name('printshop').description('Runs the shop. Settings come from the environment or a .env file.');

// Each command loads its own code, so none pays for the others at start-up.
program
  .command('demo')
  .description('run a demo shop on local providers')
  .option('--no-catalog', 'leave out the generated products and past orders')
  .action(async (options) => (await import('./demo')).demo(options));

program
  .command('serve')
  .description('run a real shop')
  .action(async () => (await import('./serve')).serve());

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof SetUpError || error instanceof ApiError ? error.message : error);
  process.exit(1);
});
