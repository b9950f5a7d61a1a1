// `npm run stand-in`: the sites alone, for a backend that runs separately.
import { launchOptions, runUntilStopped } from './launch';
import { startStandIn } from './standIn';

async function collectAtBackend(): Promise<void> {
  const { ADMIN_TOKEN, PORT } = process.env;
  if (!ADMIN_TOKEN) {
    throw new Error(
      'The stand-in runs alone. To let it call a backend, start both with the same ADMIN_TOKEN and PORT.',
    );
  }
  const url = `http://127.0.0.1:${Number(PORT || 8000)}/admin/collect`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { authorization: `Bearer ${ADMIN_TOKEN}` },
  }).catch(() => {
    throw new Error(`No backend answers at ${url}.`);
  });
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}.`);
  }
}

await runUntilStopped(async onStop => {
  const standIn = await startStandIn({
    ...launchOptions(),
    collect: collectAtBackend,
  });
  onStop(standIn.stop);
  return `Stand-in: ${standIn.url}`;
});
