import type { fileRoutes } from '@stickside/contract';

import { assertAllowed } from '../../errors';
import type { RouteHandlers } from '../../http/legacyContext';
import { enforceHourlyLimit } from '../auth/rateLimits';
import { buildFileLink } from './buildFileLink';
import { getFile } from './getFile';
import { getPdfViewer } from './pdfViewer/getPdfViewer';
import { getPdfViewerAsset } from './pdfViewer/pdfjsAssets';
import { canUploadFile } from './permissions';
import { storeFile } from './storeFile';

const maxMemberUploadsPerHour = 20;
const maxAdminUploadsPerHour = 300;

export const fileHandlers: RouteHandlers<typeof fileRoutes> = {
  async uploadFile(context) {
    const { caller, file } = context;
    const { purpose } = context.query;
    assertAllowed(canUploadFile(caller, purpose), `upload a file with purpose ${purpose}`);
    const maxPerHour = caller.isAdmin ? maxAdminUploadsPerHour : maxMemberUploadsPerHour;
    await enforceHourlyLimit(context, `upload:${caller.memberId}`, maxPerHour);
    const newFile = { ...file, purpose, clubId: caller.club.id, uploaderId: caller.memberId };
    return buildFileLink(context, await storeFile(context, newFile));
  },
  getFile,
  getPdfViewer,
  getPdfViewerAsset,
};
