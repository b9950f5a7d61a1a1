// The operator's report in Prometheus's format, worked out at each scrape.
import { DAY, toSeconds } from '@rates/contract';
import { collectDefaultMetrics, Counter, Gauge, Registry } from 'prom-client';
import {
  operatorReport,
  type OperatorReport,
} from '../services/health/operatorReport';
import type { SourceStatus } from '../services/health/sourceStates';
import { operatorGuard } from './admin/guard';
import type { RouteContext, Router } from './support/context';

type Sample = [value: number, labels?: Record<string, string | number>];

function registryOf(report: OperatorReport, context: RouteContext): Registry {
  const { now, health, sources, rejections, alerts } = report;
  const registry = new Registry();
  const add = (
    Kind: typeof Gauge | typeof Counter,
    name: string,
    help: string,
    samples: Sample[],
  ) => {
    const metric = new Kind({
      name: `rates_${name}`,
      help,
      labelNames: Object.keys(samples[0]?.[1] ?? {}),
      registers: [registry],
    });
    samples.forEach(([value, labels = {}]) => metric.inc(labels, value));
  };
  const bySource = (valueOf: (source: SourceStatus) => number): Sample[] =>
    sources.map(source => [valueOf(source), { source: source.id }]);
  const lastDay = rejections?.filter(({ at }) => now - at < DAY) ?? [];

  add(Gauge, 'database_writable', '1 while the database takes writes.', [
    [Number(health.database === 'ok')],
  ]);
  add(Gauge, 'collector_running', '1 while a collector is known to run.', [
    [Number(health.collector === 'running')],
  ]);
  add(
    Gauge,
    'source_state',
    "1 for each source's present state.",
    sources.map(({ id, state }) => [1, { source: id, state }]),
  );
  add(
    Gauge,
    'source_read_timestamp_seconds',
    'The last good read; 0 for never.',
    bySource(source => toSeconds(source.readAt ?? 0)),
  );
  add(
    Gauge,
    'source_change_timestamp_seconds',
    'The last change of any price; 0 for never.',
    bySource(source => toSeconds(source.changedAt ?? 0)),
  );
  add(
    Gauge,
    'source_quotes',
    'Accepted quotes.',
    bySource(source => source.quotes),
  );
  add(
    Gauge,
    'source_held',
    'Held jumps and waiting first quotes.',
    bySource(source => source.held),
  );
  add(
    Gauge,
    'source_rejections',
    'Distinct readings rejected in the past day.',
    bySource(({ id }) => lastDay.filter(row => row.source_id === id).length),
  );
  add(
    Gauge,
    'alerts',
    'The alert counts on /admin.',
    Object.entries(alerts ?? {}).map(([count, value]) => [value, { count }]),
  );
  add(Gauge, 'open_sockets', 'WebSockets open to this process.', [
    [context.openSockets()],
  ]);
  add(
    Counter,
    'http_responses_total',
    'Replies sent by this process.',
    [...context.requestCounts.byRoute].flatMap(([route, byStatus]) =>
      [...byStatus].map(([status, sent]): Sample => [sent, { route, status }]),
    ),
  );
  return registry;
}

export const metricsRoutes: Router = async (app, context) => {
  const { ADMIN_TOKEN } = context.settings;
  if (!ADMIN_TOKEN) {
    return;
  }
  const processMetrics = new Registry();
  collectDefaultMetrics({ register: processMetrics });

  app.get(
    '/metrics',
    {
      onRequest: operatorGuard(ADMIN_TOKEN),
      schema: { summary: 'Prometheus metrics', security: [{ bearer: [] }] },
    },
    async (_request, reply) => {
      const own = registryOf(await operatorReport(context), context);
      const all = Registry.merge([own, processMetrics]);
      return reply.type(all.contentType).send(await all.metrics());
    },
  );
};
