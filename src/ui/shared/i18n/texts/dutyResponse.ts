import { defineTexts } from '../defineTexts';

export const dutyResponseTexts = defineTexts({
  en: {
    accept: 'Accept',
    decline: 'Decline',
    declined: '{{name}} declined',
    declinedWithReason: '{{name}} declined: {{reason}}',
    needsAnswer: 'Accept or decline',
  },
  nl: {
    accept: 'Accepteren',
    decline: 'Kan niet',
    declined: '{{name}} kan niet',
    declinedWithReason: '{{name}} kan niet: {{reason}}',
    needsAnswer: 'Laat weten of je kunt',
  },
});
