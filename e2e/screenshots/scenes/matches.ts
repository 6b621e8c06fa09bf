import { demoLogins } from '@dev/demoLogins';
import { getMatchId } from '@dev/seed/seedMatches';

import type { Scene, SceneContext } from '../Scene';

const users = {
  player: 'Noor Bakker',
  parent: 'Anouk Bakker',
  manager: demoLogins.parent.name,
  coach: demoLogins.trainer.name,
  referee: demoLogins.player.name,
  admin: demoLogins.admin.name,
  otherTeam: demoLogins.manager.name,
  guest: 'guest',
};

/** The round in which MO14-1 has a match of each kind. */
const rounds = { scheduled: 0, played: -2, internal: 2, cancelled: 4, timeUnknown: 8 };

function defineMatchScene(
  name: string,
  role: keyof typeof users,
  kind: keyof typeof rounds,
  runSteps?: Scene['open'],
): Scene {
  return {
    name: `match-${name}`,
    user: users[role],
    async open(context) {
      const { phone, demo, t } = context;
      await phone.getControl(t('common.tabs.Home'), 'tab').waitFor();
      await phone.openNotification({ type: 'match', id: getMatchId(demo, 'MO14-1', rounds[kind]) });
      await phone.waitForText(t('activityDetail.navigate'));
      await runSteps?.(context);
    },
  };
}

async function pressMenuAction({ phone, t }: SceneContext, label: string): Promise<void> {
  await phone.press(t('common.moreActions'));
  await phone.press(label);
}

async function scrollToTab({ phone, t }: SceneContext, tab: 'attendance' | 'tasks'): Promise<void> {
  await phone.scrollToSection(t(`matches.tabs.${tab}`));
}

export const scenes: Scene[] = [
  defineMatchScene('scheduled-manager', 'manager', 'scheduled'),
  defineMatchScene('scheduled-player', 'player', 'scheduled'),
  defineMatchScene('scheduled-parent', 'parent', 'scheduled'),
  defineMatchScene('scheduled-coach', 'coach', 'scheduled'),
  defineMatchScene('scheduled-referee', 'referee', 'scheduled'),
  defineMatchScene('scheduled-guest', 'guest', 'scheduled'),
  defineMatchScene('played-player', 'player', 'played'),
  defineMatchScene('played-other-team', 'otherTeam', 'played'),
  defineMatchScene('cancelled-manager', 'manager', 'cancelled'),
  defineMatchScene('time-unknown-parent', 'parent', 'timeUnknown'),
  defineMatchScene('internal-admin', 'admin', 'internal'),
  defineMatchScene('scrolled', 'manager', 'scheduled', ({ phone, t }) =>
    phone.getText(t('matches.copy')).scrollIntoViewIfNeeded(),
  ),
  defineMatchScene('tab-attendance-coach', 'coach', 'scheduled', context =>
    scrollToTab(context, 'attendance'),
  ),
  defineMatchScene('tab-attendance-player', 'player', 'scheduled', context =>
    scrollToTab(context, 'attendance'),
  ),
  defineMatchScene('tab-tasks-player', 'player', 'scheduled', context =>
    scrollToTab(context, 'tasks'),
  ),
  defineMatchScene('reminded', 'manager', 'scheduled', ({ phone, t }) =>
    phone.getText(t('activityDetail.remindedYesterday')).first().scrollIntoViewIfNeeded(),
  ),
  defineMatchScene('menu', 'manager', 'scheduled', ({ phone, t }) =>
    phone.press(t('common.moreActions')),
  ),
  defineMatchScene('task-sheet', 'manager', 'scheduled', async ({ phone, t }) => {
    await phone.press(`${t('tasks.heading')}: ${t('common.add')}`);
    await phone.press(/Anouk Bakker/, 'radio');
  }),
  defineMatchScene('referee-sheet', 'manager', 'scheduled', async context => {
    await pressMenuAction(context, context.t('matches.actions.referees'));
    await context.phone.waitForText(context.t('matches.clubMembers'));
  }),
  defineMatchScene('referee-sheet-name', 'manager', 'scheduled', async context => {
    await pressMenuAction(context, context.t('matches.actions.referees'));
    await context.phone.enterText(context.t('matches.searchOrType'), 'Q. van Oostveen');
    await context.phone.waitForText(context.t('matches.noMembers'));
  }),
  defineMatchScene('find-players', 'coach', 'scheduled', async ({ phone, t }) => {
    await phone.press(t('squad.findPlayers'));
    await phone.waitForText(t('squad.suggested'));
  }),
  defineMatchScene('substitute-sheet', 'admin', 'internal', async context => {
    await pressMenuAction(context, context.t('matches.actions.substitutes'));
    await context.phone.enterText(context.t('matches.searchMembers'), 'MO14-2');
    await context.phone.waitForText(context.t('matches.noEligibleMembers'));
  }),
  defineMatchScene('score-sheet', 'manager', 'played', async context => {
    await pressMenuAction(context, context.t('matches.actions.editScore'));
    await context.phone.waitForText(context.t('matches.clearScore'));
  }),
  defineMatchScene('meeting-sheet', 'manager', 'scheduled', ({ phone }) => phone.press(/09:30/)),
  defineMatchScene('form', 'admin', 'scheduled', async context => {
    await pressMenuAction(context, context.t('activityDetail.match.edit'));
    await context.phone.waitForText(context.t('matches.form.pairing'));
    await context.phone.waitForText(/Changing room 5/);
  }),
];
