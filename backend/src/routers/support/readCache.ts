// Answers a repeated read straight from memory, before Fastify sees it. The
// first request for an address is validated and built by its route as usual.
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../../core/clock';
import type { Board } from '../../services/rates/board';
import {
  prepareReply,
  sendPrepared,
  type PreparedReply,
} from './preparedReply';
import type { RequestCounts } from './requestCounts';

const MOST_ENTRIES = 4000;
const MOST_BYTES = 12 * 1024 * 1024;

export interface Read {
  /** Names the content, so that addresses which mean the same share a reply. */
  key: string;
  /** For a reply that depends on the time: how often it is built again. */
  renewEvery?: number;
  /** The key names every price in it, so it outlives a reload of the board. */
  isSelfContained?: boolean;
  build(now: number): unknown;
}

interface Entry {
  reply: PreparedReply;
  route: string;
  expiresAt: number;
}

function boundedCache() {
  return new LRUCache<string, Entry>({
    max: MOST_ENTRIES,
    maxSize: MOST_BYTES,
    sizeCalculation: ({ reply }, key) =>
      key.length + reply.plain.body.length + reply.gzipped.body.length,
  });
}

export class ReadCache {
  private readonly byUrl = boundedCache();
  private readonly byKey = boundedCache();
  private generation = 0;

  constructor(
    board: Board,
    private readonly clock: Clock,
    private readonly counts: RequestCounts,
  ) {
    board.on('refresh', () => {
      this.generation++;
      this.byUrl.clear();
    });
  }

  /** False when the request has to go to its route. */
  answerFromMemory(request: IncomingMessage, response: ServerResponse) {
    const entry = request.method === 'GET' && this.byUrl.get(request.url ?? '');
    if (!entry || entry.expiresAt <= this.clock.now()) {
      return false;
    }
    sendPrepared(request, response, entry.reply);
    this.counts.add(entry.route, response.statusCode);
    return true;
  }

  async answer(reply: FastifyReply, read: Read): Promise<void> {
    const { request } = reply;
    const { generation } = this;
    const route = request.routeOptions.url ?? '';
    const key = `${route} ${read.key} ${read.isSelfContained ? '' : generation}`;
    const now = this.clock.now();
    let entry = this.byKey.get(key);
    if (!entry || entry.expiresAt <= now) {
      const period = read.renewEvery;
      entry = {
        reply: prepareReply(await read.build(now)),
        route,
        expiresAt: period ? now - (now % period) + period : Infinity,
      };
      this.byKey.set(key, entry);
    }
    if (generation === this.generation) {
      this.byUrl.set(request.url, entry);
    }
    reply.hijack();
    sendPrepared(request.raw, reply.raw, entry.reply);
  }
}
