import { expect, it } from 'vitest';

import { buildInvitationMail } from './invitationMail';

const content = {
  email: 'noor@example.org',
  clubName: 'HC Zeewind',
  names: ['Noor Bakker'],
  language: 'en' as const,
  inviterLanguage: 'en' as const,
};
const config = { mailsPerMinute: 1 };

it('refers to the club when no store is configured', () => {
  expect(buildInvitationMail(content, config).text).toContain(
    '1. Install Stickside. Your club can tell you where to get it.',
  );
});

it('lists only the configured store', () => {
  const { text } = buildInvitationMail(content, {
    ...config,
    playStoreUrl: 'https://example.org/a',
  });

  expect(text).toContain('1. Install Stickside.\nAndroid: https://example.org/a\n\n2.');
});

it.each([
  ['en', ['Hello']],
  ['nl', ['Hallo', 'Hello']],
] as const)(
  'has, for language=%s and an English inviter, the greetings %j',
  (language, expected) => {
    const { text } = buildInvitationMail({ ...content, language }, config);

    expect(text.match(/^H[ae]llo/gm)).toEqual(expected);
  },
);
