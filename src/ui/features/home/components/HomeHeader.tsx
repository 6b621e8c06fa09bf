import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ClubLogoTile, Inline } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';
import { TitleHeader } from '@ui/shared/layout';
import { useSession, useToday } from '@ui/shared/runtime';

import { HomeAddButton } from './HomeAddButton';
import { InboxButton } from './InboxButton';

/** In a narrower window a member's buttons and the logo would wrap the title. */
const minLogoWindowWidth = 360;

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const { club, member } = useSession();
  const { width } = useWindowDimensions();
  const today = useToday();
  return (
    <TitleHeader
      overline={formatPattern(today, 'dddd D MMMM')}
      title={t('home.title')}
      action={
        <Inline gap="xs">
          {member && <HomeAddButton member={member} />}
          {member && <InboxButton />}
          {(!member || width >= minLogoWindowWidth) && <ClubLogoTile club={club} size={44} />}
        </Inline>
      }
    />
  );
}
