import type { ComponentProps, ReactNode } from 'react';

import { QueryContent, SectionedList } from '../layout';

type ListProps<Item extends { id: string }> = ComponentProps<typeof SectionedList<Item>>;

interface QueryListProps<Item extends { id: string }> extends ListProps<Item> {
  query: ComponentProps<typeof QueryContent>['query'];
}

/** A `SectionedList` with the loading, offline and error states of `query`. */
export function QueryList<Item extends { id: string }>(props: QueryListProps<Item>): ReactNode {
  return <QueryContent query={props.query}>{() => <SectionedList {...props} />}</QueryContent>;
}
