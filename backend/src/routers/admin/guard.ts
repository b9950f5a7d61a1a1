// Who may use the operator's routes.
import { createHash, timingSafeEqual } from 'node:crypto';
import type { FastifyRequest, onRequestAsyncHookHandler } from 'fastify';
import { Refusal } from '../../core/errors';

function digestOf(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** A bearer token, or the password that a browser asks for, under any name. */
function offeredToken(authorization = ''): string {
  const [, scheme = '', value = ''] = /^(\w+) +(.+)$/.exec(authorization) ?? [];
  if (scheme.toLowerCase() === 'basic') {
    const pair = Buffer.from(value, 'base64').toString();
    return pair.slice(pair.indexOf(':') + 1);
  }
  return scheme.toLowerCase() === 'bearer' ? value : '';
}

/**
 * A browser attaches the saved password to any site's form. It also says where
 * the form was; a script sends neither header.
 */
function comesFromAnotherSite({ headers }: FastifyRequest): boolean {
  const { origin, host, 'sec-fetch-site': site } = headers;
  if (site) {
    return site !== 'same-origin';
  }
  return origin !== undefined && URL.parse(origin)?.host !== host;
}

export function operatorGuard(token: string): onRequestAsyncHookHandler {
  // Digests have one length, so the comparison gives away nothing at all.
  const expected = digestOf(token);
  return async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const offered = digestOf(offeredToken(request.headers.authorization));
    if (!timingSafeEqual(offered, expected)) {
      reply.header('www-authenticate', 'Basic realm="rates", charset="UTF-8"');
      const message =
        'Send ADMIN_TOKEN as a bearer token, or as the password under any name.';
      throw new Refusal(401, 'unauthorized', message);
    }
    if (request.method === 'POST' && comesFromAnotherSite(request)) {
      const message = 'This form was sent from another site. Use /admin.';
      throw new Refusal(403, 'cross_site', message);
    }
  };
}
