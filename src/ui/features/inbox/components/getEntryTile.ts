import type { InboxEntry, NotificationTarget, NotificationTopic } from '@stickside/contract';
import { activityTiles } from '@ui/shared/activities/list/ActivityCard';
import type { IconName } from '@ui/shared/components';
import type { Tone } from '@ui/shared/theme';

interface Tile {
  icon: IconName;
  tone: Tone;
}

const tilesByTopic: Record<NotificationTopic, Tile> = {
  cancellation: { icon: 'cancel', tone: 'danger' },
  time: { icon: 'update', tone: 'training' },
  location: { icon: 'map-marker-outline', tone: 'training' },
  refereeing: activityTiles.refereeing,
  result: { icon: 'scoreboard-outline', tone: 'primary' },
};

const tilesByKind: Partial<Record<InboxEntry['kind'], Tile>> = {
  duty: { icon: 'clipboard-account', tone: 'duty' },
  account: { icon: 'shield-account', tone: 'neutral' },
};

const tilesByTargetType: Partial<Record<NotificationTarget['type'], Tile>> = {
  match: activityTiles.match,
  training: activityTiles.training,
  event: activityTiles.event,
  news: { icon: 'newspaper-variant', tone: 'primary' },
  reportedMessages: { icon: 'flag', tone: 'danger' },
  agenda: { icon: 'calendar-month', tone: 'training' },
};

const defaultTile: Tile = { icon: 'bell', tone: 'neutral' };

export function getEntryTile({ topic, kind, data }: InboxEntry): Tile {
  const topicTile = topic === null ? undefined : tilesByTopic[topic];
  return topicTile ?? tilesByKind[kind] ?? tilesByTargetType[data.type] ?? defaultTile;
}
