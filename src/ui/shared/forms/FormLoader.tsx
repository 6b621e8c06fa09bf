import type { ReactNode } from 'react';

import type { RouteInput, RouteName, RouteOutput } from '@stickside/contract';

import { useRouteQuery } from '../api';
import { PendingFormScreen } from './FormScreen';

interface FormLoaderProps<Name extends RouteName> {
  title: string;
  routeName: Name;
  input: RouteInput<Name>;
  children: (row: RouteOutput<Name>) => ReactNode;
}

/** Reads the row that a form edits. Once loaded, a failed refetch leaves the form mounted. */
export function FormLoader<Name extends RouteName>({
  title,
  routeName,
  input,
  children,
}: FormLoaderProps<Name>): ReactNode {
  const query = useRouteQuery(routeName, input);
  if (query.data === undefined) return <PendingFormScreen title={title} query={query} />;
  return children(query.data);
}
