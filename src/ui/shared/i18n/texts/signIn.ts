import { defineTexts } from '../defineTexts';

export const signInTexts = defineTexts({
  en: {
    emailIntro:
      "Use the address that your club has for you. We e-mail you a code, so there's no password.",
    codeTitle: 'Check your e-mail',
    codeIntro:
      'If your club knows {{email}}, a six-digit code is on its way. It works for 10 minutes.',
    noCodeHint: 'No e-mail? Look in your spam folder, or ask your club which address it has.',
    sharedAddressHint: 'Sharing this address? Use the code beside your own name.',
  },
  nl: {
    emailIntro:
      'Gebruik het adres dat bij je club bekend is. Je krijgt een code per e-mail, dus je hebt geen wachtwoord nodig.',
    codeTitle: 'Bekijk je e-mail',
    codeIntro:
      'Als {{email}} bij je club bekend is, is er een code van zes cijfers onderweg. Die is 10 minuten geldig.',
    noCodeHint: 'Geen e-mail? Kijk bij je spam of vraag je club welk adres er bekend is.',
    sharedAddressHint: 'Deel je dit adres? Gebruik dan de code bij je eigen naam.',
  },
});
