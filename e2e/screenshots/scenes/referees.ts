import { demoLogins } from '@dev/demoLogins';
import { getMatchId } from '@dev/seed/seedMatches';

import type { Scene, SceneContext } from '../Scene';

const { coordinator, player } = demoLogins;

function definePlannerScene(name: string, runSteps?: Scene['open']): Scene {
  return {
    name: `referees-${name}`,
    user: coordinator.name,
    async open(context) {
      const { phone, t } = context;
      await phone.openTab(t('common.tabs.More'));
      await phone.press(new RegExp(t('referees.planner.hint')));
      await phone.waitForText(player.name);
      await runSteps?.(context);
    },
  };
}

async function openNextMatch({ phone, demo, t }: SceneContext, teamName: string): Promise<void> {
  await phone.getControl(t('common.tabs.Home'), 'tab').waitFor();
  await phone.openNotification({ type: 'match', id: getMatchId(demo, teamName, 0) });
  await phone.waitForText(t('activityDetail.navigate'));
}

export const scenes: Scene[] = [
  definePlannerScene('planner'),
  definePlannerScene('picker', async ({ phone, t }) => {
    await phone.press(new RegExp(t('referees.planner.openSlotLabel')));
    await phone.waitForText(t('referees.picker.free'));
  }),
  definePlannerScene('required-count', ({ phone, t }) =>
    phone.press(new RegExp(t('referees.planner.unusedSlot'))),
  ),
  {
    name: 'referees-match-coordinator',
    user: coordinator.name,
    async open(context) {
      await openNextMatch(context, 'MO14-2');
      await context.phone.getText(/working/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'referees-home',
    user: player.name,
    open: ({ phone, t }) =>
      phone.getText(t('dutyResponse.needsAnswer')).first().scrollIntoViewIfNeeded(),
  },
  {
    name: 'referees-decline',
    user: player.name,
    async open(context) {
      await openNextMatch(context, 'MO14-1');
      await context.phone.press(new RegExp(`^${context.t('dutyResponse.decline')}:`));
      await context.phone.waitForText(context.t('referees.declineHint'));
    },
  },
];
