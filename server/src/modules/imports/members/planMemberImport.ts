import { compareNames, type Language } from '@stickside/contract';

import type { ChangeContext } from '../../../context';
import { listChangedFields, type ImportPlan } from '../ImportPlan';
import { loadTeamDirectory } from '../loadTeamDirectory';
import type { ImportTable } from '../table/buildTable';
import { identifyPeople } from './identifyPeople';
import type { MemberField } from './memberFormat';
import { createPhoneParser } from './memberParsers';
import { listStoredParentLinks, listStoredRoles, listStoredMembers } from './memberQueries';
import { mergeMember } from './mergeMember';
import { isActive, planParentLinks } from './planParentLinks';
import { planMemberships, planRoles } from './planRoles';
import { readMemberEntries } from './readMemberEntries';
import { saveMembers } from './saveMembers';

export async function planMemberImport(
  context: ChangeContext,
  table: ImportTable<MemberField>,
  { language, endMissingRoles }: { language: Language; endMissingRoles?: boolean },
): Promise<ImportPlan> {
  const parsePhone = await createPhoneParser(context.club.timeZone);
  const entries = readMemberEntries(table, parsePhone);
  const personByEntry = identifyPeople(entries, await listStoredMembers(context));
  const listedPeople = [...new Set(entries.flatMap(entry => personByEntry.get(entry) ?? []))];
  const activePeople = listedPeople.filter(isActive);

  const storedLinks = await listStoredParentLinks(context);
  const { parents, newLinks } = planParentLinks(activePeople, personByEntry, storedLinks);
  const directory = await loadTeamDirectory(context);
  const { memberships, newTeams } = planMemberships(activePeople, directory, language);
  // Without `memberships`, no stored role counts as missing.
  const storedRoles = memberships.length > 0 ? await listStoredRoles(context) : [];
  const { newRoles, missingRoles: unlistedRoles } = planRoles(memberships, storedRoles);
  // A skipped row can hold any of `unlistedRoles`.
  const missingRoles = table.unreadableRows.length > 0 ? [] : unlistedRoles;

  const memberIdsWithNewRole = new Set(newRoles.map(role => role.memberId));
  const memberIdsWithNewParent = new Set(newLinks.map(link => link.childId));
  const outcomes = [...new Set([...activePeople, ...parents])].map(person => {
    const { id, stored, memberEntries, parentEntries } = person;
    const values = mergeMember(person, parsePhone);
    const changedFields = listChangedFields({
      memberNumber: values.memberNumber !== stored?.memberNumber,
      name: values.name !== stored?.name,
      contactDetails: values.email !== stored?.email || values.phone !== stored.phone,
      roles: memberIdsWithNewRole.has(id),
      parents: memberIdsWithNewParent.has(id),
    });
    const position = (memberEntries[0] ?? parentEntries[0])?.row.position ?? { rowNumber: 0 };
    return { ...position, values, title: values.name, isNew: !stored, changedFields };
  });

  return {
    outcomes: outcomes.toSorted((first, second) => first.rowNumber - second.rowNumber),
    missingRoles,
    newTeamNames: newTeams.map(team => team.name).sort(compareNames),
    deactivatedMemberNames: listedPeople.flatMap(({ stored }) =>
      stored?.status === 'deactivated' ? stored.name : [],
    ),
    save: () =>
      saveMembers(context, {
        members: outcomes.flatMap(outcome =>
          outcome.changedFields.length > 0 ? outcome.values : [],
        ),
        newTeams,
        newRoles,
        newLinks,
        endedRoles: endMissingRoles ? missingRoles : [],
      }),
  };
}
