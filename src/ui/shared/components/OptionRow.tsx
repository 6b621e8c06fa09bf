import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const icons = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface OptionRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'icon' | 'action'
> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  indicatorPosition?: 'leading' | 'trailing';
  onPress: () => void;
}

export function SelectionIndicator({
  role,
  isSelected,
}: Pick<OptionRowProps, 'role' | 'isSelected'>): ReactNode {
  return isSelected ? (
    <Icon name={icons[role].selected} color="primary" />
  ) : (
    <Icon name={icons[role].unselected} color="outline" />
  );
}

/** A selectable row of a picker. */
export function OptionRow({
  role,
  isSelected,
  indicatorPosition = 'trailing',
  ...rowProps
}: OptionRowProps): ReactNode {
  const indicator = <SelectionIndicator role={role} isSelected={isSelected} />;
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      hasChevron={false}
      {...{ [indicatorPosition]: indicator }}
    />
  );
}
