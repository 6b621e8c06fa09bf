import { createECDH, createPrivateKey } from 'node:crypto';

import { z } from 'zod';

import { appVersionPattern } from '@stickside/contract';

import { getSenderDomain } from './adapters/smtpOptions';

export const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'must be a URL such as postgres://user:password@host:5432/database',
});

const portError = 'must be an integer from 1 to 65535';
export const portSchema = z.coerce.number(portError).int(portError).min(1).max(65535);

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const publicPageUrlSchema = z.url({
  protocol: /^https$/,
  hostname: z.regexes.domain,
  normalize: true,
  error: 'must be the https:// URL of a public web page',
});

/** An unencoded `/`, `?` or `#` in the password ends the authority before its `@`. */
function hasEncodedCredentials(url: string): boolean {
  return !url.includes('@') || /^\w+:\/\/[^/?#]*@/.test(url);
}

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  SERVER_SECRET: z.string('must be random text of at least 32 characters').min(32),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: 'must be an smtp:// or smtps:// URL, with the user and password percent-encoded',
      abort: true,
    })
    .refine(hasEncodedCredentials, 'must have its user and password percent-encoded'),
  MAIL_FROM: z.string('must be the sender address of sign-in mail').refine(getSenderDomain),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: z
    .string()
    .transform(text => text.split(',').map(address => address.trim()))
    .refine(
      addresses => addresses.every(address => proxyAddressSchema.safeParse(address).success),
      'must be IP addresses or CIDR ranges, separated by commas',
    )
    .refine(
      addresses => !addresses.some(address => address.endsWith('/0')),
      "must not contain a /0 range, which lets every client forge its address; list the proxy's own",
    )
    .default([]),
  REQUESTS_PER_MINUTE_PER_IP: z.coerce.number().int().positive().default(12_000),
  SIGN_IN_REQUESTS_PER_HOUR_PER_IP: z.coerce.number().int().positive().default(2_000),
  NATIONAL_NEWS_FEED_URL: z.url({ protocol: /^https?$/ }).optional(),
  PRIVACY_POLICY_URL: publicPageUrlSchema.optional(),
  APP_STORE_URL: publicPageUrlSchema.optional(),
  PLAY_STORE_URL: publicPageUrlSchema.optional(),
  MINIMUM_APP_VERSION: z
    .string('must be three numbers separated by dots, such as 1.1.0')
    .regex(appVersionPattern)
    .optional(),
  INVITATIONS_PER_MINUTE: z.coerce.number().int().positive().default(20),
});

function isEllipticCurveKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === 'ec';
  } catch {
    return false;
  }
}

const apnsSchema = z.object({
  APNS_KEY: z.string('must be the PEM text of a .p8 key file').refine(isEllipticCurveKey),
  APNS_KEY_ID: z.string('must be the 10-character id of APNS_KEY').length(10),
  APNS_TEAM_ID: z.string('must be the 10-character Apple team id').length(10),
  APNS_TOPIC: z.string('must be the bundle id of the iOS app').regex(/^[\w.-]+$/),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
});
export type ApnsVariables = z.infer<typeof apnsSchema>;

function isVapidKeyPair(publicKey: string, privateKey: string): boolean {
  try {
    const ecdh = createECDH('prime256v1');
    ecdh.setPrivateKey(privateKey, 'base64url');
    return ecdh.getPublicKey().equals(Buffer.from(publicKey, 'base64url'));
  } catch {
    return false;
  }
}

const vapidSchema = z
  .object({
    VAPID_SUBJECT: z.url({
      protocol: /^(https|mailto)$/,
      error: 'must be a mailto: or https: URL',
    }),
    VAPID_PUBLIC_KEY: z.string('must be 87 characters of base64url').regex(/^[\w-]{87}$/),
    VAPID_PRIVATE_KEY: z.string('must be 43 characters of base64url').regex(/^[\w-]{43}$/),
  })
  .refine(keys => isVapidKeyPair(keys.VAPID_PUBLIC_KEY, keys.VAPID_PRIVATE_KEY), {
    path: ['VAPID_PUBLIC_KEY'],
    error: 'must be the public key of VAPID_PRIVATE_KEY',
  });
export type VapidVariables = z.infer<typeof vapidSchema>;

export const variableNames = [environmentSchema, apnsSchema, vapidSchema].flatMap(schema =>
  Object.keys(schema.shape),
);

export interface Environment extends z.infer<typeof environmentSchema> {
  apns?: ApnsVariables;
  vapid?: VapidVariables;
}

/**
 * Validates `variables`, treating an empty one as unset. The error names each invalid variable
 * but not its value, which can be a secret.
 */
export function parseVariables<Schema extends z.ZodType>(
  schema: Schema,
  variables: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join('\n'),
  );
}

/** Returns undefined when no variable of `schema` is set. A group that is partly set is an error. */
function parseOptionalGroup<Schema extends z.ZodObject>(
  schema: Schema,
  variables: NodeJS.ProcessEnv,
): z.output<Schema> | undefined {
  const isAnySet = Object.keys(schema.shape).some(name => variables[name]);
  return isAnySet ? parseVariables(schema, variables) : undefined;
}

export function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
  return {
    ...parseVariables(environmentSchema, variables),
    apns: parseOptionalGroup(apnsSchema, variables),
    vapid: parseOptionalGroup(vapidSchema, variables),
  };
}
