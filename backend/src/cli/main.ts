#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { program } from 'commander';
import { messageOf } from '../core/errors';

if (existsSync('.env')) {
  process.loadEnvFile();
}

// `| head` closes the pipe early. The command carries on, to close what it opened.
for (const output of [process.stdout, process.stderr]) {
  output.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') {
      throw error;
    }
  });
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

program
  .command('check')
  .description('poll now, and print what each source gave or why it failed')
  .argument('[id]', 'one bank or gold source; all by default')
  .option('--save <dir>', 'save each response in this folder')
  .option('--json', 'print JSON')
  .action(async (id, options) =>
    (await import('./checkCommand')).checkCommand(id, options),
  );

const URL_OPTION = [
  '--url <url>',
  'the running service, if not HOST and PORT',
] as const;

program
  .command('held')
  .description('list the jumps and first quotes that await confirmation')
  .option(...URL_OPTION)
  .option('--json', 'print JSON')
  .action(async options =>
    (await import('./heldCommands')).heldCommand(options),
  );

program
  .command('accept')
  .description('show a held reading to users')
  .arguments('<source> <code> <buy> <sell>')
  .option(...URL_OPTION)
  .action(async (source, code, buy, sell, options) =>
    (await import('./heldCommands')).acceptCommand(
      source,
      code,
      buy,
      sell,
      options,
    ),
  );

program
  .command('backup')
  .description('copy the SQLite database, in use or not, to a new file')
  .argument('<file>')
  .action(async file =>
    (await import('./storageCommands')).backupCommand(file),
  );

program
  .command('restore')
  .description("replace a stopped service's SQLite database with a backup")
  .argument('<file>')
  .action(async file =>
    (await import('./storageCommands')).restoreCommand(file),
  );

program
  .command('copy-to-postgres')
  .description("copy a stopped service's SQLite database to DATABASE_URL")
  .action(async () =>
    (await import('./storageCommands')).copyToPostgresCommand(),
  );

try {
  await program.parseAsync();
} catch (error) {
  console.error(messageOf(error));
  process.exitCode = 1;
}
