import { createLog } from '../core/log';
import { readSettings } from '../core/settings';
import { startService } from '../service';

export async function serveCommand(): Promise<void> {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const starting = startService(settings, { log });
  // Heard from the start, so that a stop during start-up is clean too.
  const stopAsked = new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  const service = await starting;
  await stopAsked;
  await service.stop();
  log.info('stopped');
}
