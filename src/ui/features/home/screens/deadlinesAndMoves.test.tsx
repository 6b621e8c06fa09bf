import { screen } from '@testing-library/react-native';

import {
  buildMatchItem,
  buildTrainingItem,
  getLocalInstant,
} from '@dev/fakeServer/fixtures/activities';
import { press, TestApp } from '@dev/testing/TestApp';

async function launchWithLaterEvent(answerDeadline?: string) {
  const event = buildTrainingItem({
    itemType: 'event',
    title: 'Team weekend',
    startsAt: getLocalInstant('2027-05-21T17:00'),
    answerDeadline,
  });
  const app = new TestApp({ laterEvents: [event] });
  await app.launch();
  return app;
}

describe('an event beyond the 60 days', () => {
  it('is listed under Later, with its date', async () => {
    await launchWithLaterEvent();

    expect(screen.getByRole('heading', { name: 'Later' })).toBeVisible();
    expect(screen.getByRole('button', { name: /Team weekend/ })).toHaveTextContent(/Fri 21 May/);
  });

  it('keeps a saved answer after a restart without a response', async () => {
    const app = await launchWithLaterEvent();
    app.server.hang('getHome');

    await press('Sanne Visser: Not answered');
    await app.restart();

    expect(screen.getByRole('button', { name: 'Sanne Visser: Present' })).toBeVisible();
  });
});

describe('the "To answer" filter', () => {
  it.each([
    ['2027-03-25T23:00', 'To answer 1'],
    ['2027-03-26T00:00', 'To answer'],
  ])('with an activity at %s reads "%s"', async (start, expectedLabel) => {
    await new TestApp({
      agenda: [buildTrainingItem({ startsAt: getLocalInstant(start) })],
    }).launch();

    expect(screen.getByRole('radio', { name: expectedLabel })).toBeVisible();
  });

  it.each([
    ['2027-03-10', 'To answer 1'],
    ['2027-03-25', 'To answer 1'],
    ['2027-03-26', 'To answer'],
    [undefined, 'To answer'],
  ])(
    'with a later event whose answerDeadline is %s reads "%s"',
    async (deadline, expectedLabel) => {
      await launchWithLaterEvent(deadline);

      expect(screen.getByRole('radio', { name: expectedLabel })).toBeVisible();
    },
  );
});

describe('the deadline tag', () => {
  it.each([
    ['2027-03-10', 'Answer overdue'],
    ['2027-03-11', 'Answer by today'],
    ['2027-03-12', 'Answer by tomorrow'],
    ['2027-04-30', 'Answer by 30 April'],
  ])('for %s reads "%s"', async (deadline, expectedLabel) => {
    await launchWithLaterEvent(deadline);

    expect(screen.getByText(expectedLabel)).toBeVisible();
  });

  it('is removed once the family has answered', async () => {
    await launchWithLaterEvent('2027-03-12');

    await press('Sanne Visser: Not answered');

    expect(screen.queryByText(/^Answer by/)).toBeNull();
  });
});

describe('the tag of a moved activity', () => {
  it.each([
    ['Was 10:15', { date: '2027-03-12', startsAt: getLocalInstant('2027-03-12T10:15') }],
    ['Was Sat 13 March', { date: '2027-03-13', startsAt: getLocalInstant('2027-03-13T10:15') }],
    ['Was Sun 14 March', { date: '2027-03-14' }],
  ])('reads "%s" on the next match and on another card', async (expectedLabel, movedFrom) => {
    const agenda = [buildMatchItem({ movedFrom }), buildTrainingItem({ movedFrom })];

    await new TestApp({ agenda }).launch();

    expect(screen.getAllByText(expectedLabel)).toHaveLength(2);
  });
});
