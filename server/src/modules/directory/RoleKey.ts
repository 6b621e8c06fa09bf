import type { Selectable } from 'kysely';

import type { TeamRoles } from '../../db/tables';

/** Identifies one role of one member in one team. */
export type RoleKey = Omit<Selectable<TeamRoles>, 'clubId'>;
