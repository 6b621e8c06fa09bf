import type { ComponentProps, ReactNode } from 'react';

import type { Clash } from '@stickside/contract';

import { Avatar, Inline, OptionRow, Tag } from '../components';
import { useClashLabel } from './useDutyConfirmation';

interface CandidateRowProps extends Pick<
  ComponentProps<typeof OptionRow>,
  'role' | 'isSelected' | 'onPress'
> {
  candidate: { name: string; photoUrl: string | null; clash?: Clash };
  /** Describes the candidate, before the clash warning. */
  children: ReactNode;
}

export function CandidateRow({ candidate, children, ...rowProps }: CandidateRowProps): ReactNode {
  const getClashLabel = useClashLabel();
  const { name, photoUrl, clash } = candidate;
  return (
    <OptionRow
      {...rowProps}
      leading={<Avatar name={name} photoUrl={photoUrl} />}
      title={name}
      subtitle={
        <Inline gap="xs" wraps>
          {children}
          {clash && <Tag tone="duty" icon="alert" label={getClashLabel(clash)} />}
        </Inline>
      }
    />
  );
}
