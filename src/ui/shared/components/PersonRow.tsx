import type { ReactNode } from 'react';

import { Avatar } from './Avatar';
import { ListRow, type ListRowProps } from './ListRow';

interface PersonRowProps extends Omit<ListRowProps, 'title' | 'leading' | 'icon'> {
  person: { name: string; photoUrl?: string | null };
}

export function PersonRow({ person: { name, photoUrl }, ...rowProps }: PersonRowProps): ReactNode {
  return (
    <ListRow leading={<Avatar name={name} photoUrl={photoUrl} />} title={name} {...rowProps} />
  );
}
