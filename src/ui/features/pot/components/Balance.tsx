import type { ReactNode } from 'react';

import { Typography } from '@ui/shared/components';

import { usePotFormatters } from '../hooks/usePotFormatters';

export function Balance({ cents }: { cents: number }): ReactNode {
  const { formatAmount } = usePotFormatters();
  const signColor = cents < 0 ? 'absent' : 'present';
  return (
    <Typography weight="medium" color={cents === 0 ? 'textMuted' : signColor}>
      {formatAmount(cents)}
    </Typography>
  );
}
