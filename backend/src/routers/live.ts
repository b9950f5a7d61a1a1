import { HEARTBEAT_EVERY, toSeconds, type BeatMessage } from '@rates/contract';
import { z } from 'zod';
import { Refusal } from '../core/errors';
import { pricesMessage } from '../services/rates/syncMessages';
import { encode, LiveConnection } from './liveConnection';
import type { Router } from './support/context';

export const liveRoutes: Router = async (app, context) => {
  const { board, alerts, clock, settings } = context;
  const connections = new Set<LiveConnection>();
  const beat = (): BeatMessage => ({
    type: 'beat',
    now: toSeconds(clock.now()),
    digest: board.snapshot.digest,
  });

  board.on('change', before => {
    const message = pricesMessage(before, board.snapshot, clock.now());
    const frame = encode(message ?? beat());
    for (const connection of connections) {
      if (connection.wantsPrices) {
        connection.sendFrame(frame);
      }
    }
  });

  const heartbeat = setInterval(() => {
    const frame = encode(beat());
    connections.forEach(connection => connection.pulse(frame));
  }, HEARTBEAT_EVERY).unref();
  app.addHook('onClose', async () => clearInterval(heartbeat));

  app.route({
    method: 'GET',
    url: '/live',
    schema: {
      summary: 'WebSocket: prices as they change, and alerts',
      querystring: z.object({
        prices: z.enum(['0', '1']).default('1').describe('0 for alerts alone.'),
      }),
    },
    onRequest: async () => {
      if (connections.size >= settings.MAX_SOCKETS) {
        const message =
          'This server has no room for another socket. Poll /sync.';
        throw new Refusal(503, 'too_many_sockets', message);
      }
    },
    handler: async () => {
      throw new Refusal(426, 'upgrade_required', '/live is a WebSocket.');
    },
    wsHandler: (socket, request) => {
      const { prices } = request.query as { prices: string };
      const connection = new LiveConnection(socket, prices === '1', alerts);
      connections.add(connection);
      socket.on('close', () => connections.delete(connection));
      connection.send(beat());
    },
  });
};
