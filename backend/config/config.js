import path from 'node:path';
import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import Joi from 'joi';
import { parse as parseDatabaseUrl } from 'pg-connection-string';
import { SetupError } from '../utils/setupError.js';

export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Only production's entries call this, so that the file cannot point dev or a test at real data. */
export function loadEnvFile() {
  dotenv.config({ path: path.resolve(PROJECT_ROOT, process.env.ENV_FILE || '.env'), quiet: true });
}

const count = Joi.number().integer().min(1);

/** Reads the named settings, and reports every wrong one at once. A blank setting is an unset one. */
export function readSettings(schema, env = process.env) {
  const given = Object.keys(schema).map((name) => [name, env[name]?.trim() || undefined]);
  const { value, error } = Joi.object(schema).validate(Object.fromEntries(given), {
    abortEarly: false,
    errors: { wrap: { label: false } },
  });
  if (!error) return value;
  const faults = error.details.map((detail) => `  ${detail.message}`).join('\n');
  throw new SetupError(`Fix these settings (see docs/deployment.md):\n${faults}`);
}

const splitList = (text) => text?.split(/[\s,]+/).filter(Boolean) ?? [];

const listOf = (item, example) =>
  Joi.string().custom((text, helpers) =>
    splitList(text).some((entry) => item.validate(entry).error)
      ? helpers.message(`{#label} must be a list such as ${example}`)
      : text,
  );

export function readDatabaseUrl(env = process.env) {
  const DATABASE_URL = Joi.string()
    .pattern(/^postgres(ql)?:\/\//)
    .custom((url) => parseDatabaseUrl(url) && url)
    .required()
    .messages({
      '*': '{#label} must look like postgresql://user:password@host:5432/tyari, with any #, / or ? in the password written as %23, %2F or %3F',
    });
  return readSettings({ DATABASE_URL }, env).DATABASE_URL;
}

export function readMapSettings(env = process.env) {
  const { MAP_SOURCE, MAP_CREDIT, MAP_DIR } = readSettings(
    {
      MAP_SOURCE: Joi.string(),
      MAP_CREDIT: Joi.string(),
      MAP_DIR: Joi.string().default('var/map'),
    },
    env,
  );
  return { source: MAP_SOURCE, credit: MAP_CREDIT, dir: path.resolve(PROJECT_ROOT, MAP_DIR) };
}

export function readServerSettings(env = process.env) {
  const proxy = Joi.string().ip().allow('loopback', 'linklocal', 'uniquelocal');
  const settings = readSettings(
    {
      HOST: Joi.string().hostname().default('127.0.0.1'),
      PORT: Joi.number().port().default(4000),
      PUBLIC_URL: Joi.string()
        .lowercase()
        .pattern(/^https?:\/\/[^/?#@]+\/?$/)
        .custom((url) => new URL(url).origin)
        .messages({ '*': '{#label} must look like https://tyari.example, with no path' }),
      TRUST_PROXY: listOf(proxy, 'loopback, 10.0.0.0/24'),
      CORS_ORIGINS: listOf(Joi.string().uri(), 'https://app.example.com'),
      LOG_LEVEL: Joi.string().lowercase().valid('error', 'warn', 'info', 'http').default('http'),
      REQUESTS_PER_MINUTE: count.default(600),
      SMS_PER_ADDRESS_PER_HOUR: count.default(300),
      SMS_PER_DAY: count.default(3000),
      SMS_PER_FOREIGN_COUNTRY_PER_DAY: count.default(100),
      SMS_ABROAD_PER_DAY: count.default(300),
      SMS_TIMEOUT_MS: count.max(12_000).default(8000),
      RIDE_SMS_PER_DAY: count.default(2000),
      RIDE_SMS_ABROAD_PER_DAY: count.default(200),
    },
    env,
  );
  return {
    host: settings.HOST,
    port: settings.PORT,
    publicOrigin: settings.PUBLIC_URL,
    trustedProxies: splitList(settings.TRUST_PROXY),
    corsOrigins: splitList(settings.CORS_ORIGINS),
    logLevel: settings.LOG_LEVEL,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    sms: {
      perAddressPerHour: settings.SMS_PER_ADDRESS_PER_HOUR,
      perDay: settings.SMS_PER_DAY,
      perForeignCountryPerDay: settings.SMS_PER_FOREIGN_COUNTRY_PER_DAY,
      abroadPerDay: settings.SMS_ABROAD_PER_DAY,
      timeoutMs: settings.SMS_TIMEOUT_MS,
      rideTexts: {
        perDay: settings.RIDE_SMS_PER_DAY,
        abroadPerDay: settings.RIDE_SMS_ABROAD_PER_DAY,
      },
    },
  };
}

export function readGatewaySettings(env = process.env) {
  const settings = readSettings(
    {
      SMS_GATEWAY_URL: Joi.string()
        .uri({ scheme: ['http', 'https'] })
        .pattern(/^\w+:\/\/[^/?]*@/, { invert: true })
        .required()
        .messages({
          '*': '{#label} must look like http://gateway:13013/cgi-bin/sendsms, with no user or password before the host',
        }),
      SMS_GATEWAY_USERNAME: Joi.string().required(),
      SMS_GATEWAY_PASSWORD: Joi.string().required(),
      SMS_FROM: Joi.string().default('Tyari'),
      EXPO_ACCESS_TOKEN: Joi.string(),
    },
    env,
  );
  return {
    sms: {
      url: settings.SMS_GATEWAY_URL,
      username: settings.SMS_GATEWAY_USERNAME,
      password: settings.SMS_GATEWAY_PASSWORD,
      from: settings.SMS_FROM,
    },
    push: { accessToken: settings.EXPO_ACCESS_TOKEN },
  };
}
