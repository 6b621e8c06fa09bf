import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Typography } from '@ui/shared/components';
import { useLinkOpener } from '@ui/shared/feedback';
import { ScrollContent, Sheet } from '@ui/shared/layout';

/** The LGPL-2.1 dependency in `android/app/build.gradle`. */
const library = {
  name: 'UnifiedPush Embedded FCM Distributor 3.0.0',
  licenceUrl: 'https://www.gnu.org/licenses/old-licenses/lgpl-2.1.html',
  sourceUrl: 'https://codeberg.org/UnifiedPush/android-embedded_fcm_distributor',
};

export function LicencesRow(): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useLinkOpener();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="file-document-outline"
        title={t('more.licences.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('more.licences.title')} onClose={() => setIsSheetOpen(false)}>
          <ScrollContent gap="md">
            <Typography>{t('more.licences.notice', { name: library.name })}</Typography>
            <RowGroup>
              <ListRow
                role="link"
                icon="file-document-outline"
                title={t('more.licences.openLicence')}
                onPress={() => openUrl(library.licenceUrl)}
              />
              <ListRow
                role="link"
                icon="code-tags"
                title={t('more.licences.openSource')}
                onPress={() => openUrl(library.sourceUrl)}
              />
            </RowGroup>
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}
