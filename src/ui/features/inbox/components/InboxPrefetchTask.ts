import { useInboxPrefetch } from '../hooks/inboxQueries';

export function InboxPrefetchTask(): null {
  useInboxPrefetch();
  return null;
}
