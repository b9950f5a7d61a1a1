#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { program } from 'commander';

if (existsSync('.env')) {
  process.loadEnvFile();
}

program
  .name('rates')
  .description('Collects and serves Egyptian bank rates and gold prices.');

program
  .command('serve')
  .description('collect prices, and serve the API and the browser app')
  .action(async () => (await import('./serveCommand')).serveCommand());

program
  .command('read')
  .description("print a saved page's readings")
  .argument('<file>')
  .option('--source <id>', 'the bank or gold source that the page came from')
  .option('--usd <rate>', 'the approximate dollar rate, which settles units')
  .option('--json', 'print JSON')
  .action(async (file, options) =>
    (await import('./readCommand')).readCommand(file, options),
  );

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
