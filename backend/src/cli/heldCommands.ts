// `rates held` and `rates accept`. They go through the running server, whose
// board and open sockets must hear of the change.
import { SECOND } from '@rates/contract';
import { readSettings } from '../core/settings';
import { whyHeld, type HeldReading } from '../services/health/heldReadings';

interface ServerOption {
  url?: string;
}

const TIMEOUT = 15 * SECOND;
const EVERY_ADDRESS = ['0.0.0.0', '::'];

function localUrl(host: string, port: number): string {
  const name = EVERY_ADDRESS.includes(host) ? '127.0.0.1' : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}

async function callAdmin(
  route: string,
  { url }: ServerOption,
  body?: object,
): Promise<unknown> {
  const { ADMIN_TOKEN, HOST, PORT } = readSettings(process.env);
  if (!ADMIN_TOKEN) {
    throw new Error("Set ADMIN_TOKEN to the running server's token.");
  }
  const server = url ?? localUrl(HOST, PORT);
  const response = await fetch(`${server.replace(/\/$/, '')}/admin/${route}`, {
    method: body ? 'POST' : 'GET',
    headers: {
      authorization: `Bearer ${ADMIN_TOKEN}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT),
  }).catch(() => {
    throw new Error(`No server answers at ${server}. Start it, or give --url.`);
  });
  if (response.ok) {
    return response.json();
  }
  const { error } = (await response.json().catch(() => ({}))) as {
    error?: { code: string; message: string };
  };
  const causes: Record<string, string> = {
    not_found: `${server} has no admin routes: it runs without ADMIN_TOKEN.`,
    unauthorized: `${server} has a different ADMIN_TOKEN.`,
  };
  throw new Error(
    error
      ? (causes[error.code] ?? error.message)
      : `${server} answered ${response.status}.`,
  );
}

export async function heldCommand(
  options: ServerOption & { json?: boolean },
): Promise<void> {
  const held = (await callAdmin('held', options)) as HeldReading[];
  if (options.json) {
    console.log(JSON.stringify(held));
    return;
  }
  const server = options.url ? ` --url ${options.url}` : '';
  const entries = held.map(reading => {
    const { sourceId, code, buy, sell, fetchedAt } = reading;
    return `${sourceId} ${code} ${buy} / ${sell} at ${fetchedAt}: ${whyHeld(reading)}
  rates accept ${sourceId} ${code} ${buy} ${sell}${server}`;
  });
  console.log(entries.join('\n') || 'Nothing is held.');
}

export async function acceptCommand(
  sourceId: string,
  code: string,
  buy: string,
  sell: string,
  options: ServerOption,
): Promise<void> {
  await callAdmin('accept', options, { sourceId, code, buy, sell });
  console.log(`Accepted ${code} at ${buy} / ${sell} from ${sourceId}.`);
}
