import type { Feature } from '@ui/shared/navigation';

import { AttachmentViewerScreen } from './screens/AttachmentViewerScreen';

export const attachmentsFeature: Feature = {
  screens: { AttachmentViewer: () => AttachmentViewerScreen },
};
