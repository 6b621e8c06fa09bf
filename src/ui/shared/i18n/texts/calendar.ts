import { defineTexts } from '../defineTexts';

export const calendarTexts = defineTexts({
  en: {
    title: 'Calendar sync',
    hint: "The next {{dayCount}} days in your phone's calendar",
    pending: 'Starts as soon as your agenda has loaded',
    running: 'Updating…',
    failed: "Your calendar wasn't updated. Pull down to try again.",
    noSource:
      'No account on this iPhone allows a new calendar. Switch on Calendar under iCloud in Settings and pull down, or use a calendar address.',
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
    feed: {
      title: 'Calendar address',
      hint: 'For Google, Outlook or a family calendar',
      content: 'Your hockey in any calendar',
      contentHint:
        "The next {{dayCount}} days of matches, trainings, events and duties, your children's too.",
      updates: 'Updates by itself',
      updatesHint: 'Moves and cancellations follow, also while Stickside is closed.',
      privacy: 'Only for people you choose',
      privacyHint:
        'Anyone with the address sees when and where you and your children play. It holds no match codes or reasons.',
      create: 'Create address',
      address: 'Your private address',
      copy: 'Copy address',
      copied: 'Address copied',
      share: 'Share address',
      instructions: 'Add it to a calendar',
      google: 'Google Calendar',
      googleSteps: 'On a computer: Other calendars › + › From URL',
      outlook: 'Outlook',
      outlookSteps: 'On a computer: Add calendar › Subscribe from web',
      apple: 'Apple Calendar',
      appleSteps: 'Calendars › Add Calendar › Add Subscription Calendar',
      delay:
        'A calendar can take up to a day to show a change. Leave calendar sync off on a phone that shows this calendar, or you see everything twice.',
      revoke: 'Revoke address',
      revokeTitle: 'Revoke this address?',
      revokeMessage:
        'Every calendar that uses it stops updating. You can create a new address afterwards.',
      revoked: 'The address has been revoked',
      automaticRevocation:
        'The address also stops working when one of your phones is signed out remotely, or your e-mail address changes.',
    },
  },
  nl: {
    title: 'Agendakoppeling',
    hint: 'De komende {{dayCount}} dagen in de agenda van je telefoon',
    pending: 'Begint zodra je agenda is geladen',
    running: 'Bezig met bijwerken…',
    failed: 'Je agenda is niet bijgewerkt. Veeg omlaag om het opnieuw te proberen.',
    noSource:
      'Geen enkel account op deze iPhone staat een nieuwe agenda toe. Zet Agenda aan onder iCloud in Instellingen en veeg omlaag, of gebruik een agenda-adres.',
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
    feed: {
      title: 'Agenda-adres',
      hint: 'Voor Google, Outlook of een gezinsagenda',
      content: 'Je hockey in elke agenda',
      contentHint:
        'Wedstrijden, trainingen, activiteiten en taken van de komende {{dayCount}} dagen, ook van je kinderen.',
      updates: 'Blijft vanzelf bij',
      updatesHint: 'Verplaatsingen en afgelastingen volgen, ook als Stickside dicht is.',
      privacy: 'Alleen voor wie jij kiest',
      privacyHint:
        'Wie het adres heeft, ziet waar en wanneer jij en je kinderen spelen. Er staan geen wedstrijdcodes of redenen in.',
      create: 'Adres aanmaken',
      address: 'Je persoonlijke adres',
      copy: 'Adres kopiëren',
      copied: 'Adres gekopieerd',
      share: 'Adres delen',
      instructions: 'Toevoegen aan een agenda',
      google: 'Google Agenda',
      googleSteps: "Op een computer: Andere agenda's › + › Via URL",
      outlook: 'Outlook',
      outlookSteps: 'Op een computer: Agenda toevoegen › Abonneren via internet',
      apple: 'Apple Agenda',
      appleSteps: "Agenda's › Voeg agenda toe › Voeg agenda-abonnement toe",
      delay:
        'Het kan een dag duren voordat een agenda een wijziging toont. Laat de agendakoppeling uit op een telefoon die deze agenda toont, anders zie je alles dubbel.',
      revoke: 'Adres intrekken',
      revokeTitle: 'Dit adres intrekken?',
      revokeMessage:
        "Agenda's die het gebruiken, worden niet meer bijgewerkt. Je kunt daarna een nieuw adres aanmaken.",
      revoked: 'Het adres is ingetrokken',
      automaticRevocation:
        'Het adres stopt ook als een van je telefoons op afstand wordt uitgelogd, of als je e-mailadres verandert.',
    },
  },
});
