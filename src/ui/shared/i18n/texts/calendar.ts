import { defineTexts } from '../defineTexts';

export const calendarTexts = defineTexts({
  en: {
    title: 'Calendar sync',
    hint: "The next {{dayCount}} days in your phone's calendar",
    pending: 'Starts as soon as your agenda has loaded',
    running: 'Updating…',
    failed: "Your calendar wasn't updated. Pull down to try again.",
    synced_one: '{{count}} item, updated {{when}}',
    synced_other: '{{count}} items, updated {{when}}',
    justNow: 'just now',
    atTime: 'at {{time}}',
    onDate: 'on {{date}}',
    noAccess: 'Stickside has no access to your calendar',
    noAccessHint:
      "Give Stickside full calendar access in your phone's settings, then switch sync on again.",
    accessRevoked: 'Calendar sync has stopped',
    openSettings: 'Open settings',
    notNow: 'Not now',
  },
  nl: {
    title: 'Agendakoppeling',
    hint: 'De komende {{dayCount}} dagen in de agenda van je telefoon',
    pending: 'Begint zodra je agenda is geladen',
    running: 'Bezig met bijwerken…',
    failed: 'Je agenda is niet bijgewerkt. Veeg omlaag om het opnieuw te proberen.',
    synced_one: '{{count}} afspraak, {{when}} bijgewerkt',
    synced_other: '{{count}} afspraken, {{when}} bijgewerkt',
    justNow: 'zojuist',
    atTime: 'om {{time}}',
    onDate: 'op {{date}}',
    noAccess: 'Stickside heeft geen toegang tot je agenda',
    noAccessHint:
      'Geef Stickside in je instellingen volledige toegang tot je agenda en zet de koppeling daarna weer aan.',
    accessRevoked: 'De agendakoppeling is gestopt',
    openSettings: 'Instellingen openen',
    notNow: 'Niet nu',
  },
});
