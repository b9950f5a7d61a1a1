// A JSON reply that is serialised, compressed and named once, then sent often.
import { createHash } from 'node:crypto';
import type {
  IncomingMessage,
  OutgoingHttpHeaders,
  ServerResponse,
} from 'node:http';
import { gzipSync } from 'node:zlib';

interface Form {
  headers: OutgoingHttpHeaders;
  body: Buffer;
}

export interface PreparedReply {
  etag: string;
  unchangedHeaders: OutgoingHttpHeaders;
  plain: Form;
  gzipped: Form;
}

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

export function prepareReply(value: unknown): PreparedReply {
  const json = Buffer.from(JSON.stringify(value));
  const hash = createHash('sha1').update(json).digest('base64url');
  const etag = `"${hash.slice(0, 12)}"`;
  const unchangedHeaders = {
    // Weak, since both encodings share it.
    etag: `W/${etag}`,
    'cache-control': 'no-cache',
    vary: 'accept-encoding',
  };
  const form = (body: Buffer, more?: OutgoingHttpHeaders): Form => ({
    body,
    headers: {
      ...unchangedHeaders,
      'content-type': 'application/json; charset=utf-8',
      'content-length': body.length,
      ...more,
    },
  });
  return {
    etag,
    unchangedHeaders,
    plain: form(json),
    // Copied, or each small result would keep zlib's whole 16 KB block alive.
    gzipped: form(Buffer.from(gzipSync(json)), { 'content-encoding': 'gzip' }),
  };
}

export function sendPrepared(
  { headers }: IncomingMessage,
  response: ServerResponse,
  reply: PreparedReply,
): void {
  if (headers['if-none-match']?.includes(reply.etag)) {
    response.writeHead(304, reply.unchangedHeaders).end();
    return;
  }
  const zips = ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '');
  const form = zips ? reply.gzipped : reply.plain;
  response.writeHead(200, form.headers).end(form.body);
}
