import type { ReactNode } from 'react';

import type { ScreenProps } from '@ui/shared/navigation';

import { PotPicker } from '../components/PotPicker';
import { TeamPot } from '../components/TeamPot';

export function PotScreen({ route }: ScreenProps<'Pot'>): ReactNode {
  return route.params ? <TeamPot team={route.params.team} /> : <PotPicker />;
}
