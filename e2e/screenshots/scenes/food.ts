import { demoLogins } from '@dev/demoLogins';

import type { Scene, SceneContext } from '../Scene';
import { rewriteResponse } from '../sceneSteps';

async function openFood({ phone, t }: SceneContext, expectedText: string): Promise<void> {
  await phone.openTab(t('common.tabs.More'));
  await phone.press(t('more.food'));
  await phone.waitForText(expectedText);
}

export const scenes: Scene[] = [
  {
    name: 'food-ordering',
    user: demoLogins.player.name,
    open: context => openFood(context, context.t('food.video')),
  },
  {
    name: 'food-not-configured',
    user: demoLogins.admin.name,
    async open(context) {
      await rewriteResponse(context.phone, 'getFoodOrdering', () => ({
        orderingUrl: null,
        videoId: null,
      }));
      await openFood(context, context.t('food.notConfigured'));
    },
  },
];
