import { sql } from 'kysely';

import type { ChangeContext } from '../../../context';
import { matchAnyId } from '../../../db/expressions';
import type { ActivityEdit } from '../records/ActivityChange';
import type { ActivityRecord } from '../records/activityQueries';

/** A move within this time of the previous one corrects it, and keeps that one's origin. */
const correctionWindowMs = 60 * 60_000;

interface Start {
  date: string;
  /** Null when the time is not known. */
  startsAt: Date | null;
}

/** The start from which an activity was moved at `movedAt`. */
interface Move extends Start {
  movedAt: Date;
}

function getStart({ localDate, isTimeKnown, startsAt }: ActivityRecord): Start {
  return { date: localDate, startsAt: isTimeKnown ? startsAt : null };
}

function isSameStart(first: Start, second: Start): boolean {
  return first.date === second.date && first.startsAt?.getTime() === second.startsAt?.getTime();
}

/** Setting the first time on the same date is no move. */
function isMove(from: Start, to: Start): boolean {
  return from.startsAt === null ? from.date !== to.date : !isSameStart(from, to);
}

/** Returns the move to store for an edit, or undefined when the activity is at its origin again. */
function findMove(
  { before, after }: ActivityEdit,
  storedMove: Move | undefined,
  now: Date,
): Move | undefined {
  const [from, to] = [getStart(before), getStart(after)];
  const isCorrection =
    storedMove !== undefined && now.getTime() - storedMove.movedAt.getTime() < correctionWindowMs;
  const origin = isCorrection ? storedMove : from;
  const move = isMove(from, to) ? { ...origin, movedAt: now } : storedMove;
  return move && isMove(move, to) ? move : undefined;
}

async function loadMoves({ db }: ChangeContext, ids: string[]): Promise<Map<string, Move>> {
  const rows = await db
    .selectFrom('activities')
    .select(['id', 'movedAt', 'previousDate as date', 'previousStartsAt as startsAt'])
    .where('id', '=', matchAnyId(ids))
    .where('movedAt', 'is not', null)
    .$narrowType<{ movedAt: Date; date: string }>()
    .execute();
  return new Map(rows.map(row => [row.id, row]));
}

/** Stores the previous start of each activity whose start `edits` have changed. */
export async function recordMoves(context: ChangeContext, edits: ActivityEdit[]): Promise<void> {
  const { db, now } = context;
  const startEdits = edits.filter(
    edit => !isSameStart(getStart(edit.before), getStart(edit.after)),
  );
  if (startEdits.length === 0) return;
  const ids = startEdits.map(({ after }) => after.id);
  const storedMoves = await loadMoves(context, ids);
  const moves = startEdits.map(edit => findMove(edit, storedMoves.get(edit.after.id), now));
  const dates = moves.map(move => move?.date ?? null);
  const startTimes = moves.map(move => move?.startsAt ?? null);
  const moveTimes = moves.map(move => move?.movedAt ?? null);
  const moveRows = db.selectNoFrom([
    sql<string>`unnest(${ids}::uuid[])`.as('id'),
    sql<string | null>`unnest(${dates}::date[])`.as('previousDate'),
    sql<Date | null>`unnest(${startTimes}::timestamptz[])`.as('previousStartsAt'),
    sql<Date | null>`unnest(${moveTimes}::timestamptz[])`.as('movedAt'),
  ]);
  await db
    .updateTable('activities')
    .from(moveRows.as('moves'))
    .set(eb => ({
      previousDate: eb.ref('moves.previousDate'),
      previousStartsAt: eb.ref('moves.previousStartsAt'),
      movedAt: eb.ref('moves.movedAt'),
    }))
    .whereRef('activities.id', '=', 'moves.id')
    .execute();
}
