import path from 'node:path';
import { z } from 'zod';
import { SetupError } from './errors.js';

const PHONE_RETURN_URL = 'sumire://signed-in';

const address = (protocol, example) =>
  z.url({ protocol, error: `must be an address such as ${example}` });
const wholeNumber = (min, max) =>
  z.coerce
    .number({ error: `must be a whole number from ${min} to ${max}` })
    .int()
    .min(min)
    .max(max);
const filePath = z.string().transform((value) => path.resolve(value));
const addressList = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(z.url({ error: 'must be addresses separated by commas' })));

const environment = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/sumire'),
  PUBLIC_URL: address(/^https?$/, 'https://sumire.example'),
  SECRET_KEY: z.string().min(32, 'must be at least 32 random characters'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must hold an e-mail address'),
  STORAGE_DIR: filePath,
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(1, 65535).default(4000),
  WEB_DIR: filePath.optional(),
  EXTRA_RETURN_URLS: addressList.default([]),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  RESTAURANTS_FILE: filePath.optional(),
  DATABASE_POOL_SIZE: wholeNumber(2, 500).default(10),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(600),
  SIGN_INS_PER_HOUR: wholeNumber(1, 1e9).default(120),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});

export function readSettings(env) {
  const given = Object.fromEntries(
    Object.keys(environment.shape).map((name) => [name, env[name]?.trim() || undefined]),
  );
  const { data, error } = environment.safeParse(given);
  if (error) {
    const faults = error.issues.map(
      ({ path: [name], message }) => `${name} ${given[name] ? message : 'is not set'}.`,
    );
    throw new SetupError([...new Set(faults)].join('\n'));
  }

  const publicUrl = new URL(data.PUBLIC_URL).origin;
  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    publicUrl,
    returnUrls: [PHONE_RETURN_URL, `${publicUrl}/signed-in`, ...data.EXTRA_RETURN_URLS],
    secretKey: data.SECRET_KEY,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    storageDir: data.STORAGE_DIR,
    host: data.HOST,
    port: data.PORT,
    webDir: data.WEB_DIR,
    trustedProxies: data.TRUSTED_PROXIES,
    restaurantsFile: data.RESTAURANTS_FILE,
    requestsPerMinute: data.REQUESTS_PER_MINUTE,
    signInsPerHour: data.SIGN_INS_PER_HOUR,
    logLevel: data.LOG_LEVEL,
  };
}
