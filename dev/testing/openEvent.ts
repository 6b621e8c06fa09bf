import { buildEventDetail, buildLocation, buildOwnRole } from '../fakeServer/fixtures/planning';
import { createFixtureId } from '../fakeServer/fixtures/session';
import { press, TestApp } from './TestApp';

export const youthTeam = { id: createFixtureId(), name: 'MO14-1' };
export const pavilion = buildLocation('Beach pavilion', { address: 'Strandslag 1' });
export const ground = buildLocation('Sportpark Duinrand');
export const pitch = buildLocation('Pitch 1', { parentId: ground.id });

export async function launchAsManager(event = buildEventDetail()): Promise<TestApp> {
  const familyRoles = [
    buildOwnRole('manager', youthTeam),
    buildOwnRole('manager'),
    buildOwnRole('player', { id: createFixtureId(), name: 'Veterinnen A' }),
  ];
  const app = new TestApp({ agenda: [event], member: { familyRoles } });
  app.server.respond('getEvent', event);
  app.server.respond('createEvent', event);
  app.server.respond('updateEvent', event);
  app.server.respond('listLocations', { items: [pavilion, ground, pitch], canCreate: true });
  await app.launch();
  return app;
}

export async function openEvent(event = buildEventDetail()): Promise<TestApp> {
  const app = await launchAsManager(event);
  await press(/Pancake dinner/);
  return app;
}

export async function openEditForm(): Promise<TestApp> {
  const app = await openEvent();
  await press('More actions');
  await press('Edit event');
  return app;
}
