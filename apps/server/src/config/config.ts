import path from 'node:path';
import { toE164 } from '@ride/contract';
import { z } from 'zod';
import { builtFolder } from './built-folder';
import { SetupError } from './setup-error';

export const SECRET_LENGTH = 32;

const origin = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address', abort: true })
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, 'must have no path')
  .transform((url) => url.origin);
const folder = z.string().transform((text) => path.resolve(text));
const proxyAddress = z
  .union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')],
    'must list addresses or ranges, such as 10.0.0.0/8',
  )
  .refine(
    (range) => !range.endsWith('/0'),
    'must not trust every address, or clients could name any as theirs',
  );
const onOrOff = z.union([z.boolean(), z.stringbool()], 'must be on or off');

/** Each setting is read from the environment variable of the same name: `dataDir` from `DATA_DIR`. */
const settings = z.object({
  port: z.coerce.number('must be a number').int().min(0).max(65_535).default(4000),
  host: z.string().default('127.0.0.1'),
  publicUrl: origin.optional(),
  dataDir: folder.prefault('.data/server'),
  cityDir: folder.prefault(builtFolder('city')),
  appDir: folder.prefault(builtFolder('app')),
  consoleDir: folder.prefault(builtFolder('console')),
  databaseUrl: z.url({ protocol: /^postgres(ql)?$/, error: 'must start with postgres://' }).optional(),
  redisUrl: z.url({ protocol: /^rediss?$/, error: 'must start with redis:// or rediss://' }).optional(),
  authSecret: z.string().min(SECRET_LENGTH, `must have at least ${SECRET_LENGTH} characters`).optional(),
  smtpUrl: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
  mailFrom: z.string().includes('@', 'must be an email address').optional(),
  appId: z
    .string()
    .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/, 'must be the phone app’s id, such as org.example.rides')
    .optional(),
  trustedProxies: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxyAddress))
    .optional(),
  metricsToken: z.string().min(16, 'must have at least 16 characters').optional(),
  paymentGateway: z.string().optional(),
  callNumbers: z
    .string()
    .transform((text) => text.split(',').map((number) => toE164(number, '') ?? ''))
    .refine((numbers) => numbers.every(Boolean), 'must list phone numbers, each with its country code')
    .optional(),
  callHookToken: z.string().min(32, 'must have at least 32 characters').optional(),
  logLevel: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  rateLimits: onOrOff.default(true),
  devOrigin: origin
    .refine((url) => /^http:\/\/(localhost|127\.0\.0\.1)(:|$)/.test(url), 'must be on localhost')
    .optional(),
});

const checkedSettings = settings
  .refine((config) => !config.redisUrl || config.databaseUrl, {
    path: ['databaseUrl'],
    error: 'is needed with REDIS_URL, since servers can’t share SQLite',
  })
  .refine((config) => !config.callNumbers || config.callHookToken, {
    path: ['callHookToken'],
    error: 'is needed with CALL_NUMBERS',
  })
  .refine((config) => !config.smtpUrl || config.mailFrom, {
    path: ['mailFrom'],
    error: 'is needed with SMTP_URL',
  })
  .refine((config) => !config.smtpUrl || config.publicUrl, {
    path: ['publicUrl'],
    error: 'is needed with SMTP_URL, for the links in mail',
  });

export type Config = z.output<typeof settings>;
export type ConfigInput = z.input<typeof settings>;

const variableName = (key: string): string => key.replace(/[A-Z]/g, '_$&').toUpperCase();

/** `given` wins over `environment`. Reports every wrong setting at once, and never its value. */
export function loadConfig(given: ConfigInput, environment: NodeJS.ProcessEnv = {}): Config {
  const values = Object.keys(settings.shape).map((key) => [
    key,
    given[key as keyof ConfigInput] ?? (environment[variableName(key)]?.trim() || undefined),
  ]);
  const result = checkedSettings.safeParse(Object.fromEntries(values));
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `  ${variableName(String(issue.path[0]))}: ${issue.message}`,
  );
  throw new SetupError(['The configuration is wrong:', ...problems].join('\n'));
}

/** Where the database is, for a sentence. `DATABASE_URL` may hold a password, so it is only named. */
export function databasePlace(config: Config): string {
  return config.databaseUrl ? 'at DATABASE_URL' : `in ${config.dataDir}`;
}

/** The address at which people reach a server that listens on `port`. */
export function originOf(config: Config, port: number): string {
  return config.publicUrl ?? `http://localhost:${port}`;
}
