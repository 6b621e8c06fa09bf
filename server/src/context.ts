import type { Club } from '@stickside/contract';

import type { Caller, MemberCaller } from './access/caller';
import type { SigningContext } from './access/urlSignatures';
import type { Database, Transaction } from './db/database';

/**
 * What a request and a job can both provide. A function that locks rows, or whose statements must
 * commit together, takes its context with `Transaction` as `Db`.
 */
export interface BaseContext<Db extends Database = Database> {
  db: Db;
  now: Date;
}

/** For a function that needs the server's secret, but no club or caller. */
export interface PublicContext<Db extends Database = Database>
  extends BaseContext<Db>, SigningContext {}

/** For a function that reads or changes the rows of one club. */
export interface ClubContext<Db extends Database = Database> extends BaseContext<Db> {
  club: Club;
}

/** For a function whose result depends on the rights of a member or guest. */
export interface CallerContext<Db extends Database = Database>
  extends ClubContext<Db>, SigningContext {
  caller: Caller;
}

/** For a function that checks the rights of a signed-in member. */
export interface MemberContext<Db extends Database = Database> extends CallerContext<Db> {
  caller: MemberCaller;
}

/** For the consequences of a change. `caller` made the change; a job has no caller. */
export interface ChangeContext extends ClubContext<Transaction> {
  caller?: Pick<MemberCaller, 'memberId'> & Partial<Pick<MemberCaller, 'sessionId'>>;
  /** Set while an import saves its rows. */
  isImport?: boolean;
  /** When set, `enqueueNotifications` adds the ids of its recipients, except those who only follow a team. */
  notifiedMemberIds?: Set<string>;
  /** When set, `applyActivityChanges` adds the ids of the changed and deleted activities. */
  changedActivityIds?: Set<string>;
  /** When set, `unlinkParents` adds the ids of the children whose address it removes. */
  removedEmailMemberIds?: Set<string>;
}

/** For a change that records a member's former values, whose hashes need the server's secret. */
export interface MemberChangeContext extends ChangeContext, SigningContext {}
