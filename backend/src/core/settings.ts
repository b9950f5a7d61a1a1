// Every setting comes from the environment; `.env.example` describes each.
import { resolve } from 'node:path';
import { z } from 'zod';
import { builtFile } from './builtFile';

const count = z.coerce.number().int().positive();

const schema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8000),
    ROLE: z.enum(['all', 'api', 'collector']).default('all'),
    DATA_DIR: z
      .string()
      .default('data')
      .transform(path => resolve(path)),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    ADMIN_TOKEN: z.string().optional(),
    TRUSTED_PROXIES: z.string().default('loopback'),
    MAX_SOCKETS: count.default(20_000),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
    WEB_DIR: z
      .string()
      .default(() => builtFile('web'))
      .transform(path => resolve(path)),
    SOURCES_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
    SOURCES_FILE: z.string().optional(),
    COLLECTOR_USER_AGENT: z.string().default('BankRatesTracker/1.0'),
    CHROMIUM_PATH: z.string().optional(),
  })
  .refine(settings => settings.ROLE === 'all' || settings.DATABASE_URL, {
    path: ['ROLE'],
    message: 'separate roles need DATABASE_URL to name a PostgreSQL database',
  });

export type Settings = z.infer<typeof schema>;

export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new Error(`Bad settings:\n${z.prettifyError(parsed.error)}`);
  }
  return parsed.data;
}
