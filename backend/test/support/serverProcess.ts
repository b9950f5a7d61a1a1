// The built `rates` program, run as its users run it.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { builtFile } from '../../src/core/builtFile';

const environment = env => ({ PATH: process.env.PATH, ...env });
// Away from the checkout, where a developer's own `.env` may lie.
const cwd = builtFile('');

export function runRates(args: string[], env = {}) {
  return new Promise(resolve => {
    execFile(
      process.execPath,
      [builtFile('rates.js'), ...args],
      { env: environment(env), cwd },
      (error, stdout, stderr) =>
        resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** `ready` resolves to its address, or to null if it dies before listening. */
export function spawnServer(env, launcher: string[] = []) {
  if (!env.SOURCES_BASE_URL) {
    throw new Error('A test may fetch only from a stand-in.');
  }
  const [command, ...args] = [
    ...launcher,
    process.execPath,
    builtFile('rates.js'),
    'serve',
  ];
  const child = spawn(command, args, {
    env: environment({ PORT: '0', CHROMIUM_PATH: 'off', ...env }),
    cwd,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const logged = [];
  const listening = new Promise(resolve => {
    createInterface(child.stdout).on('line', line => {
      // A kill can cut the last line short.
      const entry = line.endsWith('}') ? JSON.parse(line) : {};
      logged.push(entry);
      const address = entry.msg?.match(/listening at (\S+)/);
      if (address) {
        resolve(address[1]);
      }
    });
  });
  return {
    pid: child.pid,
    logged,
    ready: Promise.race([listening, exited.then(() => null)]),
    async kill(signal = 'SIGKILL') {
      child.kill(signal);
      const [status] = await exited;
      return status;
    },
  };
}
