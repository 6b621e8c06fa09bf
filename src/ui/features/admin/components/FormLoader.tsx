import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryContent, Screen, TitleHeader } from '@ui/shared/layout';

interface FormLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a form once its default values have loaded. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<TitleHeader title={title} />}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
