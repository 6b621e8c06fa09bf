import {
  AndroidImportance,
  AndroidStyle,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import { z } from 'zod';

interface DisplayLibrary {
  createChannel(channel: AndroidChannel): Promise<string>;
  displayNotification(notification: Notification): Promise<string>;
}

const payloadSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  data: z.record(z.string(), z.string()),
});

function getChannelName(languageCodes: string[]): string {
  const languageCode = languageCodes.find(code => code === 'nl' || code === 'en');
  return languageCode === 'nl' ? 'Club en teams' : 'Club and teams';
}

/** Notifee renders a notification's texts as HTML on Android. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

/** Shows the decrypted Web Push message `payloadJson` as an Android notification. */
export async function displayWebPush(
  library: DisplayLibrary,
  payloadJson: string,
  languageCodes: string[],
): Promise<void> {
  const payload = payloadSchema.parse(JSON.parse(payloadJson));
  const body = escapeHtml(payload.body);
  const channelId = await library.createChannel({
    id: 'club',
    name: getChannelName(languageCodes),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await library.displayNotification({
    id: payload.id,
    title: escapeHtml(payload.title),
    body,
    data: payload.data,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: '#047857',
      showTimestamp: true,
      // A push that is retried after a lost response has the same `id`, and replaces the first silently.
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      // Notifee throws on a style without text.
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
  });
}
