import { describe, expect, it } from 'vitest';

import { buildExcerpt } from './buildExcerpt';

describe('buildExcerpt', () => {
  it('joins paragraphs', () => {
    expect(buildExcerpt('First.\n\nSecond.')).toBe('First. Second.');
  });

  it('cuts a long text after a word', () => {
    expect(buildExcerpt('hockey '.repeat(40))).toBe(`${'hockey '.repeat(22)}hockey…`);
  });

  it('does not split a surrogate pair', () => {
    expect(buildExcerpt(`a${'🏑'.repeat(100)}`)).toBe(`a${'🏑'.repeat(79)}…`);
  });
});
