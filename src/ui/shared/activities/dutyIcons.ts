import { getTaskCategory, type TaskCategory } from '@domain/matches/taskCategories';
import type { Duty } from '@stickside/contract';

import type { IconName } from '../components';

const categoryIcons: Record<TaskCategory, IconName> = {
  driver: 'car',
  snacks: 'food-apple',
  laundry: 'tshirt-crew',
  drinks: 'cup',
  umpire: 'whistle',
  photos: 'camera',
  other: 'clipboard-account',
};

export function getTaskIcon(title: string): IconName {
  return categoryIcons[getTaskCategory(title)];
}

export function getDutyIcon({ type, title = '' }: Duty): IconName {
  return type === 'referee' ? 'whistle' : getTaskIcon(title);
}
