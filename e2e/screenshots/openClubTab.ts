import type { SceneContext } from './Scene';

export async function openClubTab(
  { phone, t }: SceneContext,
  tab: 'agenda' | 'results' | 'trainings' | 'info',
): Promise<void> {
  await phone.openTab(t('common.tabs.Club'));
  await phone.openTab(t(`club.tabs.${tab}`));
}
