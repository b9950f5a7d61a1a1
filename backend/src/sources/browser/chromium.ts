// One Chromium process, with no network of its own. It is started here rather
// than by Playwright, which cannot kill a browser that hangs while starting.
import { spawn } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable, Writable } from 'node:stream';
import type { ConnectOverCDPTransport } from 'playwright-core';
import which from 'which';

export interface Chromium {
  transport: ConnectOverCDPTransport;
  /** Resolves when the process ends, with the last thing that it said. */
  ended: Promise<string>;
  /** Kills it and its children, and removes their files. */
  kill(): Promise<void>;
}

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const LAST_WORDS = 400;

export function findChromium(setting: string | undefined): string | null {
  const names = setting === 'off' ? [] : setting ? [setting] : USUAL_NAMES;
  return (
    names.map(name => which.sync(name, { nothrow: true })).find(Boolean) ?? null
  );
}

export function chromiumFlags(isRoot: boolean): string[] {
  return [
    '--headless',
    '--remote-debugging-pipe',
    '--no-startup-window',
    '--no-first-run',
    '--disable-gpu',
    '--disable-dev-shm-usage',
    '--disable-extensions',
    '--password-store=basic',
    '--use-mock-keychain',
    // No name or address resolves, so what is not relayed goes nowhere.
    '--host-resolver-rules=MAP * ~NOTFOUND',
    '--no-proxy-server',
    '--webrtc-ip-handling-policy=disable_non_proxied_udp',
    '--disable-background-networking',
    '--disable-component-update',
    // Chromium refuses to start as root with its sandbox on.
    ...(isRoot ? ['--no-sandbox'] : []),
  ];
}

/** DevTools messages are JSON, each ended by a NUL. */
function pipeTransport(input: Writable, output: Readable) {
  const transport: ConnectOverCDPTransport = {
    send: message => void input.write(`${JSON.stringify(message)}\0`),
    close: () => void input.end(),
  };
  let unfinished = '';
  output.setEncoding('utf8').on('data', (chunk: string) => {
    const messages = chunk.split('\0');
    messages[0] = unfinished + messages[0];
    unfinished = messages.pop() ?? '';
    for (const message of messages) {
      // Playwright expects each message in a turn of its own.
      setImmediate(() => transport.onmessage?.(JSON.parse(message)));
    }
  });
  output.on('close', () => transport.onclose?.());
  // A broken pipe means that the process has ended, which `ended` reports.
  input.on('error', () => {});
  output.on('error', () => {});
  return transport;
}

export function startChromium(path: string): Chromium {
  const folder = mkdtempSync(join(tmpdir(), 'rates-chromium-'));
  const flags = chromiumFlags(process.getuid?.() === 0);
  const child = spawn(path, [...flags, `--user-data-dir=${folder}/profile`], {
    // A process group of its own, so that one signal reaches its children.
    detached: true,
    stdio: ['ignore', 'ignore', 'pipe', 'pipe', 'pipe'],
    // It runs other people's scripts, so it is given none of our secrets.
    env: { PATH: process.env.PATH, HOME: folder, TMPDIR: folder },
  });
  let said = '';
  child.stderr?.on('data', chunk => (said = (said + chunk).slice(-LAST_WORDS)));
  const ended = new Promise<string>(resolve => {
    child.on('error', error => resolve(error.message));
    child.on('exit', () => setImmediate(() => resolve(said.trim())));
  });
  return {
    transport: pipeTransport(
      child.stdio[3] as Writable,
      child.stdio[4] as Readable,
    ),
    ended,
    async kill() {
      try {
        process.kill(-Number(child.pid), 'SIGKILL');
      } catch {
        // It never started, or the whole group has ended.
      }
      await ended;
      child.stdio.forEach(stream => stream?.destroy());
      await rm(folder, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
