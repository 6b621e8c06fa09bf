import { useEffect, useState, type ReactNode } from 'react';

import type { Mail, PushMessage } from '@server/dependencies';

import { demoLogins } from '../demoLogins';
import type { PreviewServices } from './createPreviewServices';

/** Polls a dev route every second, and returns its five latest items, newest first. */
function useLatestItems<Item>(path: string): Item[] {
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => {
    async function loadItems(): Promise<void> {
      const response = await fetch(path);
      const list = (await response.json()) as { items: Item[] };
      setItems(list.items.slice(-5).reverse());
    }
    const timer = setInterval(() => void loadItems().catch(() => setItems([])), 1_000);
    return () => clearInterval(timer);
  }, [path]);
  return items;
}

function getFirstParagraph(text: string): string {
  return text.replace(/\n\n.*/s, '').replaceAll('\n', ', ');
}

function PanelList({ title, items }: { title: string; items: ReactNode[] }): ReactNode {
  return (
    <section>
      <h2>{title}</h2>
      {items.length === 0 && 'None yet'}
      <ul>
        {items.map((item, index) => (
          <li key={index}>{item}</li>
        ))}
      </ul>
    </section>
  );
}

export function SidePanel({
  services: { network, calendar, push, shareSheet },
}: {
  services: PreviewServices;
}): ReactNode {
  const sentMail = useLatestItems<Mail>('/dev/mail');
  const sentMessages = useLatestItems<PushMessage>('/dev/push');
  return (
    <>
      <label>
        <input
          type="checkbox"
          defaultChecked={!network.isConnected}
          onChange={event => network.setConnected(!event.target.checked)}
        />{' '}
        No network
      </label>
      <label>
        <input
          type="checkbox"
          defaultChecked
          onChange={event => (calendar.isAccessAllowed = event.target.checked)}
        />{' '}
        Calendar access
      </label>
      <PanelList
        title="Demo logins"
        items={Object.values(demoLogins).map(({ email, description }) => (
          <>
            <code>{email}</code>
            <br />
            {description}
          </>
        ))}
      />
      <PanelList
        title="Sent mail"
        items={sentMail.map(({ to, text }) => `${to}: ${getFirstParagraph(text)}`)}
      />
      <PanelList
        title="Sent notifications"
        items={sentMessages.map(({ title, body, data }) => (
          <button onClick={() => push.openNotification(data)}>{`${title}: ${body}`}</button>
        ))}
      />
      <PanelList title="Shared texts" items={shareSheet.sharedTexts} />
      <PanelList
        title="Device calendar"
        items={calendar
          .getAllEvents()
          .map(({ startsAt, title }) => `${new Date(startsAt).toLocaleString()}: ${title}`)}
      />
    </>
  );
}
