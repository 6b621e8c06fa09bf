import { createContext, useCallback, useContext, type ReactNode } from 'react';
import type { Text } from 'react-native';

import { HeadingRefContext } from '../components';

/** Makes `heading` the scroll target of `tab`, and returns a function that undoes this. */
export type RegisterHeading = (tab: string, heading: Text) => () => void;

export const RegisterHeadingContext = createContext<RegisterHeading | undefined>(undefined);

/**
 * Links the first `Section` in `children` to a tab of the `DetailScreen`. The tab is hidden while
 * `children` renders no `Section`.
 */
export function TabSection({ tab, children }: { tab: string; children: ReactNode }): ReactNode {
  const registerHeading = useContext(RegisterHeadingContext);
  const headingRef = useCallback(
    (heading: Text) => registerHeading?.(tab, heading),
    [registerHeading, tab],
  );
  return <HeadingRefContext value={headingRef}>{children}</HeadingRefContext>;
}
