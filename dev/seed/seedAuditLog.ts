import type { Insertable } from 'kysely';

import type { AuditEntries } from '@server/db/tables';

import { demoLogins } from '../demoLogins';
import { getDemoInstant, type DemoClub } from './DemoClub';

type DemoEntry = Pick<
  Insertable<AuditEntries>,
  'action' | 'memberId' | 'parentId' | 'teamName' | 'role' | 'rowCount'
> & { actorId?: string; isImport?: boolean };

export async function seedAuditLog(demo: DemoClub): Promise<void> {
  const { db, clubId, getId } = demo;
  const parentId = getId(demoLogins.parent.name);
  const childId = getId('Tijn Visser');
  const trainerId = getId(demoLogins.trainer.name);
  const entries: [dayOffset: number, time: string, entry: DemoEntry][] = [
    [-9, '20:05', { action: 'matchesImported', rowCount: 48, isImport: true }],
    [-9, '20:20', { action: 'coordinatorGranted', memberId: getId(demoLogins.coordinator.name) }],
    [-4, '19:12', { action: 'memberCreated', memberId: childId }],
    [-4, '19:13', { action: 'parentLinked', memberId: childId, parentId }],
    [-4, '21:40', { action: 'phoneChanged', memberId: childId, actorId: parentId }],
    [-1, '09:26', { action: 'roleAdded', memberId: trainerId, teamName: 'MO14-1', role: 'coach' }],
    [-1, '17:48', { action: 'emailChanged', memberId: getId(demoLogins.player.name) }],
  ];
  const rows = entries.map(([dayOffset, time, entry]) => ({
    clubId,
    actorId: getId(demoLogins.admin.name),
    isImport: false,
    createdAt: getDemoInstant(demo, dayOffset, time),
    ...entry,
  }));
  await db.insertInto('auditEntries').values(rows).execute();
}
