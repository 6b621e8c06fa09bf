import { defineTexts } from '../defineTexts';

export const inboxTexts = defineTexts({
  en: {
    open: 'Notifications, {{unreadCount}} unread',
    unread: 'Unread',
    settings: 'Notification settings',
    empty: 'No notifications',
    emptyHint:
      'Changes to your agenda, duties and club news stay here for {{dayCount}} days, also when notifications are off on your phone.',
  },
  nl: {
    open: 'Meldingen, {{unreadCount}} ongelezen',
    unread: 'Ongelezen',
    settings: 'Meldingen instellen',
    empty: 'Geen meldingen',
    emptyHint:
      'Wijzigingen in je agenda, taken en clubnieuws blijven hier {{dayCount}} dagen staan, ook als meldingen op je telefoon uitstaan.',
  },
});
