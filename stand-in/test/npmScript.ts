import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';

/** Runs a script as its users do, until it has printed the stand-in's address. */
export async function startScript(script, flags, env) {
  // `--ignore-scripts` leaves out the builds, which `npm test` has made.
  const command = ['run', '-s', '--ignore-scripts', script, '--', ...flags];
  const npm = spawn('npm', command, {
    env: { ...process.env, STAND_IN_PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(npm, 'close');
  const stop = async () => {
    npm.kill('SIGTERM');
    return (await closed)[0];
  };
  onTestFinished(stop);

  let output = '';
  npm.stdout.on('data', text => (output += text));
  const address = name => output.match(`(?:^|\n)${name}: (.+)\n`)?.[1];
  await expect
    .poll(() => address('Stand-in'), { timeout: 50_000 })
    .toBeTruthy();
  return { app: address('App'), standIn: address('Stand-in'), stop };
}
