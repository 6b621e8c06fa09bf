import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { involvesMember, listItemsToAnswer } from '@domain/activities/agenda';
import { findNextMatch } from '@domain/activities/nextMatch';
import { listFamily } from '@domain/listFamily';
import { getFirstName, type AgendaItem } from '@stickside/contract';
import type { Choice } from '@ui/shared/components';
import { useNow, useSession } from '@ui/shared/runtime';

interface AgendaFilter {
  /** `all`, `toAnswer`, `personal`, or the id of a family member. */
  value: string;
  /** Empty for a guest. */
  choices: Choice<string>[];
  selectValue: (value: string) => void;
  filteredItems: AgendaItem[];
  /** The selected person's next match, or else the family's. It can be outside `filteredItems`. */
  nextMatchId: string | undefined;
}

function useFilterChoices(items: AgendaItem[], unansweredCount: number): Choice<string>[] {
  const { t } = useTranslation();
  const { member } = useSession();
  if (!member || items.length === 0) return [];
  const countSuffix = unansweredCount > 0 ? ` ${unansweredCount}` : '';
  const choices = [
    { value: 'all', label: t('home.filterAll') },
    { value: 'toAnswer', label: t('home.filterToAnswer') + countSuffix },
  ];
  if (member.children.length > 0) {
    if (items.some(item => involvesMember(item, member.id))) {
      choices.push({ value: member.id, label: t('home.filterMe') });
    }
    choices.push(
      ...member.children.map(({ id, name }) => ({ value: id, label: getFirstName(name) })),
    );
  }
  if (items.some(item => !item.isPersonal)) {
    choices.push({ value: 'personal', label: t('home.filterPersonal') });
  }
  return choices;
}

function useNextMatchId(items: AgendaItem[], filterValue: string): string | undefined {
  const { member } = useSession();
  const now = useNow();
  const isPersonFilter = member && listFamily(member).some(({ id }) => id === filterValue);
  const candidates = isPersonFilter
    ? items.filter(item => item.attendance.some(({ memberId }) => memberId === filterValue))
    : items;
  return findNextMatch(candidates, member, now)?.id;
}

export function useAgendaFilter(items: AgendaItem[], answeredItems: AgendaItem[]): AgendaFilter {
  const now = useNow();
  const unansweredIds = listItemsToAnswer(answeredItems, now).map(item => item.id);
  const choices = useFilterChoices(items, unansweredIds.length);
  const [selectedValue, setSelectedValue] = useState('all');
  const value = choices.some(choice => choice.value === selectedValue) ? selectedValue : 'all';

  // A row stays under "To answer" once it is answered, because absent takes a second tap.
  const [listedIds, setListedIds] = useState(() => new Set(unansweredIds));
  if (unansweredIds.some(id => !listedIds.has(id))) {
    setListedIds(new Set([...listedIds, ...unansweredIds]));
  }

  function selectValue(newValue: string): void {
    setSelectedValue(newValue);
    setListedIds(new Set(unansweredIds));
  }

  const filteredItems = useMemo(() => {
    if (value === 'all') return items;
    if (value === 'toAnswer') return items.filter(item => listedIds.has(item.id));
    if (value === 'personal') return items.filter(item => item.isPersonal);
    return items.filter(item => involvesMember(item, value));
  }, [items, value, listedIds]);

  const nextMatchId = useNextMatchId(items, value);
  return { value, choices, selectValue, filteredItems, nextMatchId };
}
