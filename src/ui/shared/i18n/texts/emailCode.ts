import { defineTexts } from '../defineTexts';

export const emailCodeTexts = defineTexts({
  en: {
    sendCode: 'Send code',
    code: 'Six-digit code',
    resend: 'Send a new code',
    resendIn: 'Resend in {{seconds}} s',
    codeResent: 'A new code is on its way',
  },
  nl: {
    sendCode: 'Stuur code',
    code: 'Code van zes cijfers',
    resend: 'Stuur een nieuwe code',
    resendIn: 'Opnieuw sturen over {{seconds}} s',
    codeResent: 'Er is een nieuwe code onderweg',
  },
});
