import { describe, expect, it } from 'vitest';

import { readEnvironment } from './environment';

const requiredVariables = {
  DATABASE_URL: 'postgres://stickside@localhost/stickside',
  SERVER_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Stickside <app@example.org>',
};

describe('readEnvironment', () => {
  it.each(Object.keys(requiredVariables))('has no default for %s', name => {
    expect(() => readEnvironment({ ...requiredVariables, [name]: undefined })).toThrow(name);
  });

  it('names a variable with an invalid value', () => {
    expect(() => readEnvironment({ ...requiredVariables, PORT: 'http' })).toThrow(
      'PORT: must be an integer from 1 to 65535',
    );
  });

  it('treats an empty variable as unset', () => {
    expect(readEnvironment({ ...requiredVariables, PORT: '' }).PORT).toBe(3000);
  });
});
