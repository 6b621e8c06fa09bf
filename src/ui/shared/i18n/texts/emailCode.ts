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
    sendCode: 'Code sturen',
    code: 'Code van zes cijfers',
    resend: 'Nieuwe code sturen',
    resendIn: 'Opnieuw sturen over {{seconds}} s',
    codeResent: 'Er is een nieuwe code onderweg',
  },
});
