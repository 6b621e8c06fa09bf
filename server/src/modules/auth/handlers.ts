import { authRoutes } from '@stickside/contract';

import type { BaseContext } from '../../context';
import type { ServerConfig } from '../../dependencies';
import type { RouteHandlers } from '../../http/routeHandlers';
import { enforceHourlyLimit } from './rateLimits';
import { deleteSession } from './sessions';
import { requestSignInCode, verifySignInCode } from './signIn';

function enforceNetworkLimit(
  context: BaseContext,
  network: string,
  config: ServerConfig,
): Promise<void> {
  return enforceHourlyLimit(context, `sign-in:${network}`, config.signInRequestsPerHourPerIp);
}

export const authHandlers: RouteHandlers<typeof authRoutes> = {
  async requestCode(context, { body, getNetwork }, { config, mailer, log }) {
    const network = getNetwork();
    await enforceNetworkLimit(context, network, config);
    await requestSignInCode(context, { ...body, network }, { mailer, log });
  },

  async verifyCode(context, { body, getNetwork }, { config }) {
    const network = getNetwork();
    await enforceNetworkLimit(context, network, config);
    return verifySignInCode(context, { ...body, network });
  },

  signOut: ({ db, caller }) => deleteSession(db, caller.sessionId),
};
