import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { buildEventDetail } from '@dev/fakeServer/fixtures/planning';
import { openEditForm, openEvent, pavilion } from '@dev/testing/openEvent';
import { enterText, pickDateTime, press, setSwitch } from '@dev/testing/TestApp';

describe('editing an event', () => {
  it('sends only the changed title', async () => {
    const { server } = await openEditForm();

    await enterText('Title', 'Pizza night');
    await press('Save');

    expect(server.getRequests('updateEvent')[0]?.body).toEqual({ title: 'Pizza night' });
  });

  it('ends on the next day when the end time is after midnight', async () => {
    const { server } = await openEditForm();
    await pickDateTime(/^Start, date/, '2027-04-10');

    await pickDateTime(/^Start, time/, '21:00');
    await pickDateTime(/^End, time/, '01:30');
    await press('Save');

    expect(server.getRequests('updateEvent')[0]?.body.endsAt).toBe(
      getLocalInstant('2027-04-11T01:30'),
    );
  });

  it('sends an added location without the whole list', async () => {
    const { server } = await openEditForm();
    await press(/^Locations/);

    await press(/Beach pavilion/, 'checkbox');
    await press('Done');
    await press('Save');

    expect(server.getRequests('updateEvent')[0]?.body).toEqual({
      locationChanges: { addedIds: [pavilion.id], removedIds: [] },
    });
  });

  it.each([
    [true, "The players' parents are told that they are invited."],
    [false, "The players' parents are told that they are no longer invited."],
  ])('confirms a change of invitesParents to %s', async (invitesParents, message) => {
    const { services } = await openEvent(buildEventDetail({ invitesParents: !invitesParents }));
    await press('More actions');
    await press('Edit event');

    await setSwitch(/parents/i, invitesParents);
    await press('Save');

    expect(services.dialogs.confirmations).toMatchObject([{ message }]);
  });

  it('removes a location that is deselected after a failed save', async () => {
    const { server } = await openEditForm();
    server.fail('updateEvent', 'internal');
    async function togglePavilionAndSave() {
      await press(/^Locations/);
      await press(/Beach pavilion/, 'checkbox');
      await press('Done');
      await press('Save');
    }
    await togglePavilionAndSave();

    await togglePavilionAndSave();

    expect(server.getRequests('updateEvent')[1]?.body).toEqual({
      locationChanges: { addedIds: [], removedIds: [pavilion.id] },
    });
  });

  it('shows no confirmation for a changed title', async () => {
    const { services } = await openEditForm();

    await enterText('Title', 'Pizza night');
    await press('Save');

    expect(services.dialogs.confirmations).toEqual([]);
  });

  it('says which answers count after a move to another day', async () => {
    const { services } = await openEditForm();

    await pickDateTime(/^Start, date/, '2027-03-19');
    await press('Save');

    expect(services.dialogs.confirmations[0]?.message).toMatch(
      /Only answers given for that day count/,
    );
  });
});
