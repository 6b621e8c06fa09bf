import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFirstName } from '@stickside/contract';
import { ListRow, RowGroup } from '@ui/shared/components';
import { joinDetails } from '@ui/shared/i18n';

import { useChildProfile, type FamilyMember } from '../hooks/profileQueries';
import { ChildContactSheet } from './ChildContactSheet';
import { HideContactRow } from './HideContactRow';
import { IdentityRow } from './IdentityRow';

export function ChildCard({ child }: { child: FamilyMember }): ReactNode {
  const { t } = useTranslation();
  const [sheetMode, setSheetMode] = useState<'edit' | 'unhide'>();
  const profile = useChildProfile(child);
  const name = getFirstName(child.name);
  const title = t('profile.childContact', { name });
  return (
    <>
      <RowGroup>
        <IdentityRow member={child} />
        <ListRow
          icon="card-account-phone-outline"
          title={title}
          subtitle={joinDetails(profile?.email, profile?.phone)}
          onPress={() => setSheetMode('edit')}
        />
        <HideContactRow
          member={child}
          label={t('profile.hideChildContact', { name })}
          subtitle={t('profile.hideChildContactHint')}
          onUnhide={() => setSheetMode('unhide')}
        />
      </RowGroup>
      {sheetMode && (
        <ChildContactSheet
          title={title}
          child={child}
          profile={profile}
          isUnhiding={sheetMode === 'unhide'}
          onClose={() => setSheetMode(undefined)}
        />
      )}
    </>
  );
}
