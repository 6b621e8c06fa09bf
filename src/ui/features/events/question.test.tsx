import { fireEvent, screen } from '@testing-library/react-native';

import { buildParticipant } from '@dev/fakeServer/fixtures/matches';
import { createFixtureId } from '@dev/fakeServer/fixtures/session';
import { openEventDetail, pressMenuAction } from '@dev/testing/openScreens';
import { enterText, press, setSwitch } from '@dev/testing/TestApp';
import type { Participant } from '@stickside/contract';

const question = 'Any allergies?';

function openQuestion(participant?: Partial<Participant>) {
  return openEventDetail({ question, participants: [buildParticipant(participant)] });
}

async function enterReply(reply: string) {
  await press(/Reply for Sanne/);
  await enterText(question, reply);
  await press('Save');
}

function pressAnswerButton() {
  const [button] = screen.getAllByRole('button', { name: 'Sanne Visser: Not answered' });
  if (button) fireEvent.press(button);
}

describe('a reply', () => {
  it('is sent with the current state and reason', async () => {
    const { server } = await openQuestion({ state: 'absent', reason: 'Ill' });

    await enterReply('No nuts');

    expect(server.getRequests('setAttendance')).toMatchObject([
      { body: { state: 'absent', reason: 'Ill', reply: 'No nuts' } },
    ]);
  });

  it('is shown while it is queued offline', async () => {
    const app = await openQuestion();
    await app.setConnected(false);

    await enterReply('No nuts');

    expect(screen.getByRole('button', { name: /No nuts.*Reply for Sanne/ })).toBeVisible();
  });

  it('stays in the outbox after a later tap and a restart', async () => {
    const app = await openQuestion();
    await app.setConnected(false);
    await enterReply('No nuts');
    pressAnswerButton();
    await app.restart();

    await app.setConnected(true);

    expect(app.server.getRequests('setAttendance')).toMatchObject([
      { body: { state: 'present', reply: 'No nuts', expectedQuestion: question } },
    ]);
  });

  it('is removed by blank text', async () => {
    const { server } = await openQuestion({ reply: 'No nuts' });

    await enterReply('');

    expect(server.getRequests('setAttendance')[0]?.body.reply).toBeNull();
    expect(screen.getByText('No reply yet')).toBeVisible();
  });

  it('has no line limit on the attendance list', async () => {
    await openQuestion({ memberId: createFixtureId(), name: 'Isa Smit', reply: 'No nuts' });

    expect(screen.getByText('No nuts').props.numberOfLines).toBeUndefined();
  });
});

describe('editing a question that has replies', () => {
  it.each([true, false])('sends keepsReplies=%s', async keepsReplies => {
    const { server } = await openQuestion({ reply: 'No nuts' });
    await pressMenuAction('Edit event');

    await enterText('Question (optional)', 'Any diets?');
    await setSwitch('Keep the reply so far', keepsReplies);
    await press('Save');

    expect(server.getRequests('updateEvent')[0]?.body).toEqual({
      question: 'Any diets?',
      keepsReplies,
    });
  });

  it('warns that a blank question deletes them', async () => {
    await openQuestion({ reply: 'No nuts' });
    await pressMenuAction('Edit event');

    await enterText('Question (optional)', '');

    expect(screen.getByText('Removing the question also deletes its reply.')).toBeVisible();
  });
});
