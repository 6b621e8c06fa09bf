import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { usePalette } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The platform's switch in the theme's colours. */
export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps): ReactNode {
  const palette = usePalette();
  return (
    <Switch
      // `Switch` does not translate `aria-label` for the native view.
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      thumbColor={palette.onHero}
      trackColor={{ true: palette.primary, false: palette.outline }}
      ios_backgroundColor={palette.outline}
    />
  );
}

export function ToggleRow({
  icon,
  leading,
  subtitle,
  ...toggleProps
}: ToggleProps & Pick<ListRowProps, 'icon' | 'leading' | 'subtitle'>): ReactNode {
  return (
    <ListRow
      icon={icon}
      leading={leading}
      title={toggleProps.label}
      subtitle={subtitle}
      action={<Toggle {...toggleProps} />}
    />
  );
}
