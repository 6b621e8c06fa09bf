import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '../components';
import { useSession } from '../runtime';

interface SetupEmptyStateProps extends Omit<EmptyStateProps, 'action'> {
  /** An admin gets this instead of `message`. */
  adminMessage?: string;
  adminAction: NonNullable<EmptyStateProps['action']>;
}

/** The empty state of content that an admin adds. */
export function SetupEmptyState({
  adminMessage,
  adminAction,
  ...props
}: SetupEmptyStateProps): ReactNode {
  const { member } = useSession();
  if (!member?.isAdmin) return <EmptyState {...props} />;
  return <EmptyState {...props} message={adminMessage} action={adminAction} />;
}
