import { useState, type ReactNode } from 'react';

import type { MemberListItem, MemberReference } from '@stickside/contract';

import { Avatar } from '../components';
import { TeamNameList } from '../teams/TeamName';
import { useMemberOptionsQuery } from './pickerQueries';
import { PickerSheet, type PickerSheetProps } from './PickerSheet';
import { useDebouncedSearch } from './pickerState';

interface MemberPickerSheetProps extends Pick<
  PickerSheetProps<MemberListItem>,
  'title' | 'selectedIds' | 'isMultiple' | 'createAction' | 'onSelect' | 'onClose'
> {
  /** Members who cannot be chosen, and are left out of the list. */
  excludedIds?: readonly string[];
  /** Listed first until the user searches, so that they are easy to deselect. */
  pinnedMembers?: readonly MemberReference[];
}

/** Searches the club's active members on the server, a page at a time. */
export function MemberPickerSheet({
  excludedIds = [],
  pinnedMembers = [],
  ...sheetProps
}: MemberPickerSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const query = useMemberOptionsQuery(search);
  const pinnedOptions = search
    ? []
    : pinnedMembers.map(member => ({ photoUrl: null, teams: [], ...member }));
  const omittedIds = [...excludedIds, ...pinnedOptions.map(member => member.id)];
  const listedOptions = query.data?.items.filter(member => !omittedIds.includes(member.id)) ?? [];
  return (
    <PickerSheet<MemberListItem>
      {...sheetProps}
      query={query}
      options={[...pinnedOptions, ...listedOptions]}
      onSearch={setSearchText}
      getRowProps={({ name, photoUrl, teams }) => ({
        leading: <Avatar name={name} photoUrl={photoUrl} />,
        subtitle: <TeamNameList teams={teams} />,
      })}
    />
  );
}
