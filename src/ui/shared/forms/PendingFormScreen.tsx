import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryContent, Screen, TitleHeader } from '../layout';

/** Replaces an edit form until `query` has loaded what it edits. */
export function PendingFormScreen({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult;
}): ReactNode {
  return (
    <Screen header={<TitleHeader title={title} />}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
