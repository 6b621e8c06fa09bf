import { getRepeatErrorCode, routes, type RouteName, type RouteOutput } from '@stickside/contract';

import { ApiError, hasErrorCode, hasUnknownOutcome } from './ApiError';

/** Records the writes with an unknown outcome, to recognize a retry that fails because one was applied. */
export class UnconfirmedWrites {
  private readonly requestKeys = new Set<string>();

  /** Runs `send`. Such a retry resolves, or rejects with `alreadyApplied` when its route has a response. */
  async sendWrite<Name extends RouteName>(
    name: Name,
    requestKey: string,
    send: () => Promise<RouteOutput<Name>>,
  ): Promise<RouteOutput<Name>> {
    try {
      const result = await send();
      this.requestKeys.delete(requestKey);
      return result;
    } catch (error) {
      if (hasUnknownOutcome(error)) this.requestKeys.add(requestKey);
      const repeatCode = getRepeatErrorCode(name);
      const isRepeatError = repeatCode !== undefined && hasErrorCode(error, repeatCode);
      if (!isRepeatError || !this.requestKeys.has(requestKey)) throw error;
      this.requestKeys.delete(requestKey);
      if (!('response' in routes[name])) return undefined as RouteOutput<Name>;
      throw new ApiError('alreadyApplied', `The retry of ${name} received code=${repeatCode}`);
    }
  }
}
