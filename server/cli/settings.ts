import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';

import * as z from 'zod';

import { codeLengths, fields } from '#contract';

import { SetupError } from '../basics/setupError';

export type Environment = Record<string, string | undefined>;

/** Each setting's description serves its `--help` line and the message when it is wrong. */
type SettingsGroup = z.ZodObject<Record<string, z.ZodType>>;

function wholeNumber(min: number, max: number): z.ZodType<number, string> {
  return z.string().regex(/^\d+$/).transform(Number).pipe(z.number().min(min).max(max));
}

const allowance = wholeNumber(1, 1_000_000_000);
const secret = z.string().regex(/^[!-~]+$/);
const webAddress = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

function isProxyRange(range: string): boolean {
  const [address = '', bits, ...rest] = range.split('/');
  if (['loopback', 'linklocal', 'uniquelocal'].includes(range)) return true;
  const widest = { 4: 32, 6: 128 }[isIP(address)];
  if (widest === undefined || rest.length > 0) return false;
  return bits === undefined || wholeNumber(1, widest).safeParse(bits).success;
}

function isKeyFile(path: string): boolean {
  try {
    return readFileSync(path, 'utf8').includes('"private_key"');
  } catch {
    return false;
  }
}

export const storageSettings = z.object({
  DATA_DIR: z
    .string()
    .optional()
    .describe(
      'the folder for the SQLite file and the photos (data/live, or data/demo for the demo)',
    ),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .optional()
    .describe('a postgres:// address (unset: SQLite in DATA_DIR)'),
  DATABASE_POOL_SIZE: wholeNumber(2, 500)
    .default(10)
    .describe('how many PostgreSQL connections a process opens, from 2 to 500 (10)'),
});

export const serverSettings = z.object({
  PORT: wholeNumber(0, 65_535).default(3000).describe('a port up to 65535, or 0 for any (3000)'),
  WEB_DIR: z.string().optional().describe('the folder of a web build (the one that is installed)'),
  MAP_TILE_URL: webAddress
    .refine((url) => ['{z}', '{x}', '{y}'].every((part) => url.includes(part)))
    .default('https://tile.openstreetmap.org/{z}/{x}/{y}.png')
    .describe("the web map's tile address, with {z}, {x} and {y} (OpenStreetMap's)"),
  MAP_TILE_CREDIT: z
    .string()
    .max(200)
    .default('© OpenStreetMap contributors')
    .describe("the credit that the tiles' provider asks for, as plain text (OpenStreetMap's)"),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .optional()
    .describe('debug, info, warn, error or silent (info, or warn for the demo)'),
});

export const allowanceSettings = z.object({
  REQUESTS_PER_MINUTE_PER_IP: allowance.default(30_000).describe('a number from 1 up (30000)'),
  CODES_PER_HOUR_PER_IP: allowance.default(100).describe('a number from 1 up (100)'),
  CODES_PER_HOUR_TO_NEW_NUMBERS: allowance.default(500).describe('a number from 1 up (500)'),
  SOCKET_CALLS_PER_MINUTE_PER_USER: allowance.default(300).describe('a number from 1 up (300)'),
  UPLOADS_PER_DAY_PER_USER: allowance.default(200).describe('a number from 1 up (200)'),
  ORDERS_PER_DAY_PER_USER: allowance.default(50).describe('a number from 1 up (50)'),
});

export const networkSettings = z.object({
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()])
    .default('127.0.0.1')
    .describe('the IP address or host name to listen on (127.0.0.1)'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((range) => range.trim()))
    .refine((ranges) => ranges.every(isProxyRange))
    .default([])
    .describe('your proxies, with commas: addresses, CIDR ranges, loopback or uniquelocal (none)'),
});

export const providerSettings = z.object({
  OTP_PROVIDER: z
    .string()
    .overwrite((list) => list.replace(/\s/g, ''))
    .pipe(z.enum(['whatsapp', 'twilio', 'whatsapp,twilio', 'twilio,whatsapp', 'console']))
    .describe(
      'how sign-in codes are delivered: whatsapp, twilio, both with a comma, or console for trials',
    ),
});

export const whatsAppSettings = z.object({
  WHATSAPP_ACCESS_TOKEN: secret.describe("a system user's access token"),
  WHATSAPP_PHONE_NUMBER_ID: z
    .string()
    .regex(/^\d+$/)
    .describe("the sender's phone number ID, in digits"),
  WHATSAPP_TEMPLATE: secret.describe('the name of an approved authentication template'),
  WHATSAPP_LANGUAGE_ID: secret
    .default('id')
    .describe("the template's language code for Indonesian (id)"),
  WHATSAPP_LANGUAGE_EN: secret
    .optional()
    .describe("the template's language code for English (unset: Indonesian for everyone)"),
  WHATSAPP_API_URL: webAddress
    .default('https://graph.facebook.com/v25.0')
    .describe(
      "the Graph API's address and version (https://graph.facebook.com/v25.0, which ends on 29 July 2028)",
    ),
});

export const twilioSettings = z.object({
  TWILIO_ACCOUNT_SID: z
    .string()
    .regex(/^AC\w+$/)
    .describe('the account SID, which starts with AC'),
  TWILIO_AUTH_TOKEN: secret.describe("the account's auth token"),
  TWILIO_FROM: z.string().describe('a number, a registered sender name or a Messaging Service SID'),
  TWILIO_API_URL: webAddress
    .default('https://api.twilio.com/2010-04-01')
    .describe("the API's address (https://api.twilio.com/2010-04-01)"),
});

export const reviewSettings = z.object({
  REVIEW_PHONE: fields.phone.describe('an Indonesian mobile number of your own that no staff use'),
  REVIEW_CODE: z
    .string()
    .regex(/^\d+$/)
    .length(codeLengths.sent)
    .describe(`the ${codeLengths.sent} digits that sign it in as a customer, with no message sent`),
});

export const s3Settings = z.object({
  S3_BUCKET_URL: webAddress.describe("a private bucket's address, by host or by path"),
  S3_REGION: secret.default('us-east-1').describe("the bucket's region (us-east-1)"),
  S3_ACCESS_KEY_ID: secret.describe(
    'the ID of a key that can list the bucket, and read, write and delete its objects',
  ),
  S3_SECRET_ACCESS_KEY: secret.describe("that key's secret"),
});

export const fcmSettings = z.object({
  FCM_PROJECT_ID: secret.describe("the Firebase project's ID"),
  FCM_KEY_FILE: z
    .string()
    .refine(isKeyFile)
    .describe("the path of a service account's JSON key file"),
});

/** Reads a group. A blank setting counts as unset, and a wrong one is named but never repeated. */
export function readSettings<Group extends SettingsGroup>(
  group: Group,
  environment: Environment,
): z.output<Group> {
  const given = Object.fromEntries(
    Object.keys(group.shape).map((name) => [name, environment[name]?.trim() || undefined]),
  );
  const result = group.safeParse(given);
  if (result.success) return result.data;

  const names = new Set(result.error.issues.map(({ path }) => String(path[0])));
  const lines = [...names].map((name) => {
    const problem = given[name] === undefined ? 'is not set' : 'is not valid';
    return `${name} ${problem}. It takes ${group.shape[name]?.description}.`;
  });
  throw new SetupError(lines.join('\n'));
}

export function isAnySet(group: SettingsGroup, environment: Environment): boolean {
  return Object.keys(group.shape).some((name) => environment[name]?.trim());
}

export function describeSettings(title: string, ...groups: SettingsGroup[]): string {
  const lines = groups
    .flatMap((group) => Object.entries(group.shape))
    .map(([name, setting]) => `  ${name.padEnd(34)}${setting.description}`);
  return ['', `${title}:`, ...lines].join('\n');
}
