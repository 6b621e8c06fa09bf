import type { PushMessage, PushResult, PushSender } from '@server/dependencies';

export class FakePushSender implements PushSender {
  readonly sentMessages: PushMessage[] = [];
  /** Tokens whose delivery does not succeed, with the result to report. */
  readonly failuresByToken = new Map<string, PushResult>();

  sendPush(message: PushMessage): Promise<PushResult> {
    const failure = this.failuresByToken.get(message.token);
    if (!failure) this.sentMessages.push(message);
    return Promise.resolve(failure ?? 'delivered');
  }
}
