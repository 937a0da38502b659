/** Turns settings into adapters. */
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { CodeChannel } from '#contract';

import type { ServiceOptions } from '../app/openServices';
import type { ServerOptions } from '../app/server';
import { createLog } from '../basics/log';
import { consoleSender, eitherSender, twilioSender, whatsAppSender } from '../features/accounts';
import { googleFcm, type FcmOptions } from '../features/notifications';
import { diskStore, s3Store } from '../features/uploads';
import type { CodeSender, PhotoStore } from '../services';
import {
  allowanceSettings,
  fcmSettings,
  isAnySet,
  networkSettings,
  providerSettings,
  readSettings,
  reviewSettings,
  s3Settings,
  serverSettings,
  storageSettings,
  twilioSettings,
  whatsAppSettings,
  type Environment,
} from './settings';

// This file and the bundle that it is built into are both two folders below the package.
const installedWebDir = fileURLToPath(new URL('../../dist/web', import.meta.url));

const sendsNothing: CodeSender = { send: () => Promise.resolve() };

/** The demo listens on loopback and contacts no outside service, whatever the environment says. */
export function demoOptions(environment: Environment): ServerOptions {
  return {
    ...serviceOptions(environment, true),
    http: { ...httpOptions(environment), host: '127.0.0.1', trustedProxies: [] },
  };
}

export function serveOptions(environment: Environment): ServerOptions {
  const { HOST, TRUST_PROXY } = readSettings(networkSettings, environment);
  return {
    ...serviceOptions(environment, false),
    http: { ...httpOptions(environment), host: HOST, trustedProxies: TRUST_PROXY },
    codeSender: codeSender(environment),
    reviewSignIn: isAnySet(reviewSettings, environment) ? reviewSignIn(environment) : undefined,
    fcm: isAnySet(fcmSettings, environment) ? fcm(environment) : undefined,
  };
}

/** Enough to work on the data, with nothing that reaches a user. */
export function serviceOptions(environment: Environment, isDemo: boolean): ServiceOptions {
  const storage = readSettings(storageSettings, environment);
  const allowances = readSettings(allowanceSettings, environment);
  const { LOG_LEVEL } = readSettings(serverSettings, environment);
  const paths = dataPaths(environment, isDemo);
  const usesS3 = !isDemo && isAnySet(s3Settings, environment);

  return {
    isDemo,
    clock: Date,
    log: createLog(LOG_LEVEL ?? (isDemo ? 'warn' : 'info')),
    database: storage.DATABASE_URL
      ? { kind: 'postgres', url: storage.DATABASE_URL, poolSize: storage.DATABASE_POOL_SIZE }
      : { kind: 'sqlite', file: paths.database },
    photoStore: usesS3 ? bucket(environment) : diskStore(paths.photos),
    codeSender: sendsNothing,
    allowances: {
      requestsPerMinutePerIp: allowances.REQUESTS_PER_MINUTE_PER_IP,
      codesPerHourPerIp: allowances.CODES_PER_HOUR_PER_IP,
      codesPerHourToNewNumbers: allowances.CODES_PER_HOUR_TO_NEW_NUMBERS,
      socketCallsPerMinutePerUser: allowances.SOCKET_CALLS_PER_MINUTE_PER_USER,
      uploadsPerDayPerUser: allowances.UPLOADS_PER_DAY_PER_USER,
      ordersPerDayPerUser: allowances.ORDERS_PER_DAY_PER_USER,
    },
  };
}

export interface DataPaths {
  database: string;
  photos: string;
}

export function dataPaths(environment: Environment, isDemo: boolean): DataPaths {
  const { DATA_DIR } = readSettings(storageSettings, environment);
  const folder = resolve(DATA_DIR ?? join('data', isDemo ? 'demo' : 'live'));
  return { database: join(folder, 'renovasi.sqlite'), photos: join(folder, 'photos') };
}

function httpOptions(
  environment: Environment,
): Pick<ServerOptions['http'], 'port' | 'webDir' | 'mapTileUrl' | 'mapTileCredit'> {
  const { PORT, WEB_DIR, MAP_TILE_URL, MAP_TILE_CREDIT } = readSettings(
    serverSettings,
    environment,
  );
  return {
    port: PORT,
    webDir: resolve(WEB_DIR ?? installedWebDir),
    mapTileUrl: MAP_TILE_URL,
    mapTileCredit: MAP_TILE_CREDIT,
  };
}

function bucket(environment: Environment): PhotoStore {
  const settings = readSettings(s3Settings, environment);
  return s3Store({
    url: settings.S3_BUCKET_URL,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  });
}

function fcm(environment: Environment): FcmOptions {
  const { FCM_PROJECT_ID, FCM_KEY_FILE } = readSettings(fcmSettings, environment);
  return googleFcm(FCM_PROJECT_ID, FCM_KEY_FILE);
}

function reviewSignIn(environment: Environment): ServerOptions['reviewSignIn'] {
  const { REVIEW_PHONE, REVIEW_CODE } = readSettings(reviewSettings, environment);
  return { phone: REVIEW_PHONE, code: REVIEW_CODE };
}

function codeSender(environment: Environment): CodeSender {
  const bySms = (): [CodeChannel, CodeSender] => ['sms', twilio(environment)];
  const byWhatsApp = (): [CodeChannel, CodeSender] => ['whatsapp', whatsApp(environment)];
  switch (readSettings(providerSettings, environment).OTP_PROVIDER) {
    case 'console':
      return consoleSender;
    case 'whatsapp':
      return whatsApp(environment);
    case 'twilio':
      return twilio(environment);
    case 'whatsapp,twilio':
      return eitherSender(new Map([byWhatsApp(), bySms()]));
    case 'twilio,whatsapp':
      return eitherSender(new Map([bySms(), byWhatsApp()]));
  }
}

function whatsApp(environment: Environment): CodeSender {
  const settings = readSettings(whatsAppSettings, environment);
  const id = settings.WHATSAPP_LANGUAGE_ID;
  return whatsAppSender({
    apiUrl: settings.WHATSAPP_API_URL,
    accessToken: settings.WHATSAPP_ACCESS_TOKEN,
    phoneNumberId: settings.WHATSAPP_PHONE_NUMBER_ID,
    template: settings.WHATSAPP_TEMPLATE,
    templateLanguages: { id, en: settings.WHATSAPP_LANGUAGE_EN ?? id },
  });
}

function twilio(environment: Environment): CodeSender {
  const settings = readSettings(twilioSettings, environment);
  return twilioSender({
    apiUrl: settings.TWILIO_API_URL,
    accountSid: settings.TWILIO_ACCOUNT_SID,
    authToken: settings.TWILIO_AUTH_TOKEN,
    from: settings.TWILIO_FROM,
  });
}
