import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { describe, expect, it } from 'vitest';

import { createApnsVariables, createVapidVariables } from '@dev/testing/pushFixtures';

import { readEnvironment, variableNames } from './environment';

const requiredVariables = {
  DATABASE_URL: 'postgres://stickside@localhost/stickside',
  SERVER_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Stickside <app@example.org>',
};

const apns = createApnsVariables();
const vapid = createVapidVariables();
const allVariables = { ...requiredVariables, ...apns, ...vapid };

describe('readEnvironment', () => {
  it('reads TRUSTED_PROXIES as a list of addresses and ranges', () => {
    const environment = readEnvironment({
      ...requiredVariables,
      TRUSTED_PROXIES: '::1, 10.0.0.0/8',
    });

    expect(environment.TRUSTED_PROXIES).toEqual(['::1', '10.0.0.0/8']);
  });

  it('throws for a host name in TRUSTED_PROXIES', () => {
    const variables = { ...requiredVariables, TRUSTED_PROXIES: 'proxy' };

    expect(() => readEnvironment(variables)).toThrow('TRUSTED_PROXIES');
  });

  it.each(Object.keys(requiredVariables))('has no default for %s', name => {
    expect(() => readEnvironment({ ...requiredVariables, [name]: undefined })).toThrow(name);
  });

  it('throws with the name and the constraint of an invalid variable', () => {
    expect(() => readEnvironment({ ...requiredVariables, PORT: 'http' })).toThrow(
      'PORT: must be an integer from 1 to 65535',
    );
  });

  it('reads the APNs and VAPID variables', () => {
    expect(readEnvironment(allVariables)).toMatchObject({ apns, vapid });
  });

  it('leaves apns and vapid undefined when their variables are unset', () => {
    expect(readEnvironment(requiredVariables)).toMatchObject({ apns: undefined, vapid: undefined });
  });

  it.each([
    ['APNS_TEAM_ID', undefined],
    ['APNS_KEY', 'AuthKey.p8'],
    ['VAPID_PRIVATE_KEY', undefined],
    ['VAPID_PUBLIC_KEY', 'short'],
    ['VAPID_SUBJECT', 'app@example.org'],
  ])('rejects a push configuration whose %s is %s', (name, value) => {
    expect(() => readEnvironment({ ...allVariables, [name]: value })).toThrow(`${name}: must be`);
  });

  it.each([
    ['TRUSTED_PROXIES', '0.0.0.0/0'],
    ['TRUSTED_PROXIES', '10.0.0.1, ::/0'],
    ['SMTP_URL', 'smtp://user:pass#word@localhost'],
    ['SMTP_URL', 'smtp://user:12/34@localhost'],
    ['MAIL_FROM', 'Stickside <app@>'],
    ['PRIVACY_POLICY_URL', '/privacy'],
    ['APP_STORE_URL', 'example.org/app'],
    ['PLAY_STORE_URL', 'http://example.org/app'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => readEnvironment({ ...requiredVariables, [name]: value })).toThrow(`${name}: must`);
  });

  it('reads MINIMUM_APP_VERSION', () => {
    const environment = readEnvironment({ ...requiredVariables, MINIMUM_APP_VERSION: '1.10.0' });

    expect(environment.MINIMUM_APP_VERSION).toBe('1.10.0');
  });

  it.each(['1.1', 'v1.1.0', '1.1.0-beta', '1.1.0.0', 'latest'])(
    'states the expected form when MINIMUM_APP_VERSION is %s',
    value => {
      expect(() => readEnvironment({ ...requiredVariables, MINIMUM_APP_VERSION: value })).toThrow(
        'MINIMUM_APP_VERSION: must be three numbers separated by dots, such as 1.1.0',
      );
    },
  );

  it('rejects VAPID keys of different pairs', () => {
    const { VAPID_PUBLIC_KEY } = createVapidVariables();

    expect(() => readEnvironment({ ...allVariables, VAPID_PUBLIC_KEY })).toThrow(
      'VAPID_PUBLIC_KEY: must be the public key of VAPID_PRIVATE_KEY',
    );
  });

  it('treats an empty variable as unset', () => {
    expect(readEnvironment({ ...requiredVariables, PORT: '' }).PORT).toBe(3000);
  });
});

describe('.env.example', () => {
  const exampleText = readFileSync('.env.example', 'utf8');

  function readFilledExample(values: object) {
    const text = Object.entries(values).reduce(
      (current, [name, value]) => current.replace(`\n${name}=`, `\n${name}="${String(value)}"`),
      exampleText,
    );
    return readEnvironment({ ...parseEnv(text) });
  }

  it('lists exactly the variables of the schemas', () => {
    expect(Object.keys(parseEnv(exampleText)).sort()).toEqual(variableNames.toSorted());
  });

  it('has no usable SERVER_SECRET', () => {
    expect(() => readFilledExample({})).toThrow('SERVER_SECRET');
  });

  it('gives the defaults when only the required variables are filled in', () => {
    expect(readFilledExample(requiredVariables)).toEqual(readEnvironment(requiredVariables));
  });

  it('holds a multi-line APNS_KEY', () => {
    expect(readFilledExample(allVariables)).toMatchObject({ apns, vapid });
  });
});
