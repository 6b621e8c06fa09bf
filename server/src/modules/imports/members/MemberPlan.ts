import type { ImportRowPosition } from '@stickside/contract';

import type { Person } from './identity/Person';
import type { MergedMember } from './mergeMember';
import type { RolePlan } from './planRoles';

/** What the import does to one person. */
export interface MemberPlan extends MergedMember, RolePlan {
  position: ImportRowPosition;
  newParents: Person[];
}
