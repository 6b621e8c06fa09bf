import { useTranslation } from 'react-i18next';

import { getFirstName } from '@stickside/contract';

/** Returns a function that formats "Parent of Yara", or gives undefined for no `childNames`. */
export function useParentLabel(): (childNames: readonly string[]) => string | undefined {
  const { t } = useTranslation();
  return childNames =>
    childNames.length > 0
      ? t('activityDetail.parentOf', { names: childNames.map(getFirstName).join(', ') })
      : undefined;
}
