import { matchesSearch, type MemberListItem } from '@stickside/contract';
import type { PagedRouteQuery } from '@ui/shared/api';
import { useDebouncedSearch } from '@ui/shared/pickers/pickerState';
import { useIsOnline, useSession } from '@ui/shared/runtime';

import { useMemberSearchQuery } from './teamQueries';

/** One letter would match most of the club. */
const minSearchLength = 2;

export interface MemberSearch {
  query: PagedRouteQuery<'listMembers'>;
  members: MemberListItem[];
  /** `idle` for a guest, and while `searchText` is shorter than `minSearchLength`. */
  status: 'idle' | 'pending' | 'offline' | 'error' | 'success';
}

export function useMemberSearch(searchText: string): MemberSearch {
  const { member } = useSession();
  const isOnline = useIsOnline();
  const isEnabled = member !== null && searchText.trim().length >= minSearchLength;
  const search = useDebouncedSearch(isEnabled ? searchText : '');
  const query = useMemberSearchQuery(search);
  if (!isEnabled) return { query, members: [], status: 'idle' };
  const isCurrentSearch = search === searchText.trim();
  if (isCurrentSearch && query.data && !query.isPlaceholderData) {
    return { query, members: query.data.items, status: 'success' };
  }
  // Until the response arrives, the previous result keeps its rows that still match.
  const members = query.data?.items.filter(({ name }) => matchesSearch(name, searchText)) ?? [];
  if (!isOnline) return { query, members, status: 'offline' };
  return { query, members, status: isCurrentSearch && query.isError ? 'error' : 'pending' };
}
