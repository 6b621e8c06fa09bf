import type { ReactNode } from 'react';

import type { TeamReference } from '@stickside/contract';

import { Inline } from '../components';
import { TeamName } from './TeamName';

/** Small team names that wrap, as the subtitle of a row. */
export function TeamNameList({ teams }: { teams: readonly TeamReference[] }): ReactNode {
  return (
    <Inline wraps>
      {teams.map(({ id, name }) => (
        <TeamName key={id} teamId={id} name={name} variant="caption" />
      ))}
    </Inline>
  );
}
