import { demoLogins } from '@dev/demoLogins';
import type { Pot } from '@stickside/contract';

import type { Scene, SceneContext } from '../Scene';
import { rewriteResponse } from '../sceneSteps';

const { admin, parent, player, manager } = demoLogins;

async function openPot({ phone, t }: SceneContext): Promise<void> {
  await phone.openTab(t('common.tabs.More'));
  await phone.press(t('more.pot'));
  await phone.waitForText(/^€\s\d/);
}

async function openManagedPot(context: SceneContext): Promise<void> {
  await openPot(context);
  await context.phone.press(/Heren 2/);
  await context.phone.waitForText(context.t('pot.latest'));
}

/** Makes the newest entry voidable and the next one voided. */
function addVoidStates(pot: Pot, now: Date): Pot {
  const createdAt = now.toISOString();
  const overrides = [
    { createdAt, voided: false, canVoid: true, voidableUntil: '2099-01-01T00:00:00Z' },
    { createdAt, voided: true, voidedByName: manager.name, isVoidedByCaller: true },
  ];
  return {
    ...pot,
    latestEntries: pot.latestEntries.map((entry, index) => ({ ...entry, ...overrides[index] })),
  };
}

export const scenes: Scene[] = [
  {
    name: 'pot-manager',
    user: manager.name,
    async open(context) {
      await rewriteResponse(context.phone, 'getPot', pot => addVoidStates(pot, context.demo.now));
      await openManagedPot(context);
    },
  },
  {
    name: 'pot-balances',
    user: player.name,
    async open(context) {
      await openPot(context);
      await context.phone
        .getText(context.t('pot.fullHistory'))
        .evaluate(element => element.scrollIntoView());
    },
  },
  {
    name: 'pot-unconfirmed',
    user: player.name,
    async open(context) {
      const { phone, t } = context;
      await openPot(context);
      const json = { code: 'internal', message: 'internal' };
      await phone.page.route('**/pot/entries', route => route.fulfill({ status: 500, json }));
      const drinks = t('pot.units.beer', { count: 1 });
      await phone.press(new RegExp(t('pot.logDrinks', { drinks, amount: '€' })));
      await phone.waitForText(t('pot.unconfirmedHint'));
    },
  },
  { name: 'pot-teams', user: parent.name, open: openPot },
  {
    name: 'pot-no-teams',
    user: admin.name,
    async open({ phone, demo, t }) {
      await rewriteResponse(phone, 'listPots', () => ({ items: [] }));
      await phone.getControl(t('common.tabs.Home'), 'tab').waitFor();
      // The admin is not in this team, so the notification opens the list.
      await phone.openNotification({ type: 'pot', id: demo.getId('Heren 2') });
      await phone.waitForText(t('pot.noPots'));
    },
  },
  {
    name: 'pot-no-prices',
    user: player.name,
    async open(context) {
      await rewriteResponse(context.phone, 'getPot', pot => ({
        ...pot,
        balanceCents: 0,
        ownBalanceCents: 0,
        prices: { beerCents: null, lemonadeCents: null },
        members: pot.members.map(member => ({ ...member, balanceCents: 0 })),
        latestEntries: [],
        hasMoreEntries: false,
      }));
      await openPot(context);
    },
  },
  {
    name: 'pot-round',
    user: manager.name,
    async open(context) {
      await openManagedPot(context);
      await context.phone.press(new RegExp(context.t('pot.round')));
      await context.phone.press('12', 'radio');
    },
  },
  {
    name: 'pot-team-round',
    user: manager.name,
    async open(context) {
      const { phone, t } = context;
      await rewriteResponse(phone, 'getPot', pot => ({
        ...pot,
        presentMemberIds: pot.members
          .filter(({ name }, index) => index % 2 === 0 || name === player.name)
          .map(member => member.memberId),
      }));
      await openManagedPot(context);
      await phone.press(new RegExp(t('pot.teamRound.title')));
      await phone.press(new RegExp(t('pot.lemonade')), 'radio');
      const drink = t('pot.units.lemonade', { count: 1 });
      await phone.press(t('pot.teamRound.increase', { name: player.name, drink }));
      await phone.press(new RegExp(t('pot.beer')), 'radio');
      await phone.press(t('pot.teamRound.addAll'));
    },
  },
  {
    name: 'pot-refund',
    user: manager.name,
    async open(context) {
      const { phone, t } = context;
      await openManagedPot(context);
      await phone.press(new RegExp(`^${player.name}`));
      await phone.press(t('pot.refund'), 'radio');
      await phone.enterText(t('pot.amount'), '15,38');
      await phone.press(t('common.save'));
      await phone.waitForText(t('validation.required'));
    },
  },
  {
    name: 'pot-prices',
    user: manager.name,
    async open(context) {
      const { phone, t } = context;
      await openManagedPot(context);
      await phone.press(t('common.moreActions'));
      await phone.press(t('pot.setPrices'));
      await phone.waitForText(t('pot.pricesHint'));
    },
  },
  {
    name: 'pot-history',
    user: player.name,
    async open(context) {
      const { phone, t } = context;
      await openPot(context);
      await phone.press(t('pot.fullHistory'));
      await phone.waitForText(/ · \d\d:\d\d$/);
    },
  },
];
