// `npm run demo`: the real service, fed over HTTP by the stand-in.
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLog } from '../../backend/src/core/log';
import { readSettings } from '../../backend/src/core/settings';
import { startService } from '../../backend/src/service';
import { launchOptions, runUntilStopped, type OnStop } from './launch';
import { seedHistory } from './seedHistory';
import { startStandIn } from './standIn';

function dataFolder(onStop: OnStop): string {
  const given = process.env.DATA_DIR;
  if (given) {
    mkdirSync(given, { recursive: true, mode: 0o700 });
    return given;
  }
  const folder = mkdtempSync(join(tmpdir(), 'rates-demo-'));
  onStop(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

await runUntilStopped(async onStop => {
  const options = launchOptions();
  const folder = dataFolder(onStop);
  let collect = (): Promise<void> =>
    Promise.reject(new Error('The demo is still starting.'));
  const standIn = await startStandIn({
    ...options,
    collect: () => collect(),
    stateFile: join(folder, 'stand-in.json'),
  });
  onStop(standIn.stop);

  const settings = readSettings({
    ...process.env,
    HOST: '127.0.0.1',
    ROLE: 'all',
    DATA_DIR: folder,
    DATABASE_URL: undefined,
    SOURCES_FILE: undefined,
    SOURCES_BASE_URL: standIn.url,
  });
  const log = createLog(settings.LOG_LEVEL);
  const { scenario } = standIn;
  if (!options.empty) {
    await seedHistory(settings, log, scenario.state.startedAt);
  }

  const service = await startService(settings, { clock: scenario, log });
  onStop(() => service.stop());
  collect = () => service.collectNow();
  await service.backend.collector.firstRound;
  return `App: ${service.url}\nStand-in: ${standIn.url}`;
});
