import type { ReactNode } from 'react';

import { IconTile } from '@ui/shared/components';

const tiles = {
  beer: { icon: 'glass-mug-variant', tone: 'duty' },
  lemonade: { icon: 'cup', tone: 'primary' },
  deposit: { icon: 'cash-plus', tone: 'primary' },
  refund: { icon: 'cash-minus', tone: 'danger' },
} as const;

interface EntryTileProps {
  kind: keyof typeof tiles;
  isVoided?: boolean;
}

export function EntryTile({ kind, isVoided }: EntryTileProps): ReactNode {
  const { icon, tone } = tiles[kind];
  return <IconTile icon={icon} tone={isVoided ? 'neutral' : tone} />;
}
