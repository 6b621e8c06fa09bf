import { normalizeIP } from '@fastify/rate-limit';

import { authRoutes } from '@stickside/contract';

import type { BaseContext } from '../../context';
import type { ServerConfig } from '../../dependencies';
import type { RouteHandlers } from '../../http/routeHandlers';
import { enforceHourlyLimit } from './rateLimits';
import { deleteSession } from './sessions';
import { requestSignInCode, verifySignInCode } from './signIn';

function enforceIpLimit(
  context: BaseContext,
  ipAddress: string,
  config: ServerConfig,
): Promise<void> {
  // An IPv6 client has a whole network of addresses, which count as one.
  const key = `sign-in:${normalizeIP(ipAddress)}`;
  return enforceHourlyLimit(context, key, config.signInRequestsPerHourPerIp);
}

export const authHandlers: RouteHandlers<typeof authRoutes> = {
  async requestCode(context, { body, ipAddress }, { config, mailer, log }) {
    await enforceIpLimit(context, ipAddress, config);
    await requestSignInCode(context, body, { mailer, log });
  },

  async verifyCode(context, { body, ipAddress }, { config }) {
    await enforceIpLimit(context, ipAddress, config);
    return verifySignInCode(context, body);
  },

  signOut: ({ db, caller }) => deleteSession(db, caller.sessionId),
};
