import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCandidate, buildTask } from '@dev/fakeServer/fixtures/matches';
import { memberFixture } from '@dev/fakeServer/fixtures/session';
import { openEventDetail, openMatch } from '@dev/testing/openScreens';
import { advanceTimers, enterText, press } from '@dev/testing/TestApp';
import type { Task } from '@stickside/contract';

describe('a manager', () => {
  const candidate = buildCandidate({ name: 'Marieke Smit', childNames: ['Isa Smit'] });
  const assignment = {
    state: 'assigned',
    assigneeId: candidate.id,
    assigneeName: candidate.name,
  } as const;

  async function openAsManager(tasks: Task[] = []) {
    const { app } = await openMatch({ canAddTask: true, tasks });
    app.server.respond('listTaskCandidates', { items: [candidate] });
    return app;
  }

  it('adds a suggested task and assigns it', async () => {
    const app = await openAsManager();
    app.server.respond('createTask', buildTask({ title: 'Fruit', ...assignment }));

    await press('Tasks: Add');
    await press('Fruit', 'radio');
    await press(/Parent of Isa · No tasks yet/, 'radio');
    await press('Assign to Marieke');

    expect(app.server.getRequests('createTask')).toMatchObject([
      { body: { title: 'Fruit', assigneeId: candidate.id } },
    ]);
    expect(screen.getByText('Asked')).toBeVisible();
  });

  it('sees that an assignee is away', async () => {
    await openAsManager([buildTask({ ...assignment, isAssigneeAway: true })]);

    expect(screen.getByText('Away that day')).toBeVisible();
  });

  it('must name a task that is not a suggested one', async () => {
    const app = await openAsManager();

    await press('Tasks: Add');
    await press('Other…', 'radio');
    await press('Add a task');

    expect(screen.getByText('This is required.')).toBeVisible();
    expect(app.server.getRequests('createTask')).toEqual([]);
  });

  it('keeps a typed title when Other is pressed again', async () => {
    await openAsManager();
    await press('Tasks: Add');
    await press('Other…', 'radio');
    await enterText('What needs doing?', 'Bar duty');

    await press('Other…', 'radio');

    expect(screen.getByDisplayValue('Bar duty')).toBeVisible();
  });

  it('retries a failed save with the same id and title', async () => {
    const app = await openAsManager();
    app.server.fail('createTask', 'internal');

    await press('Tasks: Add');
    await press('Other…', 'radio');
    await enterText('What needs doing?', 'Bar duty');
    await press('Add a task');
    await press('Add a task');

    const [firstRequest, secondRequest] = app.server.getRequests('createTask');
    expect(firstRequest?.body.id).toBeDefined();
    expect(secondRequest?.body).toEqual({
      id: firstRequest?.body.id,
      title: 'Bar duty',
      assigneeId: null,
      isOpenToVolunteers: false,
    });
  });

  it('assigns an open task from its row', async () => {
    const task = buildTask({ canEdit: true });
    const app = await openAsManager([task]);
    app.server.respond('updateTask', { ...task, ...assignment });

    await press('Assign: Driver');
    await press(/Marieke/, 'radio');
    await press('Assign to Marieke');

    expect(screen.getByText('Asked')).toBeVisible();
  });

  it('gives an open task to the first volunteer', async () => {
    const task = buildTask({ canEdit: true });
    const app = await openAsManager([task]);
    app.server.respond('updateTask', { ...task, isOpenToVolunteers: true });

    await press('Assign: Driver');
    await press(/The first volunteer/, 'radio');
    await press('Ask the team');

    expect(app.server.getRequests('updateTask')).toMatchObject([
      { body: { isOpenToVolunteers: true } },
    ]);
    expect(screen.getByText('Volunteer wanted')).toBeVisible();
  });

  it('unassigns a task', async () => {
    const task = buildTask({ canEdit: true, ...assignment });
    const app = await openAsManager([task]);
    app.server.respond('updateTask', task);

    await press(/Marieke/);
    await press('Edit or reassign');
    await press('Nobody yet', 'radio');
    await press('Save');

    expect(app.server.getRequests('updateTask').map(({ body }) => body)).toEqual([
      { assigneeId: null },
    ]);
  });

  it('removes a task after confirming', async () => {
    const app = await openAsManager([buildTask({ canEdit: true })]);
    app.server.respond('deleteTask', undefined);

    await press(/Nobody yet/);
    await press('Remove task');

    expect(app.services.dialogs.confirmations).toMatchObject([{ title: 'Remove “Driver”?' }]);
    expect(screen.queryByText('Driver')).toBeNull();
  });
});

describe('an assignee', () => {
  const assignedTask = buildTask({
    state: 'assigned',
    assigneeId: memberFixture.id,
    assigneeName: memberFixture.name,
    canAccept: true,
    canDecline: true,
  });
  const acceptedTask: Task = {
    ...assignedTask,
    state: 'accepted',
    canAccept: false,
    canComplete: true,
  };

  /** An unanswered task has its buttons twice: on top of the screen and in the task list. */
  async function answerTask(label: string) {
    const [topButton] = screen.getAllByRole('button', { name: `${label}: Driver` });
    if (topButton) fireEvent.press(topButton);
    await advanceTimers(50);
  }

  it('accepts a task', async () => {
    const { app } = await openMatch({ tasks: [assignedTask] });
    app.server.respond('acceptTask', acceptedTask);

    await answerTask('Accept');

    expect(screen.getByText('Accepted')).toBeVisible();
  });

  it('sends the shown date and title with an acceptance', async () => {
    const { app, match } = await openMatch({ tasks: [assignedTask] });
    app.server.respond('acceptTask', acceptedTask);

    await answerTask('Accept');

    expect(app.server.getRequests('acceptTask')).toMatchObject([
      { body: { expectedStartsAt: match.startsAt, expectedTitle: 'Driver' } },
    ]);
  });

  it('sees the renamed task after `dutyChanged`', async () => {
    const { app, match } = await openMatch({ tasks: [assignedTask] });
    app.server.fail('acceptTask', 'dutyChanged');
    app.server.respond('getMatch', { ...match, tasks: [{ ...assignedTask, title: 'Laundry' }] });

    await answerTask('Accept');

    expect(screen.getByText(/^This duty or its day has changed/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Accept: Laundry' })).toHaveLength(2);
  });

  it('declines a task after confirming, which then says who declined', async () => {
    const { app } = await openMatch({ tasks: [assignedTask] });
    const declines = [{ memberId: memberFixture.id, name: 'Sanne Visser' }];
    app.server.respond('declineTask', buildTask({ id: assignedTask.id, declines }));

    await answerTask('Decline');
    fireEvent.press(screen.getByLabelText('Decline'));
    await advanceTimers(50);

    expect(screen.getByText('Sanne Visser declined')).toBeVisible();
  });

  it('completes an accepted task', async () => {
    const { app } = await openMatch({ tasks: [acceptedTask] });
    app.server.respond('completeTask', { ...acceptedTask, state: 'done' });

    await press(/Assigned to you/);
    await press('Mark as done');

    expect(screen.getByText('Done')).toBeVisible();
  });

  it('sees an offline error when accepting without a connection', async () => {
    const { app } = await openMatch({ tasks: [assignedTask] });
    act(() => app.services.network.setConnected(false));

    await answerTask('Accept');

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(app.server.getRequests('acceptTask')).toEqual([]);
  });
});

describe('a volunteer', () => {
  const task = buildTask({ isOpenToVolunteers: true, canVolunteer: true });

  it('takes the task with one tap', async () => {
    const { app } = await openMatch({ tasks: [task] });
    app.server.respond(
      'volunteerForTask',
      buildTask({ id: task.id, state: 'accepted', assigneeId: memberFixture.id }),
    );

    await press("I'll do it: Driver");

    expect(screen.getByText('Assigned to you')).toBeVisible();
  });

  it('sees who has the task after `taskTaken`', async () => {
    const { app, match } = await openMatch({ tasks: [task] });
    app.server.fail('volunteerForTask', 'taskTaken');
    const takenTask = buildTask({ id: task.id, state: 'accepted', assigneeName: 'Marieke Smit' });
    app.server.respond('getMatch', { ...match, tasks: [takenTask] });

    await press("I'll do it: Driver");

    expect(screen.getByText(/^Someone else was first/)).toBeOnTheScreen();
    expect(screen.getByText('Marieke Smit')).toBeVisible();
  });
});

it("adds a task to a team event through the event's routes", async () => {
  const app = await openEventDetail({ canAddTask: true, tasks: [] });
  app.server.hang('getEvent');
  app.server.respond('listEventTaskCandidates', {
    items: [buildCandidate({ name: 'Daan de Wit' })],
  });
  app.server.respond(
    'createEventTask',
    buildTask({ state: 'assigned', assigneeName: 'Daan de Wit' }),
  );

  await press('Tasks: Add');
  await press(/Daan/, 'radio');
  await press('Assign to Daan');

  expect(screen.getByText('Asked')).toBeVisible();
});
