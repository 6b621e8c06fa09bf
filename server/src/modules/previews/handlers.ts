import type { previewRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/routeHandlers';
import { previewChange } from './previewChange';

export const previewHandlers: RouteHandlers<typeof previewRoutes> = {
  previewChange: (context, { body }) => previewChange(context, body.change),
};
