import { screen } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { buildCandidate, buildTask, managerPermissions } from '@dev/fakeServer/fixtures/matches';
import { openMatch, pressMenuAction } from '@dev/testing/openScreens';
import { enterText, press, pullToRefresh } from '@dev/testing/TestApp';
import type { MatchDetail } from '@stickside/contract';

const candidate = buildCandidate({ name: 'Daan de Wit' });
const otherMember = buildCandidate({ name: 'Joost Hendriks' });

async function openAsManager(overrides: Partial<MatchDetail> = {}) {
  const { app, match } = await openMatch({ ...managerPermissions, ...overrides });
  app.server.respond('listMatchCandidates', { items: [candidate], hasMore: false });
  app.server.respond('listTaskCandidates', { items: [candidate] });
  async function refetchMatch(changes: Partial<MatchDetail>) {
    app.server.respond('getMatch', { ...match, ...changes });
    await pullToRefresh();
  }
  const getBodies = (routeName: 'updateMatch' | 'updateAssignments' | 'updateTask') =>
    app.server.getRequests(routeName).map(({ body }) => body);
  return { app, refetchMatch, getBodies };
}

describe("a sheet that is open while a refetch brings someone else's edit", () => {
  it.each([
    ['Referees: Add', 'refereeMembers', 'refereeMemberIds'],
    ['Choose substitutes', 'substitutes', 'substituteIds'],
  ])('sends only the member added through "%s"', async (buttonName, listName, fieldName) => {
    const { refetchMatch, getBodies } = await openAsManager();
    await press(buttonName);
    await refetchMatch({ [listName]: [otherMember] });

    await press(/Daan/, 'checkbox');
    await press(/^Save/);

    expect(getBodies('updateAssignments')).toEqual([{ add: { [fieldName]: [candidate.id] } }]);
  });

  it('sends only the edited referee codes', async () => {
    const { refetchMatch, getBodies } = await openAsManager({
      canSetRefereeCodes: true,
      codes: ['OLD'],
      refereeCodes: [],
    });
    await pressMenuAction('Edit codes');
    await refetchMatch({ codes: ['NEW'] });

    await enterText('Referee codes', '902 318');
    await press('Save');

    expect(getBodies('updateMatch')).toEqual([{ refereeCodes: ['902 318'] }]);
  });

  it.each([
    ['stored', getLocalInstant('2027-03-13T09:00')],
    ['suggested', undefined],
  ])('sends the note without the %s meeting time', async (_description, meetAt) => {
    const { app, refetchMatch, getBodies } = await openAsManager({ meetAt });
    await pressMenuAction('Meeting time and note');
    await refetchMatch({ meetAt: getLocalInstant('2027-03-13T08:00') });

    await enterText('Note for the team', 'Both shirts');
    await press('Save');

    expect(getBodies('updateMatch')).toEqual([{ note: 'Both shirts' }]);
    expect(app.services.dialogs.confirmations).toEqual([]);
  });

  it('sends only the corrected side of the score', async () => {
    const { refetchMatch, getBodies } = await openAsManager({
      status: 'played',
      scoreHome: 2,
      scoreAway: 1,
    });
    await pressMenuAction('Edit the score');
    await refetchMatch({ scoreHome: 3 });

    await press('Add a goal for Zwaluwen D3');
    await press('Save');

    expect(getBodies('updateMatch')).toEqual([{ scoreAway: 2 }]);
  });

  it("sends only a task's new assignee", async () => {
    const task = buildTask({ canEdit: true });
    const { app, refetchMatch, getBodies } = await openAsManager({ tasks: [task] });
    app.server.respond('updateTask', task);
    await press('Assign: Driver');
    await refetchMatch({ tasks: [{ ...task, title: 'Bar duty' }] });

    await press(/Daan/, 'radio');
    await press('Assign to Daan');

    expect(screen.getByText('Bar duty')).toBeVisible();
    expect(getBodies('updateTask')).toEqual([{ assigneeId: candidate.id }]);
  });
});
