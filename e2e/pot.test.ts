import { expect, it, vi } from 'vitest';

import { createTeamMember } from '@dev/testing/factories/members';
import { createPotTeam } from '@dev/testing/factories/pot';

import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

async function openPot(member: { token: string }) {
  const phone = await openPhone({ as: member });
  await phone.openTab('More');
  await phone.press('Pot');
  return phone;
}

it('acceptance check 7, pot balance: 3 beers at 150 cents after a deposit of 1000 leave 550', async () => {
  const { team, manager } = await createPotTeam(server, { beerCents: null, lemonadeCents: null });
  const phone = await openPot(manager);
  await phone.press('Set prices');
  await phone.enterText('Beer price in euros', '1,50');
  await phone.press('Save');
  await phone.press(/^Sofía García/);
  await phone.enterText('Amount in euros', '10.00');
  await phone.press('Save');

  await phone.press(/^Log a round/);
  await phone.press('One more');
  await phone.press('One more');
  await phone.press(/^Log 3 beers/);

  await phone.waitForText('Your balance € 5.50');
  const { body } = await server.request('getPot', { as: manager, params: { id: team.id } });
  expect(body.balanceCents).toBe(550);
});

it('counts an equal drink after a dropped response as a second drink', async () => {
  const { team, player } = await createPotTeam(server);
  const phone = await openPot(player);
  await phone.dropNextResponse('**/pot/entries');
  await phone.press(/^Log 1 beer/);
  await phone.waitForText(/1 beer not confirmed/);
  await phone.setConnected(true);

  await phone.press(/^Log 1 beer/);

  await phone.waitForText('1 beer logged');
  const { body } = await server.request('getPot', { as: player, params: { id: team.id } });
  expect(body.balanceCents).toBe(-300);
});

it('counts a drink once when the player retries a dropped request', async () => {
  const { team, player } = await createPotTeam(server);
  const phone = await openPot(player);
  await phone.page.route('**/pot/entries', route => route.abort(), { times: 1 });
  await phone.press(/^Log 1 beer/);
  await phone.waitForText('Not confirmed');
  await phone.setConnected(true);

  await phone.press('Retry');

  await phone.waitForText('1 beer logged');
  const { body } = await server.request('getPot', { as: player, params: { id: team.id } });
  expect(body.balanceCents).toBe(-150);
});

it('rejects a drink whose price has changed, and shows the new price', async () => {
  const { team, manager, player } = await createPotTeam(server);
  const params = { id: team.id };
  const phone = await openPot(player);
  await phone.waitForText('Balances');
  await server.request('setPotPrices', { as: manager, params, body: { beerCents: 200 } });

  await phone.press(/^Log 1 beer/);

  await phone.waitForText(/1 beer now costs €\s2.00/);
  expect((await server.request('getPot', { as: player, params })).body.balanceCents).toBe(0);
});

it('logs one drink each for twelve teammates in 16 taps from Home', async () => {
  const { team, manager } = await createPotTeam(server);
  const names = Array.from({ length: 12 }, (_, index) => `Player ${index}`);
  for (const name of names) await createTeamMember(team, 'player', { name });
  const phone = await openPhone({ as: manager });
  const pressSpy = vi.spyOn(phone, 'press');

  await phone.openTab('More');
  await phone.press('Pot');
  await phone.press(/^Log for the team/);
  for (const name of names) await phone.press(`${name}: 1 beer more`);
  await phone.press('Save');

  await phone.waitForText('12 beers logged');
  const { body } = await server.request('getPot', { as: manager, params: { id: team.id } });
  expect(body.members.filter(member => member.balanceCents === -150)).toHaveLength(12);
  expect(pressSpy).toHaveBeenCalledTimes(16);
});

it.each([
  ['an equal', [], '2 beers logged', -300],
  ['an edited', ['Daan de Wit: 1 beer more'], '3 beers logged', -450],
])(
  'counts a round once after a dropped response and %s retry',
  async (_name, editLabels, expectedText, expectedBalanceCents) => {
    const { team, manager } = await createPotTeam(server);
    const phone = await openPot(manager);
    await phone.dropNextResponse('**/pot/rounds');
    await phone.press(/^Log for the team/);
    await phone.press('One each');
    await phone.press('Save');
    await phone.waitForText(/2 beers not confirmed/);
    await phone.setConnected(true);

    for (const label of editLabels) await phone.press(label);
    await phone.press('Save');

    await phone.waitForText(expectedText);
    const { body } = await server.request('getPot', { as: manager, params: { id: team.id } });
    expect(body.balanceCents).toBe(expectedBalanceCents);
  },
);
