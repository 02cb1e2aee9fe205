import path from 'node:path';
import { z } from 'zod';

const optional = z.string().optional();
const address = (protocol, example) => z.url({ protocol, error: `must be an address like ${example}` });
const wholeNumber = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

const PROXY = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
// Trusting every address would let any client name its own.
const isProxyList = (list) =>
  list.split(',').every((one) => PROXY.safeParse(one.trim()).success && !/\/0$/.test(one.trim()));
const isOrigin = (url) =>
  !URL.canParse(url) || new URL(url.replace(/\/+$/, '')).href === `${new URL(url).origin}/`;

const variables = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(3000),
  PUBLIC_URL: address(/^https?$/, 'https://book.example.com')
    .refine(isOrigin, 'must be a host alone, with no path: the server adds /app/ itself')
    .optional(),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user@host/database').optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: optional,
  SMS_MODULE: optional,
  PAYMENT_MODULE: optional,
  PUSH_MODULE: optional,
  GOOGLE_MAPS_API_KEY: optional,
  REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(1200),
  TRUST_PROXY: z
    .string()
    .refine(isProxyList, 'must list the addresses of your proxies, like 127.0.0.1 or 10.0.0.0/8,192.168.1.5')
    .optional(),
});

/** A fault that the operator can fix. It is shown as a sentence, with no stack. */
export class SetupError extends Error {}

const PRIVATE_HOST =
  /^(localhost|.+\.(localhost|local)|\[::1\]|(0|10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+)$/;

export function readSettings(env) {
  const given = Object.fromEntries(
    Object.entries(env)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value),
  );
  const { data, error } = variables.safeParse(given);
  if (error)
    throw new SetupError(error.issues.map((issue) => `${issue.path[0]} ${issue.message}.`).join('\n'));
  return {
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
    isPublic: Boolean(data.PUBLIC_URL) && !PRIVATE_HOST.test(new URL(data.PUBLIC_URL).hostname),
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    smsModule: data.SMS_MODULE,
    paymentModule: data.PAYMENT_MODULE,
    pushModule: data.PUSH_MODULE,
    googleMapsApiKey: data.GOOGLE_MAPS_API_KEY,
    requestsPerMinute: data.REQUESTS_PER_MINUTE,
    trustProxy: data.TRUST_PROXY,
  };
}
