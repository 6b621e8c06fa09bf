import {
  compareNames,
  type ImportChangedField,
  type ImportResult,
  type ImportValueChange,
} from '@stickside/contract';

import type { Caller } from '../../../access/caller';
import type { ImportOutcome } from '../ImportPlan';
import type { MemberPlan } from './MemberPlan';
import type { NamedRole } from './memberQueries';
import type { RolePlan } from './planRoles';

type Values = ImportValueChange['newValues'];

function listTextValues(...texts: (string | null | undefined)[]): Values {
  return texts.flatMap(text => (text ? { text } : []));
}

function listRoleValues(roles: NamedRole[]): Values {
  return roles.map(({ teamName, role }) => ({ text: teamName, role }));
}

function listChanges(plan: MemberPlan, caller: Caller): ImportValueChange[] {
  const { person, values, contactChange, currentRoles, newRoles, deletedRoles, newParents } = plan;
  const { stored, linkedParents } = person;
  if (!stored) return [];
  const changes = (['memberNumber', 'name'] as const)
    .filter(field => values[field] !== stored[field])
    .map((field): ImportValueChange => ({
      field,
      oldValues: listTextValues(stored[field]),
      newValues: listTextValues(values[field]),
    }));
  if (contactChange) {
    const isHidden = person.isContactHiddenFrom(caller);
    const fields = (['email', 'phone'] as const).filter(field => values[field] !== stored[field]);
    changes.push({
      field: 'contactDetails',
      oldValues: isHidden ? undefined : listTextValues(...fields.map(field => stored[field])),
      newValues: listTextValues(...fields.map(field => values[field])),
    });
  }
  if (newRoles.length + deletedRoles.length > 0) {
    const remainingRoles = currentRoles.filter(role => !deletedRoles.includes(role));
    changes.push({
      field: 'roles',
      oldValues: listRoleValues(currentRoles),
      newValues: listRoleValues([...remainingRoles, ...newRoles]),
    });
  }
  if (newParents.length > 0) {
    changes.push({
      field: 'parents',
      oldValues: linkedParents.map(({ name }) => ({ text: name })),
      newValues: [...linkedParents, ...newParents].map(({ name }) => ({ text: name })),
    });
  }
  return changes;
}

export function buildMemberOutcome(plan: MemberPlan, caller: Caller): ImportOutcome {
  const changes = listChanges(plan, caller);
  return {
    ...plan.position,
    title: plan.values.name,
    isNew: !plan.person.stored,
    changedFields: changes.map(change => change.field),
    changes,
  };
}

/** Lists the new links, and the current links of each parent whose address changes. */
export function listAccessGrants(
  plans: MemberPlan[],
  caller: Caller,
): ImportResult['accessGrants'] {
  const plansByPerson = new Map(plans.map(plan => [plan.person, plan]));
  return plans.flatMap(({ person: parent, values, contactChange }) => {
    const newEmail = contactChange?.email;
    const email = parent.isContactHiddenFrom(caller) ? newEmail : values.email;
    return [...new Set(parent.children)]
      .filter(child =>
        child.linkedParents.includes(parent)
          ? newEmail
          : plansByPerson.get(child)?.newParents.includes(parent),
      )
      .map(child => ({
        parentName: values.name,
        parentEmail: email ?? undefined,
        isNewMember: !parent.stored,
        childName: plansByPerson.get(child)?.values.name ?? child.name,
      }));
  });
}

/** Includes members without a stored number, because that fact is hidden too. */
export function listErasedPhoneNames(plans: MemberPlan[]): string[] {
  return plans.flatMap(({ person, values, contactChange }) =>
    person.stored?.contactHidden && contactChange?.email && !contactChange.phone ? values.name : [],
  );
}

export function listRetainedEdits(plan: MemberPlan): ImportResult['retainedEdits'] {
  const fields = new Set<ImportChangedField>(
    plan.retainedFields.map(field =>
      field === 'email' || field === 'phone' ? 'contactDetails' : field,
    ),
  );
  if (plan.hasRetainedEdit) fields.add('roles');
  return [...fields].map(field => ({ ...plan.position, title: plan.values.name, field }));
}

/** Returns the list `listName` of all `plans`, ordered by team and member. */
export function describeRoles(
  plans: RolePlan[],
  listName: 'missingRoles' | 'endedRoles',
): ImportResult['missingRoles'] {
  return plans
    .flatMap(plan => plan[listName].map(role => ({ ...role, memberName: plan.person.name })))
    .sort(
      (first, second) =>
        compareNames(first.teamName, second.teamName) ||
        compareNames(first.memberName, second.memberName),
    );
}
