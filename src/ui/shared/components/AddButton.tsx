import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

export interface AddAction {
  /** The accessibility label, such as "Add a team". */
  label: string;
  onPress: () => void;
}

export function AddButton({ label, onPress }: AddAction): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('common.add')}
      accessibilityLabel={label}
      icon="plus"
      variant="soft"
      size="small"
      onPress={onPress}
    />
  );
}
