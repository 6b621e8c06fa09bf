import { describe, expect, it } from 'vitest';

import {
  allowBlank,
  createTextSchema,
  emailSchema,
  nameSchema,
  phoneSchema,
  webUrlSchema,
} from './fields';

describe('phoneSchema', () => {
  it.each([
    ['06 - 1234 5678', '06 - 1234 5678'],
    ['06\u00a01234\u202f5678', '06 1234 5678'],
    ['\u202a+31 6 12345678\u202c', '+31 6 12345678'],
    ['\u2066\u200e06\u201112345678\u2069', '06-12345678'],
    ['(020) – 123 45 67', '(020) - 123 45 67'],
    ['(+31) 6 12345678', '+31 6 12345678'],
    ["'+31612345678", '+31612345678'],
    ['0470/12.34.56', '0470/12.34.56'],
  ])('reads %j as %j', (text, expected) => {
    expect(phoneSchema.parse(text)).toBe(expected);
  });

  it.each(['12', 'call me', '06-11111111 / 06-22222222', '06+12345678'])('rejects %j', text => {
    expect(phoneSchema.safeParse(text).success).toBe(false);
  });

  it('reads a clearable field of only direction marks as null', () => {
    expect(allowBlank(phoneSchema).parse('\u202a \u202c')).toBeNull();
  });
});

describe('emailSchema', () => {
  it.each([
    '\u200eDaan@Example.org\u00a0\u200b',
    'mailto:daan@example.org',
    'Daan de Wit <daan@example.org>',
  ])('reads the address in %j', text => {
    expect(emailSchema.parse(text)).toBe('daan@example.org');
  });

  it('rejects two addresses', () => {
    expect(emailSchema.safeParse('a@example.org, Bo <b@example.org>').success).toBe(false);
  });
});

describe('webUrlSchema', () => {
  it.each([
    ['www.example.org', 'https://www.example.org'],
    ['example.org:8080/Menu?day=1', 'https://example.org:8080/Menu?day=1'],
    ['\u200eHttp://example.org/A\u00a0', 'http://example.org/A'],
  ])('reads %j as %j', (text, expected) => {
    expect(webUrlSchema.parse(text)).toBe(expected);
  });

  it.each(['bakery', 'bar@example.org', 'javascript:alert(1)', 'ftp://example.org', 'a b.org'])(
    'rejects %j',
    text => {
      expect(webUrlSchema.safeParse(text).success).toBe(false);
    },
  );
});

describe('text schemas', () => {
  it('reads a pasted name as one line of visible characters', () => {
    expect(nameSchema.parse('\u202aZoe\u0308\u00a0 de\nWit\u202c')).toBe('Zoë de Wit');
  });

  it('rejects a name without a visible character', () => {
    expect(nameSchema.safeParse('\u200b').success).toBe(false);
  });

  it('keeps the line breaks and direction marks of free text', () => {
    expect(createTextSchema(20).parse('One\n\n  two\u200f!')).toBe('One\n\n  two\u200f!');
  });
});
