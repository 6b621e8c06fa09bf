import { demoLogins } from '@dev/demoLogins';

import type { Scene, SceneContext } from '../Scene';
import { openTeamTab, rewriteResponse } from '../sceneSteps';

const users = {
  manager: { user: demoLogins.parent.name, teamName: 'MO14-1' },
  parent: { user: 'Anouk Bakker', teamName: 'MO14-1' },
  player: { user: demoLogins.parent.name, teamName: 'Dames 2' },
};

function defineDutiesScene(name: string, role: keyof typeof users, runSteps: Scene['open']): Scene {
  const { user, teamName } = users[role];
  return {
    name: `duties-${name}`,
    user,
    async open(context) {
      const { phone, demo, t } = context;
      await phone.getControl(t('common.tabs.Home'), 'tab').waitFor();
      await phone.openNotification({ type: 'duties', id: demo.getId(teamName) });
      await runSteps(context);
    },
  };
}

async function waitForDuties({ phone, t }: SceneContext): Promise<void> {
  await phone.getControl(t('duties.share')).waitFor();
}

async function openRota({ phone, t }: SceneContext): Promise<void> {
  await phone.press(t('duties.rota.title'));
  await phone.waitForText(/^\d+ (duties|taken)$/);
}

export const scenes: Scene[] = [
  defineDutiesScene('manager', 'manager', waitForDuties),
  defineDutiesScene('parent', 'parent', waitForDuties),
  defineDutiesScene('families', 'parent', async context => {
    await waitForDuties(context);
    await context.phone.openTab(context.t('duties.groupings.family'));
  }),
  defineDutiesScene('empty', 'player', ({ phone, t }) => phone.waitForText(t('duties.emptyTitle'))),
  defineDutiesScene('rota', 'manager', openRota),
  defineDutiesScene('rota-task', 'manager', async context => {
    await openRota(context);
    await context.phone.press(/^Driver/);
  }),
  {
    name: 'duties-no-players',
    user: demoLogins.admin.name,
    async open(context) {
      const { phone, t } = context;
      await rewriteResponse(phone, 'listTeamTasks', body => ({ ...body, items: [], families: [] }));
      await openTeamTab(context, 'Veteranen A', 'schedule');
      await phone.press(t('duties.title'));
      await phone.openTab(t('duties.groupings.family'));
      await phone.waitForText(t('teams.noPlayers'));
    },
  },
  {
    name: 'duties-declined',
    user: demoLogins.manager.name,
    open: ({ phone, t }) => phone.waitForText(t('tasks.declinedHeading')),
  },
];
