import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberProfile } from '@stickside/contract';
import { Avatar, IconButton, ListRow, RowGroup } from '@ui/shared/components';
import { joinDetails } from '@ui/shared/i18n';
import { DetailScreen } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { useCurrentMember } from '@ui/shared/runtime';

import { AppStatusRow } from '../components/AppStatusRow';
import { HeroIdentity } from '../components/HeroIdentity';
import { InactiveNotice } from '../components/InactiveNotice';
import { MemberRemovalSection } from '../components/MemberRemovalSection';
import { RelativesSection } from '../components/RelativesSection';
import { RolesSection } from '../components/RolesSection';
import { SignOutMemberRow } from '../components/SignOutMemberRow';
import { useMemberQuery, useReactivateMemberMutation } from '../hooks/memberQueries';

function ContactDetails({ email, phone }: Pick<MemberProfile, 'email' | 'phone'>): ReactNode {
  const { t } = useTranslation();
  const isHidden = email === undefined;
  return (
    <RowGroup>
      {isHidden ? (
        <ListRow
          icon="eye-off-outline"
          title={t('admin.member.contactHidden')}
          subtitle={t('admin.member.contactHiddenHint')}
        />
      ) : (
        <ListRow
          icon="email-outline"
          title={email ?? t('admin.member.noEmail')}
          subtitle={t(email ? 'common.email' : 'admin.member.emailHint')}
        />
      )}
      {phone ? <ListRow icon="phone-outline" title={phone} subtitle={t('common.phone')} /> : null}
    </RowGroup>
  );
}

export function AdminMemberScreen({ navigation, route }: ScreenProps<'AdminMember'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params.member;
  const isCurrentMember = useCurrentMember().id === id;
  const query = useMemberQuery(id);
  const reactivateMutation = useReactivateMemberMutation();
  const profile = query.data;
  const { name, photoUrl } = profile ?? route.params.member;
  const details = joinDetails(
    profile?.isAdmin && t('admin.member.admin'),
    profile?.isRefereeCoordinator && t('referees.coordinator'),
    profile?.memberNumber && `${t('admin.member.number')} ${profile.memberNumber}`,
  );

  return (
    <DetailScreen
      title={t('admin.member.title')}
      scrolledTitle={name}
      query={query}
      action={
        profile?.canEdit && (
          <IconButton
            icon="pencil-outline"
            color="onHero"
            label={t('admin.member.edit')}
            onPress={() => navigation.navigate('MemberForm', { member: profile })}
          />
        )
      }
      hero={
        <HeroIdentity
          image={<Avatar name={name} photoUrl={photoUrl} size="medium" isOnHero />}
          name={name}
          details={details}
        />
      }
    >
      {member => (
        <>
          <ContactDetails email={member.email} phone={member.phone} />
          {member.status === 'deactivated' ? (
            <InactiveNotice
              kind="member"
              isLoading={reactivateMutation.isPending}
              onRestore={() => reactivateMutation.mutate({ params: { id } })}
            />
          ) : (
            <>
              <AppStatusRow member={member} />
              {!isCurrentMember && member.appStatus?.isOnApp !== false && (
                <SignOutMemberRow member={member} />
              )}
              <RolesSection
                owner={{ memberId: id }}
                memberships={member.teams.map(team => ({ team, member, roles: team.roles }))}
              />
              <RelativesSection member={member} relation="parents" />
              <RelativesSection member={member} relation="children" />
            </>
          )}
          {!isCurrentMember && <MemberRemovalSection member={member} />}
        </>
      )}
    </DetailScreen>
  );
}
