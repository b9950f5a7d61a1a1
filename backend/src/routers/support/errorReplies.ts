// Every failure leaves as `{error: {code, message}}`.
import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { Refusal } from '../../core/errors';
import type { WriteProbe } from '../../db/writeProbe';

export const errorSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

const MOST_PROBLEMS_NAMED = 5;

function asRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) {
    return error;
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation
      .slice(0, MOST_PROBLEMS_NAMED)
      .map(({ instancePath, message }) => {
        const field = instancePath.slice(1) || error.validationContext;
        return `${field}: ${message}`;
      });
    return new Refusal(400, 'invalid_request', problems.join('; '));
  }
  const status = error.statusCode ?? 500;
  const name = STATUS_CODES[status] ?? 'refused';
  const code = name.toLowerCase().replaceAll(' ', '_');
  return status < 500 ? new Refusal(status, code, error.message) : null;
}

async function explainFault(probeWrites: WriteProbe): Promise<Refusal> {
  return (await probeWrites())
    ? new Refusal(
        503,
        'database_unavailable',
        'The database cannot be written just now, so nothing was saved. Try again shortly.',
      )
    : new Refusal(500, 'internal_error', 'The server failed. See its log.');
}

export function errorReplier(probeWrites: WriteProbe) {
  return async (
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
  ) => {
    let refusal = asRefusal(error);
    if (!refusal) {
      request.log.error({ err: error }, 'request failed');
      refusal = await explainFault(probeWrites);
    }
    const { statusCode, code, message } = refusal;
    return reply.code(statusCode).send({ error: { code, message } });
  };
}
