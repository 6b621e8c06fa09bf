import { screen } from '@testing-library/react-native';

import { buildPot, potManagerFixture } from '@dev/fakeServer/fixtures/pot';
import { getSentEntries, openPot } from '@dev/testing/openPot';
import { enterText, press } from '@dev/testing/TestApp';

describe('deposits', () => {
  async function enterDeposit(direction: string, amountText: string) {
    const app = await openPot(buildPot({ canManage: true }));
    await press(/Sofía García/);
    await press(direction, 'radio');
    await enterText('Amount in euros', amountText);
    return app;
  }

  it.each(['15,38', '15.38'])('sends "%s" as 1538 cents', async amountText => {
    const app = await enterDeposit('Deposit', amountText);

    await press('Save');

    expect(getSentEntries(app)).toMatchObject([
      { kind: 'deposit', amountCents: 1538, memberId: potManagerFixture.memberId },
    ]);
  });

  it.each([
    ['Deposit', '1.000,50', 'Enter an amount like 12.50.'],
    ['Refund', '5', 'This is required.'],
  ])('rejects a %s of "%s" without a note', async (direction, amountText, expectedError) => {
    const app = await enterDeposit(direction, amountText);

    await press('Save');

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(getSentEntries(app)).toEqual([]);
  });

  it('sends a refund as a negative amount', async () => {
    const app = await enterDeposit('Refund', '5');
    await enterText('What is it for?', 'Flowers');

    await press('Save');

    expect(getSentEntries(app)).toMatchObject([{ amountCents: -500, note: 'Flowers' }]);
  });
});
