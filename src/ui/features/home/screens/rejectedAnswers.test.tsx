import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildMatchItem, buildTrainingItem } from '@dev/fakeServer/fixtures/activities';
import { clubFixture, createFixtureId, memberFixture } from '@dev/fakeServer/fixtures/session';
import { buildSessionItems } from '@dev/storageItems';
import { advanceTimers, press, TestApp } from '@dev/testing/TestApp';

const agenda = [
  buildMatchItem(),
  buildTrainingItem(),
  buildTrainingItem({ itemType: 'event', title: 'Bowling' }),
  buildTrainingItem({ itemType: 'event', title: 'Barbecue' }),
];
const cardTitle = "4 answers weren't saved";

async function launchWithRejectedAnswers() {
  const app = new TestApp({ agenda });
  await app.launch();
  await app.setConnected(false);
  for (const button of screen.getAllByRole('button', { name: 'Sanne Visser: Not answered' })) {
    fireEvent.press(button);
  }
  await advanceTimers(50);
  app.server.fail('setAttendance', 'activityCancelled');
  await app.setConnected(true);
  return app;
}

describe('four rejected offline answers', () => {
  it('show one toast', async () => {
    const announce = jest.mocked(AccessibilityInfo).announceForAccessibility.mockClear();

    await launchWithRejectedAnswers();

    expect(announce.mock.calls).toEqual([["4 answers weren't saved. They are listed on Home."]]);
  });

  it('are named on Home after a restart', async () => {
    const app = await launchWithRejectedAnswers();

    await app.restart();

    for (const name of [
      'Duinrand D2 – Zwaluwen D3',
      'Training Dames 2',
      'Bowling · Dames 2',
      'Barbecue · Dames 2',
    ]) {
      expect(screen.getByText(name)).toBeVisible();
    }
    expect(screen.getAllByText(/Fri 12 March · Sanne: Present/)).toHaveLength(4);
    expect(screen.getAllByText(/This activity has been cancelled/)).toHaveLength(4);
  });

  it('stay dismissed after a restart', async () => {
    const app = await launchWithRejectedAnswers();

    await press('Dismiss');
    await app.restart();

    expect(screen.queryByText(cardTitle)).toBeNull();
  });

  it('are hidden from another member on the same phone', async () => {
    const app = await launchWithRejectedAnswers();
    const session = { club: clubFixture, member: { ...memberFixture, id: createFixtureId() } };
    screen.unmount();
    Object.assign(app.services.keyValueStorage.items, buildSessionItems(session, 'test-token'));

    await app.launch();

    expect(screen.getByText('Bowling')).toBeVisible();
    expect(screen.queryByText(cardTitle)).toBeNull();
  });

  it('become three when one is answered again and saved', async () => {
    const app = await launchWithRejectedAnswers();
    app.server.respond('setAttendance', ({ body }) => ({
      ...body,
      id: body.itemId,
      reason: undefined,
      updatedAt: '2027-03-11T12:00:00Z',
      isSuperseded: false,
    }));

    fireEvent.press(screen.getAllByRole('button', { name: 'Sanne Visser: Not answered' })[0]);

    expect(await screen.findByText("3 answers weren't saved")).toBeVisible();
  });
});
