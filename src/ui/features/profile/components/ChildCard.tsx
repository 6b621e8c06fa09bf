import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFirstName } from '@stickside/contract';
import { useRouteQuery } from '@ui/shared/api';
import { ListRow } from '@ui/shared/components';
import { joinDetails } from '@ui/shared/i18n';

import { ChildContactSheet } from './ChildContactSheet';
import { FamilyMemberCard, type FamilyMember } from './FamilyMemberCard';

export function ChildCard({ child }: { child: FamilyMember }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { id, name, contactHidden } = child;
  // The server sends hidden details to nobody else, parents included.
  const query = useRouteQuery('getMember', { params: { id } }, { enabled: !contactHidden });
  const profile = contactHidden ? undefined : query.data;
  const title = t('profile.childContact', { name: getFirstName(name) });
  return (
    <>
      <FamilyMemberCard member={child} relation="child">
        <ListRow
          icon="card-account-phone-outline"
          title={title}
          subtitle={joinDetails(profile?.email, profile?.phone)}
          onPress={() => setIsEditing(true)}
        />
      </FamilyMemberCard>
      {isEditing && (
        <ChildContactSheet
          title={title}
          child={child}
          profile={profile}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
