import type { Language } from '@stickside/contract';

import type { InvitationConfig, Mail } from '../../dependencies';

export interface InvitationContent {
  email: string;
  clubName: string;
  /** The invited members who have `email`. */
  names: string[];
  language: Language;
  inviterLanguage: Language;
}

interface TextValues extends Pick<InvitationContent, 'email' | 'clubName'> {
  names: string;
  /** One line for each store. Empty when no store is configured. */
  storeLinks: string;
}

interface Templates {
  buildSubject: (clubName: string) => string;
  buildText: (values: TextValues) => string;
}

const templates: Record<Language, Templates> = {
  en: {
    buildSubject: clubName => `${clubName} invites you to the club's app`,
    buildText: ({ names, clubName, email, storeLinks }) => `Hello ${names},

${clubName} uses Stickside for matches, trainings and club news. You see when and where you or your children play, and tell the team who is coming with one tap.

1. Install Stickside.${storeLinks ? `\n${storeLinks}` : ' Your club can tell you where to get it.'}

2. Sign in with ${email}. You get a code by e-mail, so you don't need a password.

See you at the club,
${clubName}

Not a member, or the parent of one? Then you can ignore this e-mail.`,
  },
  nl: {
    buildSubject: clubName => `${clubName} nodigt je uit voor de clubapp`,
    buildText: ({ names, clubName, email, storeLinks }) => `Hallo ${names},

${clubName} gebruikt Stickside voor wedstrijden, trainingen en clubnieuws. Je ziet waar en wanneer jij of je kinderen spelen, en laat het team met één tik weten wie er komt.

1. Installeer Stickside.${storeLinks ? `\n${storeLinks}` : ' Je club kan je vertellen waar je de app vindt.'}

2. Log in met ${email}. Je krijgt een code per e-mail, dus een wachtwoord is niet nodig.

Tot op de club,
${clubName}

Geen lid, en ook geen ouder van een lid? Dan kun je deze e-mail negeren.`,
  },
};

export function hasStoreLink({ appStoreUrl, playStoreUrl }: InvitationConfig): boolean {
  return appStoreUrl !== undefined || playStoreUrl !== undefined;
}

/**
 * Builds a plain-text mail in `language`. A member who has never signed in has not chosen their
 * language, so a different `inviterLanguage` adds a translation.
 */
export function buildInvitationMail(
  { email, clubName, names, language, inviterLanguage }: InvitationContent,
  { appStoreUrl, playStoreUrl }: InvitationConfig,
): Mail {
  const storeLinks = [
    appStoreUrl && `iPhone: ${appStoreUrl}`,
    playStoreUrl && `Android: ${playStoreUrl}`,
  ]
    .filter(Boolean)
    .join('\n');
  const texts = [...new Set([language, inviterLanguage])].map(textLanguage =>
    templates[textLanguage].buildText({
      email,
      clubName,
      storeLinks,
      names: new Intl.ListFormat(textLanguage).format(names),
    }),
  );
  return {
    to: email,
    senderName: clubName,
    subject: templates[language].buildSubject(clubName),
    text: texts.join('\n\n* * *\n\n'),
  };
}
