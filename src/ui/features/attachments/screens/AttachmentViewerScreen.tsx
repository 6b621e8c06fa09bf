import type { ReactNode } from 'react';

import { useLinkOpener } from '@ui/shared/feedback';
import { WebPageContent } from '@ui/shared/files';
import { useLanguage } from '@ui/shared/i18n';
import { HeroHeader, Screen } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { useRuntime } from '@ui/shared/runtime';

import { ImageViewer } from '../components/ImageViewer';

export function AttachmentViewerScreen({ route }: ScreenProps<'AttachmentViewer'>): ReactNode {
  const { files, initialFileId } = route.params;
  const { api, services } = useRuntime();
  const { openUrl } = useLinkOpener();
  const language = useLanguage();
  const file = files.find(({ id }) => id === initialFileId);
  if (!file?.viewerUrl) {
    const images = files.filter(({ viewerUrl }) => !viewerUrl);
    return <ImageViewer images={images} initialIndex={file ? images.indexOf(file) : 0} />;
  }
  // A private file's URL already has a query, with its signature.
  const separator = file.viewerUrl.includes('?') ? '&' : '?';
  const url = services.views.hasPdfRenderer
    ? file.url
    : `${file.viewerUrl}${separator}language=${language}`;
  return (
    <Screen hasHero header={<HeroHeader title={file.name} />}>
      <WebPageContent url={api.resolveUrl(url)} label={file.name} onLinkPress={openUrl} />
    </Screen>
  );
}
