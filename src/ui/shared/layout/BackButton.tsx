import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components';
import type { ColorName } from '../theme';

export function BackButton({ color }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label={t('common.back')}
      color={color}
      onPress={() => navigation.goBack()}
    />
  );
}
