import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildPhoneUrl } from '@domain/buildPhoneUrl';
import type { MemberProfile } from '@stickside/contract';
import { IconTile, ListRow, RowGroup } from '@ui/shared/components';
import { useLinkOpener } from '@ui/shared/feedback';

export function ContactActions({ profile }: { profile: MemberProfile }): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useLinkOpener();
  const { phone, email } = profile;
  // Members receive their own hidden details, but see their profile as others do.
  if (profile.contactHidden) {
    return (
      <RowGroup>
        <ListRow icon="eye-off-outline" title={t('profile.contactHidden')} />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      {phone ? (
        <ListRow
          leading={<IconTile icon="phone" />}
          title={t('profile.call')}
          subtitle={phone}
          onPress={() => openUrl(buildPhoneUrl(phone))}
        />
      ) : null}
      {email ? (
        <ListRow
          leading={<IconTile icon="email" />}
          title={t('profile.sendEmail')}
          subtitle={email}
          onPress={() => openUrl(`mailto:${email}`)}
        />
      ) : null}
      {!phone && !email && <ListRow icon="phone-off-outline" title={t('profile.noContact')} />}
    </RowGroup>
  );
}
