import { compareNames, groupBy, type ImportRowPosition, type Language } from '@stickside/contract';

import type { MemberContext } from '../../../context';
import type { Transaction } from '../../../db/database';
import type { ImportPlan } from '../ImportPlan';
import type { ImportTable } from '../table/buildTable';
import { createPhoneParser } from './entries/contactParsers';
import { createTeamReader } from './entries/createTeamReader';
import { readMemberEntries } from './entries/readMemberEntries';
import { identifyMembers } from './identity/identifyMembers';
import { identifyParents } from './identity/identifyParents';
import type { Person } from './identity/Person';
import { loadPersonIndex } from './identity/PersonIndex';
import type { MemberField } from './memberFormat';
import type { MemberPlan } from './MemberPlan';
import {
  buildMemberOutcome,
  describeRoles,
  listAccessGrants,
  listErasedPhoneNames,
  listRetainedEdits,
} from './memberPreview';
import { mergeMembers } from './mergeMember';
import { planParentLinks } from './planParentLinks';
import { planRoles } from './planRoles';
import { saveMembers } from './saveMembers';

function getPosition({ entries, numberSuccessor }: Person): ImportRowPosition {
  return (entries[0] ?? numberSuccessor)?.row.position ?? { rowNumber: 0 };
}

export async function planMemberImport(
  context: MemberContext<Transaction>,
  table: ImportTable<MemberField>,
  { language, endMissingRoles = false }: { language: Language; endMissingRoles?: boolean },
): Promise<ImportPlan> {
  const { caller, club } = context;
  const readTeams = await createTeamReader(context, table, language);
  const entries = readMemberEntries(table, readTeams, await createPhoneParser(club.timeZone));
  const index = await loadPersonIndex(context);
  const members = identifyMembers(entries, index, caller).filter(person => person.isActive);
  const listedLinks = identifyParents(members, index, caller);
  const newLinks = planParentLinks(listedLinks, index);
  const currentLinks = listedLinks.filter(({ parent, child }) =>
    child.linkedParents.includes(parent),
  );
  const importedPeople = new Set([
    ...members,
    ...[...currentLinks, ...newLinks].map(link => link.parent),
    ...index.storedPeople.filter(person => person.numberSuccessor),
  ]);
  const mergedByPerson = mergeMembers([...importedPeople], index, caller);

  // A file without teams says nothing about roles, and an unreadable row can hold any role.
  const hasAllRoles =
    entries.some(entry => entry.teams.length > 0) && table.unreadableRows.length === 0;
  const rolePlans = [...new Set([...importedPeople, ...index.storedPeople])].map(person =>
    planRoles(person, hasAllRoles && endMissingRoles),
  );
  const newLinksByChild = groupBy(newLinks, link => link.child);
  const plans = rolePlans
    .flatMap((rolePlan): MemberPlan[] => {
      const { person } = rolePlan;
      const merged = mergedByPerson.get(person);
      const newParents = (newLinksByChild.get(person) ?? []).map(link => link.parent);
      return merged ? [{ ...rolePlan, ...merged, newParents, position: getPosition(person) }] : [];
    })
    .sort((first, second) => first.position.rowNumber - second.position.rowNumber);
  const joinedTeams = new Set(plans.flatMap(plan => plan.newRoles.map(role => role.team)));
  const newTeams = [...joinedTeams].filter(team => team.isNew);

  return {
    outcomes: plans.map(plan => buildMemberOutcome(plan, caller)),
    missingRoles: hasAllRoles ? describeRoles(rolePlans, 'missingRoles') : [],
    endedRoles: describeRoles(rolePlans, 'endedRoles'),
    accessGrants: listAccessGrants(plans, caller),
    erasedPhoneNames: listErasedPhoneNames(plans),
    retainedEdits: plans.flatMap(listRetainedEdits),
    newTeamNames: newTeams.map(team => team.name).sort(compareNames),
    deactivatedMemberNames: index.storedPeople
      .filter(person => person.isInFile && !person.isActive)
      .map(person => person.name)
      .sort(compareNames),
    save: () => saveMembers(context, { plans, rolePlans, newTeams }),
  };
}
